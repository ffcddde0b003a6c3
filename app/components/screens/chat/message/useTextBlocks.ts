import { type TextBlock, type TextSpan, parseMessageText } from '@sealpost/core'
import { useMemo } from 'react'

interface ParsedText {
	blocks: TextBlock[]
	plainText: string
	urls: string[]
}

function collectParagraphs(blocks: TextBlock[]): TextSpan[][] {
	return blocks.flatMap(block => {
		switch (block.kind) {
			case 'paragraph':
				return [block.spans]
			case 'code':
				return [[{ text: block.text }]]
			case 'quote':
				return collectParagraphs(block.blocks)
			case 'list':
				return block.items.flatMap(item =>
					collectParagraphs(item.blocks)
				)
		}
	})
}

/** With `isCommand`, `text` is shown verbatim in the monospaced font. */
export function useTextBlocks(text: string, isCommand = false): ParsedText {
	return useMemo(() => {
		const blocks: TextBlock[] = isCommand
			? [{ kind: 'paragraph', spans: [{ text, isCode: true }] }]
			: parseMessageText(text)
		const paragraphs = collectParagraphs(blocks)
		return {
			blocks,
			plainText: paragraphs
				.map(spans => spans.map(span => span.text).join(''))
				.join('\n'),
			urls: [
				...new Set(paragraphs.flat().flatMap(span => span.url ?? []))
			]
		}
	}, [isCommand, text])
}
