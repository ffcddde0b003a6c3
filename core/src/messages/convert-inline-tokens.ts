import type { MarkedToken, Token, Tokens } from 'marked'

import type { TextSpan } from './message-text.type'

type SpanStyle = Omit<TextSpan, 'text'>

// Control and format characters (\p{C}) can reorder or hide part of a target.
const SAFE_URL_PATTERN = /^(?:https?:\/\/|mailto:)[^\s\p{C}]+$/iu
const ADDRESS_LIKE_PATTERN = /^\S*(?::\/\/|\S\.\p{L})\S*$/u

function convertLink(
	token: Tokens.Link | Tokens.Image,
	style: SpanStyle
): TextSpan[] {
	const { href: url, raw, text: label } = token
	if (!SAFE_URL_PATTERN.test(url) || token.title)
		return [{ ...style, text: raw }]
	const isAutolink = !/^!?\[/.test(raw)
	if (isAutolink) return [{ ...style, text: label, url }]
	const link = { ...style, text: url, url }
	// A label that looks like an address would pass for the target.
	if (label === '' || ADDRESS_LIKE_PATTERN.test(label)) return [link]
	return [{ ...style, text: `${label} (` }, link, { ...style, text: ')' }]
}

function convertInlineToken(token: MarkedToken, style: SpanStyle): TextSpan[] {
	switch (token.type) {
		case 'strong':
			return convertInlineTokens(token.tokens, { ...style, isBold: true })
		case 'em':
			return convertInlineTokens(token.tokens, {
				...style,
				isItalic: true
			})
		case 'del':
			return convertInlineTokens(token.tokens, {
				...style,
				isStrikethrough: true
			})
		case 'codespan':
			return [{ ...style, text: token.text, isCode: true }]
		// An image is shown as a link: loading it would reveal the reader's IP address.
		case 'image':
		case 'link':
			return convertLink(token, style)
		// `raw` keeps entities and backslashes as typed.
		default:
			return [{ ...style, text: token.raw }]
	}
}

export function convertInlineTokens(
	tokens: Token[],
	style: SpanStyle = {}
): TextSpan[] {
	// `Token` also admits tokens of extensions, and the lexer has none.
	return tokens.flatMap(token =>
		convertInlineToken(token as MarkedToken, style)
	)
}
