import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/ui/AppText'

import { createThemedStyles } from '@/hooks/useTheme'

const UnreadDivider: FC = () => {
	const { t } = useTranslation('chat')
	const styles = useStyles()

	return (
		<View style={styles.divider}>
			<AppText variant='caption' color='primaryText' align='center'>
				{t('list.unread')}
			</AppText>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	divider: {
		marginTop: spacing.md,
		paddingVertical: spacing.xs,
		backgroundColor: colors.primaryContainer
	}
}))

export default UnreadDivider
