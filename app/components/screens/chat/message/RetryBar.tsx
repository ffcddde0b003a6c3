import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Chip from '@/components/ui/Chip'

import { SPACING } from '@/config/theme.config'

import { useChatActions } from '../chat-actions.context'

const RetryBar: FC<{ messageId: string }> = ({ messageId }) => {
	const { t } = useTranslation(['chats', 'common'])
	const { retryMessage } = useChatActions()

	return (
		<View style={styles.bar}>
			<AppText variant='caption' color='errorText'>
				{t('status.failed')}
			</AppText>
			<Chip
				icon={RotateCw}
				label={t('common:actions.retry')}
				onPress={() => retryMessage(messageId)}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'flex-end',
		gap: SPACING.md,
		marginTop: SPACING.sm
	}
})

export default RetryBar
