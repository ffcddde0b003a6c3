/** A run of text with one style. Spans do not nest. */
export interface TextSpan {
	text: string
	isBold?: true
	isItalic?: true
	isStrikethrough?: true
	isCode?: true
	/** An `http`, `https` or `mailto` target; `text` then spells it out. */
	url?: string
}

export interface TextListItem {
	/** A bullet, or the number as typed, such as `7.`. */
	marker: string
	blocks: TextBlock[]
}

export type TextBlock =
	| { kind: 'paragraph'; spans: TextSpan[] }
	| { kind: 'code'; text: string }
	| { kind: 'quote'; blocks: TextBlock[] }
	| { kind: 'list'; items: TextListItem[] }
