import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import AmountHeadline from '@/components/wallet/AmountHeadline'
import AmountRow from '@/components/wallet/AmountRow'
import FullAddress from '@/components/wallet/FullAddress'
import SummaryRow from '@/components/wallet/SummaryRow'

import type { Transfer } from '@/types/transfer.type'

/** Repeating a failed ADM transfer, unlike replacing one, can result in two payments. */
const SendAgainSummary: FC<{ transfer: Transfer }> = ({
	transfer: { coin, amount, fee, toAddress }
}) => {
	const { t } = useTranslation(['wallets', 'send'])

	return (
		<>
			<AmountHeadline coin={coin} amount={amount} hasLogo />
			<Notice
				tone='warning'
				title={t('sendAgain.warningTitle')}
				message={t('sendAgain.warningMessage')}
			/>
			<Card>
				{toAddress !== null && (
					<SummaryRow label={t('send:recipient.label')}>
						<FullAddress coin={coin} address={toAddress} />
					</SummaryRow>
				)}
				<AmountRow
					label={t('send:summary.fee')}
					coin={coin}
					amount={fee}
				/>
			</Card>
		</>
	)
}

export default SendAgainSummary
