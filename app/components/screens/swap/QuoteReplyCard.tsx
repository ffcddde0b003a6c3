import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

import AppText from '@/components/ui/AppText'
import Card from '@/components/ui/Card'
import FadeInView from '@/components/ui/FadeInView'
import Notice from '@/components/ui/Notice'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useTheme } from '@/hooks/useTheme'

import { SPACING } from '@/config/theme.config'

import ExchangerReplies from './ExchangerReplies'
import type { QuoteReply } from './useQuoteReply'

const QuoteReplyCard: FC<{ reply: QuoteReply }> = ({
	reply: { status, replies }
}) => {
	const { t } = useTranslation('swap')
	const { colors } = useTheme()
	useAnnouncement(status === 'answered' ? t('reply.title') : undefined)

	switch (status) {
		case 'absent':
			return (
				<AppText variant='detail' color='textHint'>
					{t('intro')}
				</AppText>
			)
		case 'waiting':
			return (
				<Card style={styles.waiting}>
					<ActivityIndicator aria-hidden color={colors.primaryText} />
					<AppText
						variant='detail'
						color='textBody'
						style={styles.waitingText}
					>
						{t('reply.waiting')}
					</AppText>
				</Card>
			)
		case 'overdue':
		case 'failed':
			return (
				<Notice
					tone={status === 'failed' ? 'error' : 'warning'}
					title={t(`reply.${status}.title`)}
					message={t(`reply.${status}.message`)}
				/>
			)
		case 'answered':
			return (
				<FadeInView
					offset={SPACING.md}
					style={styles.answer}
					testID='swap-reply'
				>
					<ExchangerReplies replies={replies} />
					<AppText variant='detail' color='textBody'>
						{t('reply.caution')}
					</AppText>
				</FadeInView>
			)
	}
}

const styles = StyleSheet.create({
	answer: { gap: SPACING.md },
	waiting: { flexDirection: 'row', alignItems: 'center' },
	waitingText: { flex: 1 }
})

export default QuoteReplyCard
