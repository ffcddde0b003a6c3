import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import MessageText from '@/components/screens/chat/message/MessageText'
import Card from '@/components/ui/Card'

import type { QuoteReply } from './useQuoteReply'

/** The replies are free text, so the user reads them; the app cannot tell an estimate from a refusal. */
const ExchangerReplies: FC<Pick<QuoteReply, 'replies'>> = ({ replies }) => {
	const { t } = useTranslation('swap')

	return (
		<Card overline={t('reply.title')}>
			{replies.map(({ id, text }) => (
				<View key={id}>
					<MessageText text={text} color='textPrimary' />
				</View>
			))}
		</Card>
	)
}

export default ExchangerReplies
