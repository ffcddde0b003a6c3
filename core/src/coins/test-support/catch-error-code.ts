import { InputError } from '../../errors/input-error'
import { CoinError } from '../coin-error'

/** The code of a typed error, or `null` on success. Rethrows any other exception. */
export function catchErrorCode(operation: () => unknown) {
	try {
		operation()
		return null
	} catch (error) {
		if (error instanceof InputError || error instanceof CoinError) {
			return error.code
		}
		throw error
	}
}
