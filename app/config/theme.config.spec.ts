import { THEMES } from './theme.config'

const SURFACES = ['screenBackground', 'surface', 'surfaceElevated']
const BASE_BACKGROUNDS = [
	...SURFACES,
	'surfacePressed',
	'primaryContainer',
	'successContainer',
	'warningContainer',
	'errorContainer',
	'incomingBubble'
]

/** Foreground token, WCAG AA minimum ratio, and the backgrounds it is allowed on. */
const CONTRAST_RULES = [
	['textPrimary', 4.5, BASE_BACKGROUNDS],
	['textBody', 4.5, BASE_BACKGROUNDS],
	['textHint', 4.5, BASE_BACKGROUNDS],
	['primaryText', 4.5, BASE_BACKGROUNDS],
	['successText', 4.5, BASE_BACKGROUNDS],
	['warningText', 4.5, BASE_BACKGROUNDS],
	['errorText', 4.5, BASE_BACKGROUNDS],
	['textStale', 4.5, SURFACES],
	[
		'onPrimary',
		4.5,
		['primary', 'primaryPressed', 'primaryInset', 'errorFill']
	],
	['onPrimaryVariant', 4.5, ['primary', 'primaryInset']],
	['outline', 3, SURFACES]
]

function calculateLuminance(hexColor) {
	const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
		const channel = parseInt(hexByte, 16) / 255
		return channel <= 0.04045
			? channel / 12.92
			: ((channel + 0.055) / 1.055) ** 2.4
	})
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(...colors) {
	const luminances = colors.map(calculateLuminance)
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(Object.values(THEMES))('$colorScheme theme', ({ colors }) => {
	it.each(CONTRAST_RULES)(
		'%s has a contrast of %d on its backgrounds',
		(foreground, minimumRatio, backgrounds) => {
			const failingBackgrounds = backgrounds.filter(
				background =>
					calculateContrast(colors[foreground], colors[background]) <
					minimumRatio
			)

			expect(failingBackgrounds).toEqual([])
		}
	)
})
