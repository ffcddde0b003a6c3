/** The app locked, or the account was removed, before an operation finished. */
export class SessionClosedError extends Error {
	override readonly name = 'SessionClosedError'

	constructor() {
		super('session is closed')
	}
}
