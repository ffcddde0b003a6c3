export const ADM_TRANSACTION_TYPE = {
	transfer: 0,
	message: 8,
	record: 9
} as const

export const CHAT_TYPE = { legacy: 0, basic: 1, rich: 2, signal: 3 } as const

export const NONCE_BYTE_COUNT = 24

/** Length of the Poly1305 tag that precedes every ciphertext. */
export const TAG_BYTE_COUNT = 16

/** A node's limit for `asset.chat.message` and for `asset.state.value`. */
export const MAX_ASSET_LENGTH = 20_480

export const MAX_PLAINTEXT_BYTE_COUNT = MAX_ASSET_LENGTH / 2 - TAG_BYTE_COUNT
