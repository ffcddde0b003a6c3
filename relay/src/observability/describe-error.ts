interface ErrorDescription {
	errorName: string
	stackFrames: string[]
}

/** Log fields for `error`. They omit its message, which can quote an address or a payload. */
export function describeError(error: unknown): ErrorDescription {
	if (!(error instanceof Error))
		return { errorName: typeof error, stackFrames: [] }
	const stackLines = error.stack?.replace(error.message, '').split('\n') ?? []
	return {
		errorName: error.name,
		stackFrames: stackLines.slice(1).map(line => line.trim())
	}
}
