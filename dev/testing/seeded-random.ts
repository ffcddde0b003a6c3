import { createHash } from 'node:crypto'

/** The same `seed` gives the same sequence of bytes. */
export function createSeededRandomSource(
	seed: string
): (byteCount: number) => Uint8Array {
	let callCount = 0
	return byteCount => {
		callCount += 1
		return new Uint8Array(
			createHash('shake256', { outputLength: byteCount })
				.update(`${seed}/${callCount}`)
				.digest()
		)
	}
}
