import Reply from 'lucide-react-native/icons/reply'
import X from 'lucide-react-native/icons/x'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import PreviewText from '@/components/screens/chats/PreviewText'
import AppText from '@/components/ui/AppText'
import FadeInView from '@/components/ui/FadeInView'
import Icon from '@/components/ui/Icon'
import IconButton from '@/components/ui/IconButton'

import { usePartner } from '@/hooks/usePartner'
import { createThemedStyles } from '@/hooks/useTheme'

import type { MessageSummary } from '@/types/message.type'

import { SPACING } from '@/config/theme.config'

const ReplyPreview: FC<{ message: MessageSummary; onCancel(): void }> = ({
	message,
	onCancel
}) => {
	const { t } = useTranslation('chat')
	const styles = useStyles()
	const { name } = usePartner(message.partnerAddress)

	return (
		<FadeInView offset={SPACING.md} style={styles.row}>
			<View style={styles.icon}>
				<Icon icon={Reply} color='primaryText' />
			</View>
			<View accessible style={styles.text}>
				<AppText
					variant='detailStrong'
					color='primaryText'
					numberOfLines={1}
				>
					{message.direction === 'out'
						? t('composer.replyToSelf')
						: t('composer.replyTo', { name })}
				</AppText>
				<PreviewText message={message} color='textBody' />
			</View>
			<IconButton
				icon={X}
				label={t('composer.cancelReply')}
				variant='plain'
				onPress={onCancel}
			/>
		</FadeInView>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.md,
		paddingBottom: spacing.xs
	},
	icon: { width: 40, alignItems: 'center' },
	text: {
		flex: 1,
		paddingLeft: spacing.lg,
		borderLeftWidth: 3,
		borderColor: colors.primaryText
	}
}))

export default ReplyPreview
