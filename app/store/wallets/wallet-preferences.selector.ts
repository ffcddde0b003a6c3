import { createSelector } from '@reduxjs/toolkit'

import type { WalletPreferences } from '@/services/wallets/wallets.type'

import type { RootState } from '@/store/root.reducer'

export const selectWalletPreferences = createSelector(
	[(state: RootState) => state.wallets.scheme],
	(scheme): WalletPreferences => ({ scheme })
)
