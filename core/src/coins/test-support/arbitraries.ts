import fc from 'fast-check'

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 }

/** One of `samples` with a range replaced by an `insertion`, which reaches deeper than random text. */
function createMutations(samples: string[], insertion: fc.Arbitrary<string>) {
	return fc
		.tuple(fc.constantFrom(...samples), fc.nat(), fc.nat(4), insertion)
		.map(([sample, offset, removedCount, insertedText]) => {
			const start = offset % (sample.length + 1)
			return (
				sample.slice(0, start) +
				insertedText +
				sample.slice(start + removedCount)
			)
		})
}

/** Random text, and mutations of `samples`. */
export function createTextInputs(samples: string[]) {
	const anyText = fc.string({ unit: 'binary' })
	const syntax = fc.string({
		unit: fc.constantFrom(...'0123456789abex.,:/?&=%@#+- '),
		maxLength: 4
	})
	return fc.oneof(
		anyText,
		createMutations(samples, fc.oneof(anyText, syntax))
	)
}

/** Random bytes, and mutations of `samples`, in hexadecimal. */
export function createHexInputs(samples: string[]) {
	const createHex = (maxLength: number) =>
		fc
			.uint8Array({ maxLength })
			.map(bytes => Buffer.from(bytes).toString('hex'))
	return fc.oneof(
		fc.string(),
		createHex(200),
		createMutations(samples, createHex(2)),
		createMutations(samples, createHex(1))
	)
}
