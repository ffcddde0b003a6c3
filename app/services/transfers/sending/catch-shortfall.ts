import { InputError } from '@sealpost/core'

/** Resolves to `null` when `calculate` throws `insufficient_balance`. */
export async function catchShortfall<Result>(
	calculate: () => Result | Promise<Result>
): Promise<Result | null> {
	try {
		return await calculate()
	} catch (error) {
		if (
			error instanceof InputError &&
			error.code === 'insufficient_balance'
		)
			return null
		throw error
	}
}
