import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import X from 'lucide-react-native/icons/x'
import { type FC, memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useDescribeTransfer } from '@/components/screens/transfer-detail/useDescribeTransfer'
import AppText from '@/components/ui/AppText'
import ConfirmationProgress from '@/components/ui/ConfirmationProgress'
import IconTile from '@/components/ui/IconTile'
import ListRow from '@/components/ui/ListRow'
import FiatText from '@/components/wallet/FiatText'
import { MAX_TRAILING_AMOUNT_LENGTH } from '@/components/wallet/amount-length.constant'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'
import { useFiatValue } from '@/components/wallet/useFiatValue'

import { useFormatters } from '@/hooks/useFormatters'
import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout'
import { usePartner } from '@/hooks/usePartner'

import type { Transfer } from '@/types/transfer.type'

import { type ColorToken, SPACING, TONES } from '@/config/theme.config'

interface TransferRowProps {
	transfer: Transfer
	hasDivider: boolean
	onOpen(transferId: string): void
}

function getAmountColor({ direction, status }: Transfer): ColorToken {
	if (status === 'failed') return 'textHint'
	return direction === 'in' && status === 'confirmed'
		? 'successText'
		: 'textPrimary'
}

/** `null` for a payment with several senders or none, such as a mining reward. */
const getCounterpartyAddress = (transfer: Transfer): string | null =>
	transfer.partnerAddress ??
	(transfer.direction === 'in' ? transfer.fromAddress : transfer.toAddress)

const TransferRow: FC<TransferRowProps> = ({
	transfer,
	hasDivider,
	onOpen
}) => {
	const { t } = useTranslation('wallets')
	const { formatChatListTime } = useFormatters()
	const { formatCoins } = useCoinFormatters()
	const isLargeFont = useIsLargeFont()
	const isNarrow = useIsNarrowLayout()
	const { amount, coin, status } = transfer
	const fiatValue = useFiatValue(coin, amount)
	const counterpartyAddress = getCounterpartyAddress(transfer)
	const { name } = usePartner(counterpartyAddress ?? '')
	const { title, statusLabel, tone, progress } =
		useDescribeTransfer()(transfer)

	const isIncoming = transfer.direction === 'in'
	const directionIcon = isIncoming ? ArrowDownLeft : ArrowUpRight
	const sign = isIncoming ? '+' : '−'
	const amountText = formatCoins(amount, coin)
	const isStacked = isNarrow || amountText.length > MAX_TRAILING_AMOUNT_LENGTH
	const isConfirmed = status === 'confirmed'

	return (
		<ListRow
			leading={
				<IconTile
					variant='round'
					icon={status === 'failed' ? X : directionIcon}
					tone={isConfirmed && !isIncoming ? 'neutral' : tone}
				/>
			}
			hasDivider={hasDivider}
			onPress={() => onOpen(transfer.id)}
			testID='transfer-row'
		>
			<View style={!isStacked && styles.line}>
				<AppText
					variant='label'
					numberOfLines={isLargeFont ? 2 : 1}
					style={styles.start}
				>
					{counterpartyAddress === null
						? title
						: t(isIncoming ? 'detail.from' : 'detail.to', { name })}
				</AppText>
				<AppText
					variant='label'
					color={getAmountColor(transfer)}
					isTabular
				>
					{status === 'failed' || amount === '0' ? '' : sign}
					{amountText}
				</AppText>
			</View>
			<View style={[styles.line, styles.wrappingLine]}>
				<AppText
					variant='detail'
					color={isConfirmed ? 'textBody' : TONES[tone].foreground}
					isTabular
					style={styles.start}
				>
					{status === 'pending'
						? statusLabel
						: `${statusLabel} · ${formatChatListTime(transfer.timeMs)}`}
				</AppText>
				<FiatText fiatValue={fiatValue} />
			</View>
			{progress && (
				<View style={styles.progress}>
					<ConfirmationProgress {...progress} />
				</View>
			)}
		</ListRow>
	)
}

const styles = StyleSheet.create({
	line: {
		flexDirection: 'row',
		justifyContent: 'space-between',
		columnGap: SPACING.lg
	},
	wrappingLine: { flexWrap: 'wrap' },
	start: { flexShrink: 1 },
	progress: { marginTop: SPACING.md, marginBottom: SPACING.xs }
})

export default memo(TransferRow)
