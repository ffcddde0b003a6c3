import type { Coin } from '@sealpost/core'
import type { FC } from 'react'
import { View, type ViewStyle } from 'react-native'

import Avatar from '@/components/ui/Avatar'
import BrandMark from '@/components/ui/BrandMark'
import CoinLogo from '@/components/ui/CoinLogo'

import { createThemedStyles } from '@/hooks/useTheme'

/** `x`, `y` and `diameter` are fractions of the illustration's size; `x` and `y` give the centre. */
type Badge = { x: number; y: number; diameter: number } & (
	{ coin: Coin } | { avatarSeed: string }
)

const BADGES: readonly Badge[] = [
	{ x: 0.11, y: 0.19, diameter: 0.16, avatarSeed: 'U919' },
	{ x: 0.96, y: 0.69, diameter: 0.145, avatarSeed: 'U399' },
	{ x: 0.81, y: 0.11, diameter: 0.135, coin: 'BTC' },
	{ x: 0.09, y: 0.78, diameter: 0.135, coin: 'ETH' },
	{ x: 0.45, y: 0.13, diameter: 0.095, coin: 'USDT' },
	{ x: 0.64, y: 0.845, diameter: 0.105, coin: 'ADM' }
]
const BADGE_BORDER_WIDTH = 4

const WelcomeIllustration: FC<{ size: number }> = ({ size }) => {
	const styles = useStyles()
	const getCircleStyle = (fraction: number): ViewStyle => ({
		width: size * fraction,
		height: size * fraction
	})

	const renderBadge = (badge: Badge, index: number) => {
		const diameter = Math.round(badge.diameter * size)
		const radius = diameter / 2 + BADGE_BORDER_WIDTH
		return (
			<View
				key={index}
				style={[
					styles.circle,
					styles.badge,
					{
						left: badge.x * size - radius,
						top: badge.y * size - radius
					}
				]}
			>
				{'coin' in badge ? (
					<CoinLogo coin={badge.coin} size={diameter} />
				) : (
					<Avatar address={badge.avatarSeed} size={diameter} />
				)}
			</View>
		)
	}

	return (
		<View aria-hidden style={[styles.canvas, getCircleStyle(1)]}>
			<View style={[styles.circle, styles.ring, getCircleStyle(1)]} />
			<View
				style={[
					styles.circle,
					styles.ring,
					styles.innerRing,
					getCircleStyle(0.75)
				]}
			/>
			<View style={[styles.circle, styles.halo, getCircleStyle(0.52)]} />
			<BrandMark size={size * 0.375} />
			{BADGES.map(renderBadge)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
	canvas: { alignItems: 'center', justifyContent: 'center' },
	circle: { position: 'absolute', borderRadius: radii.full },
	ring: { borderWidth: 1, borderColor: colors.divider },
	innerRing: { backgroundColor: colors.surface },
	halo: { backgroundColor: colors.primaryContainer },
	badge: {
		padding: BADGE_BORDER_WIDTH,
		backgroundColor: colors.screenBackground
	}
}))

export default WelcomeIllustration
