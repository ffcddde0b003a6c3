import type { MarkedToken, Token, Tokens } from 'marked'

import { convertInlineTokens } from './convert-inline-tokens'
import { lexMessageText } from './lex-message-text'
import type { TextBlock, TextListItem } from './message-text.type'

/** Deeper quotes and lists would leave no width for their text, and stay as typed. */
const MAX_NESTING_DEPTH = 4
const LIST_MARKER_PATTERN = /\d+[.)]|[-+*]/

function createPlainParagraph(text: string): TextBlock {
	return { kind: 'paragraph', spans: [{ text }] }
}

function convertListItem(item: Tokens.ListItem, depth: number): TextListItem {
	const typedMarker = LIST_MARKER_PATTERN.exec(item.raw)?.[0] ?? ''
	const blocks = convertBlockTokens(item.tokens, depth)
	const isBullet =
		blocks.length > 0 && (typedMarker === '-' || typedMarker === '*')
	return { marker: isBullet ? '•' : typedMarker, blocks }
}

/** The text after the opening fence is often content rather than a language name. */
function convertCodeBlock(token: Tokens.Code): TextBlock {
	const text = [token.lang, token.text].filter(Boolean).join('\n')
	return text === ''
		? createPlainParagraph(token.raw.trim())
		: { kind: 'code', text }
}

function convertBlockToken(token: MarkedToken, depth: number): TextBlock {
	const canNest = depth < MAX_NESTING_DEPTH
	if (token.type === 'code') return convertCodeBlock(token)
	if (token.type === 'blockquote' && canNest) {
		return {
			kind: 'quote',
			blocks: convertBlockTokens(token.tokens, depth + 1)
		}
	}
	if (token.type === 'list' && canNest) {
		return {
			kind: 'list',
			items: token.items.map(item => convertListItem(item, depth + 1))
		}
	}
	if ((token.type === 'paragraph' || token.type === 'text') && token.tokens) {
		return { kind: 'paragraph', spans: convertInlineTokens(token.tokens) }
	}
	return createPlainParagraph(token.raw.replace(/\n$/, ''))
}

/** Adjacent paragraphs become one, with the line breaks that were typed between them. */
function convertBlockTokens(tokens: Token[], depth: number): TextBlock[] {
	const blocks: TextBlock[] = []
	let separator = ''
	for (const token of tokens) {
		if (token.type === 'space') {
			separator += token.raw
			continue
		}
		// `Token` also admits tokens of extensions, and the lexer has none.
		const block = convertBlockToken(token as MarkedToken, depth)
		const previousBlock = blocks[blocks.length - 1]
		if (block.kind === 'paragraph' && previousBlock?.kind === 'paragraph') {
			if (separator !== '') previousBlock.spans.push({ text: separator })
			previousBlock.spans.push(...block.spans)
		} else {
			blocks.push(block)
		}
		separator = token.raw.endsWith('\n') ? '\n' : ''
	}
	return blocks
}

/** Parses the Markdown of a message into serializable blocks for native text. */
export function parseMessageText(text: string): TextBlock[] {
	const tokens = lexMessageText(text)
	return tokens ? convertBlockTokens(tokens, 0) : [createPlainParagraph(text)]
}

function joinBlockText(blocks: TextBlock[]): string {
	return blocks.map(getBlockText).join('\n')
}

function getBlockText(block: TextBlock): string {
	switch (block.kind) {
		case 'paragraph':
			return block.spans.map(span => span.text).join('')
		case 'code':
			return block.text
		case 'quote':
			return joinBlockText(block.blocks)
		case 'list':
			return block.items
				.map(item =>
					`${item.marker} ${joinBlockText(item.blocks)}`.trimEnd()
				)
				.join('\n')
	}
}

/** The text that a reader sees, without styles; line breaks are kept. */
export function getPlainText(text: string): string {
	return joinBlockText(parseMessageText(text))
}
