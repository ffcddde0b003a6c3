import type { ExportedKey } from '@/types/wallet.type'

import type { AccountService } from '@/services/account/account.type'

import { type AppThunk, createSessionThunk } from '@/store/thunk'

export type { PinChange } from '@/services/account/account.type'
export { AccountError } from '@/services/account/account.error'

/** Arguments and results pass through the thunk only, so no secret enters an action. */
function createAccountThunk<Parameters extends unknown[], Result>(
	selectMethod: (
		account: AccountService
	) => (...parameters: Parameters) => Result
): (...parameters: Parameters) => AppThunk<Result> {
	return (...parameters) =>
		(_dispatch, _getState, { account }) =>
			selectMethod(account)(...parameters)
}

export const beginAccountCreation = createAccountThunk(
	account => account.beginAccountCreation
)
export const beginLogIn = createAccountThunk(account => account.beginLogIn)
export const getPendingWords = createAccountThunk(
	account => account.getPendingWords
)
export const cancelOnboarding = createAccountThunk(
	account => account.cancelOnboarding
)
export const completeOnboarding = createAccountThunk(
	account => account.completeOnboarding
)
export const unlockWithPin = createAccountThunk(
	account => account.unlockWithPin
)
export const unlockWithBiometrics = createAccountThunk(
	account => account.unlockWithBiometrics
)
export const lockAccount = createAccountThunk(account => account.lockAccount)
export const recordActivity = createAccountThunk(
	account => account.recordActivity
)
export const verifyPin = createAccountThunk(account => account.verifyPin)
export const changePin = createAccountThunk(account => account.changePin)
export const revealPassphrase = createAccountThunk(
	account => account.revealPassphrase
)
export const enableBiometrics = createAccountThunk(
	account => account.enableBiometrics
)
export const disableBiometrics = createAccountThunk(
	account => account.disableBiometrics
)
export const setNotificationsEnabled = createAccountThunk(
	account => account.setNotificationsEnabled
)
export const copySecret = createAccountThunk(account => account.copySecret)
export const forgetAccount = createAccountThunk(
	account => account.forgetAccount
)

export const exportKeys = createSessionThunk(
	async ({ services, session }, pin: string): Promise<ExportedKey[]> => {
		await services.account.verifyPin(pin)
		return session.wallets.exportKeys()
	}
)
