const EXPLAINED_CODES = [
	'invalid_address',
	'own_address',
	'no_public_key',
	'public_key_mismatch',
	'nickname_too_long',
	'insufficient_balance',
	'message_unavailable',
	'empty_message',
	'message_too_long',
	'contains_passphrase'
] as const

export type ChatErrorCode =
	(typeof EXPLAINED_CODES)[number] | 'no_connection' | 'unexpected'

/** Returns `null` for a lock, which unmounts the screen and needs no message. */
export function getChatErrorCode(error: unknown): ChatErrorCode | null {
	if (!(error instanceof Error)) return 'unexpected'
	if (error.name === 'SessionClosedError') return null
	if (error.name === 'RelayError') return 'no_connection'
	const code = 'code' in error && error.code
	return EXPLAINED_CODES.find(candidate => candidate === code) ?? 'unexpected'
}
