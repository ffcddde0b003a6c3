import { sha256 } from '@noble/hashes/sha2.js'
import { utf8ToBytes } from '@noble/hashes/utils.js'

import type { ColorScheme } from '@/config/theme.config'

const HUES = [265, 215, 185, 150, 40, 15, 330, 240] as const
const SHAPE_COUNTS = [4, 5, 6, 8] as const
/** Each shape is centred 9.5 above the origin. */
const SHAPES = [
	'<circle cy="-9.5" r="2.9"/>',
	'<ellipse cy="-9.5" rx="2.6" ry="4.8"/>',
	'<rect x="-1.5" y="-14" width="3" height="9" rx="1.5"/>',
	'<path d="M0 -14.7L3.2 -9.5L0 -4.3L-3.2 -9.5Z"/>'
] as const
const CENTERS = [
	'<circle r="2.4" fill="none" stroke-width="1.4"/>',
	'<circle r="2.8" stroke-width="0"/>'
] as const

/** Saturation and lightness, from 0 to 1. */
const SHADES = {
	dark: { shape: [0.85, 0.76], background: [0.38, 0.23] },
	light: { shape: [0.6, 0.32], background: [0.75, 0.89] }
} as const

/** The conversion of CSS Color 4, section 7.1, so that the markup needs only SVG 1.1 colours. */
function convertHslToRgb(
	hue: number,
	[saturation, lightness]: readonly [number, number]
): string {
	const amplitude = saturation * Math.min(lightness, 1 - lightness)
	const channels = [0, 8, 4].map(channelOffset => {
		const sector = (channelOffset + hue / 30) % 12
		const ramp = Math.max(-1, Math.min(sector - 3, 9 - sector, 1))
		return Math.round(255 * (lightness - amplitude * ramp))
	})
	return `rgb(${channels.join(',')})`
}

/** There are 256 variants, so an avatar helps recognition and proves no identity. */
export function createAvatarSvg(
	address: string,
	colorScheme: ColorScheme
): string {
	const digest = sha256(utf8ToBytes(address))
	const selectOption = <Option>(
		options: readonly [Option, ...Option[]],
		byteIndex: number
	) => options[(digest[byteIndex] ?? 0) % options.length] ?? options[0]

	const hue = selectOption(HUES, 0)
	const shapeCount = selectOption(SHAPE_COUNTS, 1)
	const shape = selectOption(SHAPES, 2)
	const center = selectOption(CENTERS, 3)
	const shapeColor = convertHslToRgb(hue, SHADES[colorScheme].shape)
	const backgroundColor = convertHslToRgb(hue, SHADES[colorScheme].background)
	const shapes = Array.from(
		{ length: shapeCount },
		(_, index) =>
			`<g transform="rotate(${(360 * index) / shapeCount})">${shape}</g>`
	)

	return (
		'<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="0 0 48 48">' +
		`<circle cx="24" cy="24" r="24" fill="${backgroundColor}"/>` +
		`<g transform="translate(24 24)" fill="${shapeColor}">${shapes.join('')}` +
		`<g stroke="${shapeColor}">${center}</g></g></svg>`
	)
}
