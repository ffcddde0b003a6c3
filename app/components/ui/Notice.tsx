import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { FC, PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useTheme } from '@/hooks/useTheme'

import {
	MIN_TOUCH_SIZE,
	RADII,
	SPACING,
	TONES,
	type Tone
} from '@/config/theme.config'

import AppText from './AppText'
import FirstLineIcon from './FirstLineIcon'
import Icon from './Icon'
import PressableSurface from './PressableSurface'

interface NoticeProps extends PropsWithChildren {
	tone: Tone
	icon?: LucideIcon
	title?: string
	message?: string
	/** A text link below the message. Pass a `Button` as a child for a filled one. */
	action?: { label: string; icon?: LucideIcon; onPress(): void }
}

export const TONE_ICONS: Record<Tone, LucideIcon> = {
	neutral: Info,
	primary: Info,
	success: CircleCheck,
	warning: TriangleAlert,
	error: CircleAlert
}

const Notice: FC<NoticeProps> = ({
	tone,
	icon = TONE_ICONS[tone],
	title,
	message,
	action,
	children
}) => {
	const { colors } = useTheme()
	const { background, foreground } = TONES[tone]
	const isError = tone === 'error'
	useAnnouncement(isError ? (title ?? message) : undefined)

	return (
		<View style={[styles.notice, { backgroundColor: colors[background] }]}>
			<FirstLineIcon
				icon={icon}
				color={foreground}
				textVariant='detail'
			/>
			<View style={styles.body}>
				<View
					accessible
					role={isError ? 'alert' : undefined}
					style={styles.text}
				>
					{!!title && (
						<AppText variant='detailStrong' color={foreground}>
							{title}
						</AppText>
					)}
					{!!message && (
						<AppText variant='detail' color='textBody'>
							{message}
						</AppText>
					)}
				</View>
				{action && (
					<PressableSurface
						onPress={() => action.onPress()}
						style={styles.action}
					>
						<AppText
							variant='detailStrong'
							color={foreground}
							style={styles.actionLabel}
						>
							{action.label}
						</AppText>
						{action.icon && (
							<Icon
								icon={action.icon}
								size='inline'
								color={foreground}
							/>
						)}
					</PressableSurface>
				)}
				{children}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: 'row',
		gap: SPACING.lg,
		paddingVertical: SPACING.lg,
		paddingHorizontal: SPACING.xl,
		borderRadius: RADII.card
	},
	body: { flex: 1, alignItems: 'flex-start', gap: SPACING.md },
	text: { alignSelf: 'stretch', gap: SPACING.xxs },
	action: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs,
		marginVertical: -SPACING.lg,
		marginHorizontal: -SPACING.md,
		paddingVertical: SPACING.lg,
		paddingHorizontal: SPACING.md,
		borderRadius: RADII.field
	},
	actionLabel: { flexShrink: 1 }
})

export default Notice
