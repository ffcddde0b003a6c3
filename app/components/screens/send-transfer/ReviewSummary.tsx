import { COINS } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import Card from '@/components/ui/Card'
import AmountHeadline from '@/components/wallet/AmountHeadline'
import FullAddress from '@/components/wallet/FullAddress'
import PartnerRow from '@/components/wallet/PartnerRow'
import SummaryRow from '@/components/wallet/SummaryRow'
import WarningNotice from '@/components/wallet/WarningNotice'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { SPACING } from '@/config/theme.config'

import FeeSummary from './FeeSummary'
import type { Review } from './useQuotedTransfer'

interface ReviewSummaryProps {
	review: Review
	commentLabel: string
}

const ReviewSummary: FC<ReviewSummaryProps> = ({
	review: { quote, draft },
	commentLabel
}) => {
	const { t } = useTranslation('send')
	const isLargeFont = useIsLargeFont()
	const { coin, amount, toAddress } = quote
	const comment = draft.comment.trim()

	return (
		<>
			{amount !== null && (
				<AmountHeadline coin={coin} amount={amount} hasLogo />
			)}
			{/* Before the details, which can scroll out of view above the PIN pad. */}
			{quote.warnings.map(warning => (
				<WarningNotice key={warning} warning={warning} />
			))}
			<Card style={styles.card}>
				{draft.recipient.kind === 'partner' && (
					<PartnerRow
						label={t('recipient.label')}
						address={draft.recipient.address}
					/>
				)}
				{toAddress !== null && (
					<SummaryRow label={t('summary.address')} isMultiline>
						<FullAddress
							coin={coin}
							address={toAddress}
							align={isLargeFont ? 'left' : 'right'}
							style={styles.address}
						/>
					</SummaryRow>
				)}
				{/* Only an Ethereum address is also valid on other networks. */}
				{COINS[coin].network === 'ETH' && (
					<SummaryRow
						label={t('summary.network')}
						value={COINS.ETH.name}
					/>
				)}
				{comment !== '' && (
					<SummaryRow
						label={commentLabel}
						value={comment}
						isMultiline
					/>
				)}
				<FeeSummary coin={coin} quote={quote} isReview />
			</Card>
		</>
	)
}

const styles = StyleSheet.create({
	card: { gap: SPACING.md, paddingVertical: SPACING.lg },
	address: { maxWidth: '100%' }
})

export default ReviewSummary
