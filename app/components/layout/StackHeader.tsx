import type { LucideIcon } from 'lucide-react-native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import type { FC, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import IconButton from '@/components/ui/IconButton'

import { FONT_SCALES, SPACING } from '@/config/theme.config'

import HeaderBar from './HeaderBar'

interface StackHeaderProps {
	title: string
	onBack?(): void
	/** `close` for a screen that is a task, such as a form. */
	backKind?: 'back' | 'close'
	/** A 40-point avatar or coin logo; it selects the smaller title. */
	avatar?: ReactNode
	badge?: ReactNode
	subtitle?: string
	subtitleIcon?: LucideIcon
	action?: ReactNode
}

const StackHeader: FC<StackHeaderProps> = ({
	title,
	onBack,
	backKind = 'back',
	avatar,
	badge,
	subtitle,
	subtitleIcon,
	action
}) => {
	const { t } = useTranslation()

	return (
		<HeaderBar>
			{onBack && (
				<IconButton
					icon={backKind === 'back' ? ArrowLeft : X}
					label={t(`actions.${backKind}`)}
					onPress={onBack}
				/>
			)}
			{avatar}
			<View style={styles.text}>
				<View style={styles.titleLine}>
					<AppText
						role='heading'
						variant={avatar ? 'label' : 'title'}
						numberOfLines={avatar ? 1 : 2}
						maxFontSizeMultiplier={FONT_SCALES.large}
						style={styles.shrinkable}
					>
						{title}
					</AppText>
					{badge}
				</View>
				{!!subtitle && (
					<View style={styles.subtitleLine}>
						{subtitleIcon && (
							<Icon
								icon={subtitleIcon}
								size='status'
								color='textHint'
							/>
						)}
						<AppText
							variant='caption'
							color='textHint'
							numberOfLines={1}
							ellipsizeMode='middle'
							maxFontSizeMultiplier={FONT_SCALES.large}
							style={styles.shrinkable}
						>
							{subtitle}
						</AppText>
					</View>
				)}
			</View>
			{action}
		</HeaderBar>
	)
}

const styles = StyleSheet.create({
	text: { flex: 1 },
	titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
	subtitleLine: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs
	},
	shrinkable: { flexShrink: 1 }
})

export default StackHeader
