import type { Biometrics } from '@/types/device.type'

export interface MemoryBiometrics extends Biometrics {
	isEnrolled: boolean
	isCheckSuccessful: boolean
	/** Set it to `null` to model a change of the enrolled biometrics. */
	storedKey: string | null
}

export function createMemoryBiometrics(): MemoryBiometrics {
	function runCheck(): void {
		if (!biometrics.isEnrolled || !biometrics.isCheckSuccessful)
			throw new Error('biometric check failed')
	}

	const biometrics: MemoryBiometrics = {
		isEnrolled: false,
		isCheckSuccessful: true,
		storedKey: null,
		isAvailable: async () => biometrics.isEnrolled,
		async storeKey(key) {
			runCheck()
			biometrics.storedKey = key
		},
		async readKey() {
			if (biometrics.storedKey !== null) runCheck()
			return biometrics.storedKey
		},
		async deleteKey() {
			biometrics.storedKey = null
		}
	}
	return biometrics
}
