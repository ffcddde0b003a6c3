import type { ColorToken } from '@/config/theme.config'

export interface MessagePalette {
	fill: ColorToken
	border?: ColorToken
	text: ColorToken
	/** The time, the status and notes. */
	secondaryText: ColorToken
	/** The fill of a quote. */
	inset: ColorToken
	accent: ColorToken
}

const INCOMING_PALETTE: MessagePalette = {
	fill: 'incomingBubble',
	border: 'divider',
	text: 'textPrimary',
	secondaryText: 'textHint',
	inset: 'screenBackground',
	accent: 'primaryText'
}

export const MESSAGE_PALETTES = {
	in: INCOMING_PALETTE,
	out: {
		fill: 'primary',
		text: 'onPrimary',
		secondaryText: 'onPrimaryVariant',
		inset: 'primaryInset',
		accent: 'onPrimary'
	},
	failed: {
		...INCOMING_PALETTE,
		fill: 'errorContainer',
		border: undefined,
		secondaryText: 'errorText'
	},
	outgoingTransfer: {
		...INCOMING_PALETTE,
		fill: 'primaryContainer',
		border: undefined
	},
	mismatch: { ...INCOMING_PALETTE, border: 'errorText' }
} satisfies Record<string, MessagePalette>
