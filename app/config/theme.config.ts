import type { Coin } from '@sealpost/core'
import type { TextStyle } from 'react-native'

const DARK_COLORS = {
	screenBackground: '#161320',
	surface: '#1D1929',
	surfaceElevated: '#282339',
	surfacePressed: '#332D48',
	primaryContainer: '#2D214C',
	successContainer: '#1A312D',
	warningContainer: '#382C22',
	errorContainer: '#3C1E2C',
	incomingBubble: '#282339',
	primary: '#7A45F0',
	primaryPressed: '#6935DE',
	primaryInset: '#5E2DCB',
	errorFill: '#CF2E3B',
	divider: '#2E2B3B',
	skeleton: '#282339',
	scrim: '#08060EA3',
	textPrimary: '#F7F5FF',
	textBody: '#B6B0CF',
	textHint: '#9F99BA',
	primaryText: '#B597FF',
	successText: '#4ADE8A',
	warningText: '#F4B740',
	errorText: '#FF8585',
	textStale: '#908F96',
	onPrimary: '#FFFFFF',
	onPrimaryVariant: '#F1EBFF',
	outline: '#746E8F'
}

export type ColorToken = keyof typeof DARK_COLORS

const LIGHT_COLORS: Record<ColorToken, string> = {
	screenBackground: '#F6F5FA',
	surface: '#FFFFFF',
	surfaceElevated: '#ECEAF4',
	surfacePressed: '#E1DEED',
	primaryContainer: '#EDE5FE',
	successContainer: '#DFF5E7',
	warningContainer: '#FCEFD2',
	errorContainer: '#FDE7E8',
	incomingBubble: '#FFFFFF',
	primary: '#7038EB',
	primaryPressed: '#5F29D6',
	primaryInset: '#5724C6',
	errorFill: '#CF2E3B',
	divider: '#E1DFEA',
	skeleton: '#E6E3F0',
	scrim: '#08060E66',
	textPrimary: '#1B1825',
	textBody: '#524D69',
	textHint: '#635E7A',
	primaryText: '#6229DB',
	successText: '#0F6E38',
	warningText: '#825200',
	errorText: '#B91F2C',
	textStale: '#68686E',
	onPrimary: '#FFFFFF',
	onPrimaryVariant: '#F1EBFF',
	outline: '#858099'
}

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
	brand: '#7A45F0',
	white: '#FFFFFF',
	black: '#000000'
} as const

export const COIN_COLORS: Record<Coin, string> = {
	ADM: '#474B66',
	BTC: '#F7931A',
	ETH: '#627EEA',
	USDT: '#009393',
	USDC: '#2775CA',
	DAI: '#E9A21B',
	DOGE: '#BA9F33',
	DASH: '#008DE4',
	LSK: '#0D4EA0',
	FLUX: '#2C61D3',
	BZZ: '#D66700',
	SKL: '#393545'
}

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error'

export const TONES = {
	neutral: { background: 'surfaceElevated', foreground: 'textBody' },
	primary: { background: 'primaryContainer', foreground: 'primaryText' },
	success: { background: 'successContainer', foreground: 'successText' },
	warning: { background: 'warningContainer', foreground: 'warningText' },
	error: { background: 'errorContainer', foreground: 'errorText' }
} as const satisfies Record<Tone, Record<string, ColorToken>>

export const TYPOGRAPHY = {
	display: { fontSize: 36, lineHeight: 42, fontWeight: '700' },
	heading: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
	title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
	label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
	body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
	detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
	detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
	caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
	overline: {
		fontSize: 11,
		lineHeight: 14,
		fontWeight: '700',
		letterSpacing: 1,
		textTransform: 'uppercase'
	},
	mono: { fontSize: 14, lineHeight: 20, fontWeight: '400' }
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof TYPOGRAPHY

export const SPACING = {
	xxs: 2,
	xs: 4,
	sm: 6,
	md: 8,
	lg: 12,
	xl: 16,
	xxl: 20,
	xxxl: 24,
	section: 32
} as const

export const RADII = {
	badge: 6,
	quote: 8,
	field: 12,
	card: 16,
	bubble: 18,
	sheet: 24,
	full: 999
} as const

export const ICON_SIZES = {
	status: 14,
	inline: 16,
	compact: 18,
	default: 20,
	tab: 22,
	emptyState: 24,
	pinPad: 28
} as const

/**
 * Layouts stack at `large`; headings, icons and text that never scrolls stop growing there.
 * A passphrase word and an ADM address stop at `unbroken`, so that they stay on one line.
 */
export const FONT_SCALES = { large: 1.3, unbroken: 1.5, maximum: 2 } as const

export const DURATIONS_MS = {
	press: 100,
	toggle: 120,
	transition: 180,
	sheetClose: 200,
	shake: 300,
	longPress: 300,
	pulse: 1200
} as const

export const MIN_TOUCH_SIZE = 44
export const DISABLED_OPACITY = 0.4

/** Only the floating button, the toast and a dragged row have a shadow. */
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.3)'

export type ColorScheme = 'dark' | 'light'

export interface Theme {
	colorScheme: ColorScheme
	colors: Record<ColorToken, string>
	spacing: typeof SPACING
	radii: typeof RADII
}

const METRICS = { spacing: SPACING, radii: RADII }

export const THEMES: Record<ColorScheme, Theme> = {
	dark: { colorScheme: 'dark', colors: DARK_COLORS, ...METRICS },
	light: { colorScheme: 'light', colors: LIGHT_COLORS, ...METRICS }
}
