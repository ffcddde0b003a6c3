import { normalizeSearchText } from '@sealpost/core'

import type { StoredContent } from './stored-message.type'

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: words have no separators, or
// take attached particles, so each character is a token and a word is a phrase.
const UNSPACED_CHARACTER_PATTERN =
	/[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3005-\u3007\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7A3\u{20000}-\u{3FFFF}]/gu
const TOKEN_PATTERN = /[\p{L}\p{N}\p{M}]+|\p{So}/gu
const MAX_QUERY_LENGTH = 200

function splitTokens(normalizedText: string): string[] {
	return (
		normalizedText
			.replace(UNSPACED_CHARACTER_PATTERN, ' $& ')
			.match(TOKEN_PATTERN) ?? []
	)
}

function getSearchableText(content: StoredContent): string {
	switch (content.kind) {
		case 'text':
			return content.text
		case 'adm_transfer':
		case 'transfer_claim':
		case 'unknown_coin_claim':
			return content.comment ?? ''
		case 'attachment':
			return [
				...content.files.map(file => file.name),
				content.comment
			].join(' ')
		case 'unsupported':
			return content.fallbackText ?? ''
		default:
			return ''
	}
}

/** FTS4's `simple` tokenizer folds and splits only ASCII, so it is given finished tokens. */
export function createSearchTokens(content: StoredContent): string | null {
	return (
		splitTokens(normalizeSearchText(getSearchableText(content))).join(
			' '
		) || null
	)
}

/**
 * An FTS expression that requires every word of `text` as a prefix, or `null`
 * without a word. A token holds no punctuation, so it cannot act as syntax.
 */
export function createMatchExpression(text: string): string | null {
	const phrases = normalizeSearchText(text.slice(0, MAX_QUERY_LENGTH))
		.split(' ')
		.map(splitTokens)
		.filter(tokens => tokens.length > 0)
		.map(tokens => `"${tokens.join(' ')}*"`)
	return phrases.join(' ') || null
}
