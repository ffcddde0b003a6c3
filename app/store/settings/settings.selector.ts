import type { RootState } from '@/store/root.reducer'

import type { SettingsState } from './settings.slice'

export const selectSettings = (state: RootState): SettingsState =>
	state.settings
