import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/ui/AppText'
import Card from '@/components/ui/Card'
import SkeletonRows from '@/components/ui/SkeletonRows'
import AmountRow from '@/components/wallet/AmountRow'
import FailureStep from '@/components/wallet/FailureStep'
import WarningNotice from '@/components/wallet/WarningNotice'

import type { QuotedReplacement } from './useReplacementQuote'

interface ReplacementSummaryProps extends QuotedReplacement {
	onBack(): void
}

/** The fees of speeding up, cancelling or unblocking a pending transfer. */
const ReplacementSummary: FC<ReplacementSummaryProps> = ({
	quote,
	failure,
	onBack
}) => {
	const { t } = useTranslation(['wallets', 'send'])

	if (failure) return <FailureStep failure={failure} onBack={onBack} />
	if (!quote) return <SkeletonRows rowCount={2} avatarSize={40} />
	return (
		<>
			{quote.isFeeHigh && <WarningNotice warning='high_fee' />}
			<AppText variant='detail' color='textBody'>
				{t(`replacement.${quote.kind}.message`)}
			</AppText>
			<Card>
				{quote.previousFee !== null && (
					<AmountRow
						label={t('replacement.previousFee')}
						coin={quote.feeCoin}
						amount={quote.previousFee}
					/>
				)}
				{quote.claimFee !== null && (
					<AmountRow
						label={t('send:summary.claimFee')}
						coin='ADM'
						amount={quote.claimFee}
					/>
				)}
				<AmountRow
					label={t(
						quote.kind === 'unblock'
							? 'replacement.unblock.fee'
							: 'replacement.fee'
					)}
					coin={quote.feeCoin}
					amount={quote.fee}
					isTotal
				/>
			</Card>
		</>
	)
}

export default ReplacementSummary
