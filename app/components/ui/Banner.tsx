import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { FC } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useTheme } from '@/hooks/useTheme'

import { FONT_SCALES, SPACING, TONES, type Tone } from '@/config/theme.config'

import AppPressable from './AppPressable'
import AppText from './AppText'
import Icon from './Icon'

interface BannerProps {
	tone: Tone
	/** A spinner when absent. */
	icon?: LucideIcon
	title: string
	message?: string
	/** Names the destination of `onPress`. */
	actionLabel?: string
	onPress?(): void
}

export const BANNER_HEIGHT = 52

/** Render it in a `BannerSlot`. */
const Banner: FC<BannerProps> = ({
	tone,
	icon,
	title,
	message,
	actionLabel,
	onPress
}) => {
	const { colors } = useTheme()
	const { background, foreground } = TONES[tone]
	useAnnouncement(title)

	return (
		<AppPressable
			role={onPress ? 'button' : 'status'}
			onPress={onPress && (() => onPress())}
			style={({ pressed }) => [
				styles.banner,
				{
					backgroundColor:
						colors[
							pressed && onPress ? 'surfacePressed' : background
						]
				}
			]}
		>
			{icon ? (
				<Icon icon={icon} color={foreground} />
			) : (
				<ActivityIndicator aria-hidden color={colors[foreground]} />
			)}
			<View style={styles.text}>
				<AppText
					maxFontSizeMultiplier={FONT_SCALES.large}
					variant='detailStrong'
					color={foreground}
				>
					{title}
				</AppText>
				{!!message && (
					<AppText
						maxFontSizeMultiplier={FONT_SCALES.large}
						variant='caption'
						color='textBody'
					>
						{message}
					</AppText>
				)}
			</View>
			{!!actionLabel && (
				<View style={styles.action}>
					<AppText
						maxFontSizeMultiplier={FONT_SCALES.large}
						variant='detailStrong'
						color={foreground}
					>
						{actionLabel}
					</AppText>
					<Icon
						icon={ChevronRight}
						size='inline'
						color={foreground}
					/>
				</View>
			)}
		</AppPressable>
	)
}

const styles = StyleSheet.create({
	banner: {
		minHeight: BANNER_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.md
	},
	text: { flex: 1 },
	action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs }
})

export default Banner
