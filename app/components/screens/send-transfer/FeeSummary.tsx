import { COINS, type Coin } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Divider from '@/components/ui/Divider'
import Skeleton from '@/components/ui/Skeleton'
import AmountRow from '@/components/wallet/AmountRow'
import SummaryRow from '@/components/wallet/SummaryRow'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'

import type { TransferQuote } from '@/types/transfer.type'

import { SPACING } from '@/config/theme.config'

interface FeeSummaryProps {
	coin: Coin
	/** `null` while the first quote loads. */
	quote: TransferQuote | null
	/** Shows every decimal, and a divider above the total. */
	isReview?: boolean
}

const FeeSummary: FC<FeeSummaryProps> = ({ coin, quote, isReview }) => {
	const { t } = useTranslation('send')
	const { formatCoins, formatFullCoins } = useCoinFormatters()
	const formatValue = isReview ? formatFullCoins : formatCoins
	const { network } = COINS[coin]
	const feeLabel = t(network === 'ETH' ? 'summary.maxFee' : 'summary.fee')
	const shortfall = quote?.fieldErrors.amount?.code
	const totalProps = {
		label: t('summary.total'),
		isTotal: true,
		valueColor:
			shortfall === 'insufficient_balance' ||
			shortfall === 'insufficient_fee_balance'
				? ('errorText' as const)
				: undefined
	}

	return (
		<View style={styles.rows}>
			{quote ? (
				<AmountRow
					label={feeLabel}
					coin={network}
					amount={quote.fee}
					isShortened={!isReview}
				/>
			) : (
				<SummaryRow label={feeLabel}>
					<Skeleton width={96} />
				</SummaryRow>
			)}
			{!!quote?.claimFee && (
				<SummaryRow
					label={t('summary.claimFee')}
					value={formatValue(quote.claimFee, 'ADM')}
				/>
			)}
			{isReview && <Divider />}
			{network !== coin && quote?.total && quote.fee ? (
				<SummaryRow
					{...totalProps}
					value={`${formatValue(quote.total, coin)} + ${formatValue(quote.fee, network)}`}
				/>
			) : (
				<AmountRow
					{...totalProps}
					coin={coin}
					amount={quote?.total ?? null}
					isShortened={!isReview}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({ rows: { gap: SPACING.md } })

export default FeeSummary
