import { calculateMessageFee } from '@sealpost/core'
import { type FC, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import DiscardPrompt from '@/components/layout/DiscardPrompt'
import AmountField from '@/components/screens/send-transfer/AmountField'
import BlockerNotice from '@/components/screens/send-transfer/BlockerNotice'
import FeeSummary from '@/components/screens/send-transfer/FeeSummary'
import ReviewSheet from '@/components/screens/send-transfer/ReviewSheet'
import TransferScreen from '@/components/screens/send-transfer/TransferScreen'
import { useQuotedTransfer } from '@/components/screens/send-transfer/useQuotedTransfer'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import AddressRecordNotice, {
	selectCombinedRecordStatus
} from '@/components/wallet/AddressRecordNotice'
import AmountRow from '@/components/wallet/AmountRow'
import CoinField from '@/components/wallet/CoinField'

import { useRouteParams } from '@/hooks/useAppNavigation'
import { useCloseScreen } from '@/hooks/useCloseScreen'
import { usePartner } from '@/hooks/usePartner'
import { useAppSelector } from '@/hooks/useStore'

import { SPACING } from '@/config/theme.config'

import { selectAddressPublication } from '@/store/wallets/wallets.selector'

import ExchangerReplies from './ExchangerReplies'
import QuoteReplyCard from './QuoteReplyCard'
import QuoteRequestButton from './QuoteRequestButton'
import { formatQuoteCommand } from './format-quote-command'
import { useQuoteReply } from './useQuoteReply'
import { useSwapForm } from './useSwapForm'

const Swap: FC = () => {
	const { t } = useTranslation('swap')
	const closeScreen = useCloseScreen()
	const { exchangerAddress } = useRouteParams<'Swap'>()
	const exchanger = usePartner(exchangerAddress)
	const form = useSwapForm(exchangerAddress)
	const { depositCoin, payoutCoin, amount, requestMessageId } = form.values
	const transfer = useQuotedTransfer(form.deposit)
	const { quote, isReachable } = transfer
	const command = quote?.amount
		? formatQuoteCommand({ amount: quote.amount, depositCoin, payoutCoin })
		: null
	const reply = useQuoteReply(exchangerAddress, requestMessageId, command)
	// The exchanger identifies the deposit by one record and pays out to the other.
	const recordCoins = [depositCoin, payoutCoin]
	const recordStatus = useAppSelector(state =>
		selectCombinedRecordStatus(state, recordCoins)
	)
	const isAnswered = reply.status === 'answered'
	const isAmountValid = !quote?.fieldErrors.amount
	const requestFee = calculateMessageFee(command ?? '/test')
	const publicationFee = BigInt(useAppSelector(selectAddressPublication).fee)
	const feesBeforeDeposit =
		requestFee + (recordStatus === 'published' ? 0n : publicationFee)

	const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
	/** In a small window, the reply arrives below the fields and out of view. */
	function scrollToReply({ nativeEvent }: LayoutChangeEvent): void {
		if (reply.status !== 'absent')
			scrollViewRef.current?.scrollTo({
				y: nativeEvent.layout.y - SPACING.xl
			})
	}

	const action = isAnswered ? (
		<Button
			label={t('reviewDeposit')}
			isDisabled={
				!quote?.id || !isReachable || recordStatus !== 'published'
			}
			isLoading={transfer.reviewStatus === 'preparing'}
			onPress={transfer.openReview}
		/>
	) : (
		<>
			<AmountRow
				label={t('requestFee')}
				coin='ADM'
				amount={String(requestFee)}
			/>
			<QuoteRequestButton
				exchangerAddress={exchangerAddress}
				command={isReachable && isAmountValid ? command : null}
				isWaiting={reply.status === 'waiting'}
				onSent={form.setRequestMessageId}
			/>
		</>
	)

	return (
		<TransferScreen
			title={t('title')}
			subtitle={exchanger.name}
			coin={depositCoin}
			summary={
				isAnswered && <FeeSummary coin={depositCoin} quote={quote} />
			}
			action={action}
			scrollViewRef={scrollViewRef}
		>
			<CoinField
				label={t('depositCoin')}
				isLabelShown
				coin={depositCoin}
				availableAmount={quote?.availableAmount}
				onChange={form.setDepositCoin}
			/>
			<AmountField
				coin={depositCoin}
				text={amount}
				quote={quote}
				reservedAmount={depositCoin === 'ADM' ? feesBeforeDeposit : 0n}
				onChangeText={form.setAmount}
			/>
			<CoinField
				label={t('payoutCoin')}
				isLabelShown
				coin={payoutCoin}
				excludedCoin={depositCoin}
				onChange={form.setPayoutCoin}
			/>
			<View onLayout={scrollToReply} style={styles.reply}>
				{/* First, since a long reply would push its button out of view. */}
				<AddressRecordNotice coins={recordCoins} />
				<QuoteReplyCard reply={reply} />
			</View>
			{quote?.blocker === 'partner_address_missing' ? (
				<Notice
					tone='warning'
					title={t('unsupportedCoin', { coin: depositCoin })}
				/>
			) : (
				<BlockerNotice transfer={transfer} />
			)}
			<ReviewSheet
				transfer={transfer}
				title={t('reviewDeposit')}
				commentLabel={t('payoutCoin')}
				onSent={closeScreen}
			>
				<ExchangerReplies replies={reply.replies} />
			</ReviewSheet>
			<DiscardPrompt subject='swap' hasTypedText={amount !== ''} />
		</TransferScreen>
	)
}

const styles = StyleSheet.create({ reply: { gap: SPACING.xl } })

export default Swap
