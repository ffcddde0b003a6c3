import type { Coin } from '@sealpost/core'
import { useMemo } from 'react'
import { useForm } from 'react-hook-form'

import { useDefaultCoin } from '@/components/wallet/useDefaultCoin'

import { useFormDraft } from '@/hooks/useFormDraft'
import { useFormatters } from '@/hooks/useFormatters'

import type { TransferDraft } from '@/types/transfer.type'

type SwapFormValues = {
	depositCoin: Coin
	payoutCoin: Coin
	amount: string
	/** The message that asked for the latest quote; empty before the first. */
	requestMessageId: string
}

interface SwapForm {
	values: SwapFormValues
	deposit: TransferDraft
	setDepositCoin(coin: Coin): void
	setPayoutCoin(coin: Coin): void
	setAmount(text: string): void
	setRequestMessageId(messageId: string): void
}

export function useSwapForm(exchangerAddress: string): SwapForm {
	const { locale } = useFormatters()
	const defaultCoin = useDefaultCoin()
	const form = useForm<SwapFormValues>({
		defaultValues: {
			depositCoin: defaultCoin,
			payoutCoin: defaultCoin === 'ADM' ? 'USDT' : 'ADM',
			amount: '',
			requestMessageId: ''
		}
	})
	useFormDraft(form)
	const values = form.watch()
	const { depositCoin, payoutCoin, amount } = values

	// The exchanger starts a swap only for an in-chat transfer whose whole comment is the target ticker.
	const deposit = useMemo(
		(): TransferDraft => ({
			coin: depositCoin,
			recipient: { kind: 'partner', address: exchangerAddress },
			amountText: amount,
			locale,
			comment: payoutCoin
		}),
		[amount, depositCoin, exchangerAddress, locale, payoutCoin]
	)

	return {
		values,
		deposit,
		setDepositCoin(coin) {
			if (coin === payoutCoin) form.setValue('payoutCoin', depositCoin)
			form.setValue('depositCoin', coin)
		},
		setPayoutCoin: coin => form.setValue('payoutCoin', coin),
		setAmount: text => form.setValue('amount', text),
		setRequestMessageId: messageId =>
			form.setValue('requestMessageId', messageId)
	}
}
