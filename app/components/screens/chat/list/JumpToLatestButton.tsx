import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import CountBadge from '@/components/ui/CountBadge'
import FadeInView from '@/components/ui/FadeInView'
import IconButton from '@/components/ui/IconButton'

import { createThemedStyles } from '@/hooks/useTheme'

import { SPACING } from '@/config/theme.config'

interface JumpToLatestButtonProps {
	unreadCount: number
	onPress(): void
}

const JumpToLatestButton: FC<JumpToLatestButtonProps> = ({
	unreadCount,
	onPress
}) => {
	const { t } = useTranslation('chat')
	const styles = useStyles()

	return (
		<FadeInView offset={SPACING.md} style={styles.frame}>
			<IconButton
				icon={ChevronDown}
				label={t('list.jumpToLatest')}
				onPress={onPress}
			/>
			{unreadCount > 0 && (
				<View style={styles.badge}>
					<CountBadge count={unreadCount} size='small' />
				</View>
			)}
		</FadeInView>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	frame: {
		position: 'absolute',
		right: spacing.lg,
		bottom: spacing.lg,
		borderRadius: radii.full,
		borderWidth: 1,
		borderColor: colors.outline
	},
	badge: {
		position: 'absolute',
		top: -spacing.md,
		alignSelf: 'center',
		pointerEvents: 'none'
	}
}))

export default JumpToLatestButton
