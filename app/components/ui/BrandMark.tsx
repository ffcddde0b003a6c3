import type { FC } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { FIXED_COLORS } from '@/config/theme.config'

const CENTER = 48
const LOBE_COUNT = 12
const SEAL_RADIUS = 41
const LOBE_RADIUS = 13
const MIN_DETAILED_SIZE = 48

const BUBBLE_PATH =
	'M36 33h24a6 6 0 0 1 6 6v16a6 6 0 0 1-6 6H44l-8 7v-7a6 6 0 0 1-6-6V39a6 6 0 0 1 6-6Z'
const FLAP_PATH = 'M37 41l11 9 11-9'
/** Scales by 1.25 around the centre. */
const ENLARGED_TRANSFORM = 'translate(-12 -12) scale(1.25)'

function getSealPoint(index: number): string {
	const angle = (2 * Math.PI * (index + 0.5)) / LOBE_COUNT
	return `${CENTER + SEAL_RADIUS * Math.cos(angle)} ${CENTER + SEAL_RADIUS * Math.sin(angle)}`
}

const SEAL_ARCS = Array.from(
	{ length: LOBE_COUNT },
	(_, index) =>
		`A${LOBE_RADIUS} ${LOBE_RADIUS} 0 0 1 ${getSealPoint(index + 1)}`
)
const SEAL_PATH = `M${getSealPoint(0)}${SEAL_ARCS.join('')}Z`

const BrandMark: FC<{ size: number }> = ({ size }) => {
	const isDetailed = size >= MIN_DETAILED_SIZE

	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox='0 0 96 96' fill='none'>
				<Path d={SEAL_PATH} fill={FIXED_COLORS.brand} />
				{isDetailed && (
					<Circle
						cx={CENTER}
						cy={CENTER}
						r={33}
						stroke={FIXED_COLORS.white}
						strokeOpacity={0.35}
						strokeWidth={1.5}
					/>
				)}
				<G transform={isDetailed ? undefined : ENLARGED_TRANSFORM}>
					<Path d={BUBBLE_PATH} fill={FIXED_COLORS.white} />
					<Path
						d={FLAP_PATH}
						stroke={FIXED_COLORS.brand}
						strokeWidth={3.5}
						strokeLinecap='round'
						strokeLinejoin='round'
					/>
				</G>
			</Svg>
		</View>
	)
}

export default BrandMark
