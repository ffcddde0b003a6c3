import { COINS, type Coin, type PaymentUri } from '@sealpost/core'
import { useEffect, useMemo, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useDefaultCoin } from '@/components/wallet/useDefaultCoin'

import { useRouteParams } from '@/hooks/useAppNavigation'
import { useFormDraft } from '@/hooks/useFormDraft'
import { useFormatters } from '@/hooks/useFormatters'
import { useToast } from '@/hooks/useToast'

import type { TransferDraft } from '@/types/transfer.type'

import { readRecipientInput } from './read-recipient-input'

type SendFormValues = {
	coin: Coin
	recipient: string
	amount: string
	/** For the recipient. */
	comment: string
	/** Stays on the phone. A separate value, so that a change of coin cannot send it. */
	note: string
}

const TEXT_FIELDS = ['recipient', 'amount', 'comment', 'note'] as const

interface SendForm {
	values: SendFormValues
	draft: TransferDraft
	/** The value that the comment field edits and that `draft.comment` holds. */
	commentField: 'comment' | 'note'
	/** Whether a field holds text other than what a link filled in. */
	hasTypedText: boolean
	setCoin(coin: Coin): void
	/** A payment URI also sets the coin, the amount and the comment. */
	setRecipient(text: string): void
	setAmount(text: string): void
	setComment(text: string): void
}

export function useSendForm(): SendForm {
	const { t } = useTranslation('send')
	const { locale, formatInputAmount } = useFormatters()
	const { showToast } = useToast()
	const defaultCoin = useDefaultCoin()
	const {
		coin: initialCoin = defaultCoin,
		partnerAddress,
		uri = ''
	} = useRouteParams<'SendTransfer'>() ?? {}
	const [link] = useState(() => readRecipientInput(uri, initialCoin))
	const linkedPayment = link.kind === 'payment' ? link.payment : undefined

	/** Outside a chat, only ADM can carry text. */
	const getCommentField = (coin: Coin): SendForm['commentField'] =>
		partnerAddress || coin === 'ADM' ? 'comment' : 'note'

	function applyPayment(
		values: SendFormValues,
		{ coin, address, amount, message }: PaymentUri
	): SendFormValues {
		// An amount that was typed for another coin would be another sum of money.
		const typedAmount = coin === values.coin ? values.amount : ''
		return {
			...values,
			coin,
			recipient: address,
			amount: amount ? formatInputAmount(amount, coin) : typedAmount,
			...(message && { [getCommentField(coin)]: message })
		}
	}

	const blankValues = {
		coin: initialCoin,
		recipient: uri,
		amount: '',
		comment: '',
		note: ''
	}
	const defaultValues = linkedPayment
		? applyPayment(blankValues, linkedPayment)
		: blankValues
	const form = useForm<SendFormValues>({ defaultValues })
	useFormDraft(form)
	const values = form.watch()
	const { coin, recipient, amount } = values
	const commentField = getCommentField(coin)
	const comment = values[commentField]
	const publicKey = linkedPayment?.publicKey

	const draft = useMemo(
		(): TransferDraft => ({
			coin,
			recipient: partnerAddress
				? { kind: 'partner', address: partnerAddress, publicKey }
				: { kind: 'address', text: recipient },
			amountText: amount,
			locale,
			comment
		}),
		[amount, coin, comment, locale, partnerAddress, publicKey, recipient]
	)

	// An effect, since the scanner's modal closes with this change and would take its toast along.
	const [coinChange, setCoinChange] = useState<{ name: string }>()
	useEffect(() => {
		if (coinChange)
			showToast({
				status: 'info',
				message: t('coinChanged', { name: coinChange.name })
			})
	}, [coinChange, showToast, t])

	function setRecipient(text: string): void {
		const input = readRecipientInput(text, coin)
		if (input.kind !== 'payment') return form.setValue('recipient', text)
		const nextValues = applyPayment(values, input.payment)
		form.setValue('coin', nextValues.coin)
		for (const field of TEXT_FIELDS) form.setValue(field, nextValues[field])
		if (nextValues.coin !== coin)
			setCoinChange({ name: COINS[nextValues.coin].name })
	}

	return {
		values,
		draft,
		commentField,
		hasTypedText: TEXT_FIELDS.some(
			field =>
				values[field] !== '' && values[field] !== defaultValues[field]
		),
		setCoin: nextCoin => form.setValue('coin', nextCoin),
		setRecipient,
		setAmount: text => form.setValue('amount', text),
		setComment: text => form.setValue(commentField, text)
	}
}
