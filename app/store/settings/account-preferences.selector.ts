import { createSelector } from '@reduxjs/toolkit'

import type { AccountPreferences } from '@/services/account/account.type'

import type { RootState } from '@/store/root.reducer'

export const selectAccountPreferences = createSelector(
	(state: RootState) => state.settings.autoLockMinutes,
	(state: RootState) => state.settings.language,
	(autoLockMinutes, language): AccountPreferences => ({
		autoLockMinutes,
		language
	})
)
