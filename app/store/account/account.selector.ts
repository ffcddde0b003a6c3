import type {
	AccountStatus,
	BiometricState
} from '@/services/account/account.type'

import type { RootState } from '@/store/root.reducer'

export const selectAccountStatus = (state: RootState): AccountStatus =>
	state.account.status

export const selectOwnAddress = (state: RootState): string | null =>
	state.account.address

export const selectOwnPublicKey = (state: RootState): string | null =>
	state.account.publicKey

export const selectLockoutSeconds = (state: RootState): number =>
	state.account.lockoutSeconds

export const selectBiometrics = (state: RootState): BiometricState =>
	state.account.biometrics

export const selectAreNotificationsEnabled = (state: RootState): boolean =>
	state.account.areNotificationsEnabled

export const selectUnsentMessageCount = (state: RootState): number =>
	state.account.unsentMessageCount
