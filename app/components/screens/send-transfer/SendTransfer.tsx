import type { Coin } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import DiscardPrompt from '@/components/layout/DiscardPrompt'
import Button from '@/components/ui/Button'
import TextField from '@/components/ui/TextField'
import AddressRecordNotice from '@/components/wallet/AddressRecordNotice'
import CoinField from '@/components/wallet/CoinField'
import WarningNotice from '@/components/wallet/WarningNotice'
import { useFieldErrorTexts } from '@/components/wallet/useFieldErrorTexts'

import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation'
import { useCloseScreen } from '@/hooks/useCloseScreen'
import { useAppSelector } from '@/hooks/useStore'
import { useToast } from '@/hooks/useToast'

import { selectVisibleCoins } from '@/store/wallets/wallets.selector'

import AmountField from './AmountField'
import BlockerNotice from './BlockerNotice'
import FeeSummary from './FeeSummary'
import HiddenCoinNotice from './HiddenCoinNotice'
import PartnerCard from './PartnerCard'
import RecipientField from './RecipientField'
import ReviewSheet from './ReviewSheet'
import TransferScreen from './TransferScreen'
import { useQuotedTransfer } from './useQuotedTransfer'
import { useSendForm } from './useSendForm'

const SendTransfer: FC = () => {
	const { t } = useTranslation(['send', 'common', 'wallets'])
	const { showToast } = useToast()
	const navigation = useAppNavigation()
	const closeScreen = useCloseScreen()
	const partnerAddress = useRouteParams<'SendTransfer'>()?.partnerAddress
	const form = useSendForm()
	const transfer = useQuotedTransfer(form.draft)
	const { coin, recipient, amount } = form.values
	const { commentField } = form
	const { comment } = form.draft
	const { quote } = transfer
	const isCoinVisible = useAppSelector(selectVisibleCoins).includes(coin)
	const commentErrorTexts = useFieldErrorTexts({
		text: comment,
		coin,
		error: quote?.fieldErrors.comment
	})
	// An ADM comment is sent when the recipient has a public key, which only a complete quote knows.
	const isCommentUndeliverable =
		commentField === 'comment' &&
		comment !== '' &&
		!!quote?.id &&
		!quote.isCommentSent
	const needsOwnRecord =
		quote?.blocker === 'own_address_unpublished' ||
		quote?.blocker === 'own_address_confirming'

	function showPendingTransfer(sentCoin: Coin): void {
		// A link can open another screen while the transfer is being sent.
		const isCovered = !navigation.isFocused()
		if (!partnerAddress || isCovered)
			showToast({ message: t('review.sent') })
		if (partnerAddress || isCovered) closeScreen()
		// Popping further would discard a form below this one.
		else if (navigation.getState().routes.at(-2)?.name === 'WalletDetail')
			navigation.popTo('WalletDetail', { coin: sentCoin })
		else navigation.replace('WalletDetail', { coin: sentCoin })
	}

	return (
		<TransferScreen
			title={t('title')}
			coin={coin}
			summary={<FeeSummary coin={coin} quote={quote} />}
			action={
				<Button
					label={t('confirm')}
					isDisabled={
						!quote?.id || !isCoinVisible || !transfer.isReachable
					}
					isLoading={transfer.reviewStatus === 'preparing'}
					onPress={transfer.openReview}
				/>
			}
		>
			<CoinField
				label={t('wallets:picker.coin')}
				coin={coin}
				availableAmount={quote?.availableAmount}
				onChange={form.setCoin}
			/>
			{!isCoinVisible && <HiddenCoinNotice coin={coin} />}
			{partnerAddress ? (
				<PartnerCard
					address={partnerAddress}
					coin={coin}
					quote={quote}
				/>
			) : (
				<RecipientField
					coin={coin}
					text={recipient}
					quote={quote}
					onChangeText={form.setRecipient}
				/>
			)}
			{needsOwnRecord && <AddressRecordNotice coins={[coin]} />}
			<BlockerNotice transfer={transfer} />
			<AmountField
				coin={coin}
				text={amount}
				quote={quote}
				onChangeText={form.setAmount}
			/>
			{quote?.warnings.map(warning => (
				<WarningNotice key={warning} warning={warning} />
			))}
			<TextField
				label={t(`${commentField}.label`)}
				labelNote={t('common:optional')}
				placeholder={t('comment.placeholder')}
				hint={
					isCommentUndeliverable
						? undefined
						: t(`${commentField}.hint`)
				}
				{...commentErrorTexts}
				returnKeyType='done'
				value={comment}
				onChangeText={form.setComment}
			/>
			<ReviewSheet
				transfer={transfer}
				title={t('review.title')}
				commentLabel={t(`${commentField}.label`)}
				onSent={showPendingTransfer}
			/>
			<DiscardPrompt
				hasTypedText={form.hasTypedText}
				subject='transfer'
			/>
		</TransferScreen>
	)
}

export default SendTransfer
