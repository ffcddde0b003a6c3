import {
	COINS,
	type Coin,
	SUPPORTED_COINS,
	type TransferClaimPayload,
	normalizeAddress
} from '@sealpost/core'

import {
	type Partner,
	type ReceivedMessage,
	type ScriptedAccount,
	findAddressRecord
} from '../../accounts/scripted-account'
import type { StandInChains } from '../../chains/create-stand-in-chains'
import { followMessages } from '../follow-messages'

import { answerCommand } from './answer-command'
import type { Deposit, Exchanger, ExchangerSettings } from './exchanger.type'
import { formatCoins } from './format-reply'
import { parseTicker } from './parse-ticker'
import { getFiatValue, getNetworkFee, quoteSwap } from './quote-swap'
import { verifyDeposit } from './verify-deposit'

const DEFAULT_SETTINGS: ExchangerSettings = {
	feePercent: 5,
	dailyLimitUsd: 1000,
	acceptedCoins: SUPPORTED_COINS,
	payoutCoins: SUPPORTED_COINS
}

/** Returns the live settings, which the caller may change. */
export function startExchangerBot(
	chains: StandInChains,
	account: ScriptedAccount
): ExchangerSettings {
	const settings = { ...DEFAULT_SETTINGS }
	const exchanger: Exchanger = { chains, account, settings, swaps: [] }
	const deposits = new Set<Deposit>()
	const claimedHashes = new Set<string>()
	// The claim of a payment follows the payment's confirmation.
	const unsentClaims = new Map<TransferClaimPayload, Partner>()

	function findPayoutAddress(user: Partner, coin: Coin): string | null {
		const { network } = COINS[coin]
		if (network === 'ADM') return user.address
		return normalizeAddress(
			network,
			findAddressRecord(chains, user.address, network) ?? ''
		)
	}

	function payUser(
		user: Partner,
		payment: {
			coin: Coin
			recipient: string
			amount: bigint
			comment: string
		}
	): void {
		const { coin, amount, comment } = payment
		if (coin === 'ADM') account.sendChatTransfer(user, payment)
		else
			unsentClaims.set(
				{
					kind: 'transfer_claim',
					coin,
					amount: String(amount),
					hash: account.sendCoins(payment),
					comment
				},
				user
			)
	}

	function refundDeposit(
		{ user, coin, amount }: Deposit,
		reason: string
	): void {
		const refund = amount - getNetworkFee(coin)
		const recipient = findPayoutAddress(user, coin)
		if (!recipient || refund < COINS[coin].minimumAmount) {
			account.sendText(
				user,
				`${reason} The transfer is too small to send back.`
			)
			return
		}
		account.sendText(
			user,
			`${reason} I am sending your transfer back, minus the network fee.`
		)
		payUser(user, {
			coin,
			recipient,
			amount: refund,
			comment: 'Here is your refund.'
		})
	}

	function swapDeposit(deposit: Deposit, targetCoin: Coin): void {
		const { user, coin, amount } = deposit
		const quote = quoteSwap(exchanger, { user, coin, amount, targetCoin })
		if (!quote.isAccepted) return refundDeposit(deposit, quote.reason)
		const recipient = findPayoutAddress(user, targetCoin)
		if (!recipient)
			return refundDeposit(
				deposit,
				`You have not published an address for **${targetCoin}**.`
			)
		exchanger.swaps.push({
			userAddress: user.address,
			valueUsd: getFiatValue(amount, coin),
			timeMs: chains.getTimeMs()
		})
		account.sendText(
			user,
			`✅ I am swapping ${formatCoins(amount, coin)} for **${formatCoins(quote.payout, targetCoin)}**.`
		)
		payUser(user, {
			coin: targetCoin,
			recipient,
			amount: quote.payout,
			comment: 'Here is your payout.'
		})
	}

	function settleDeposit(deposit: Deposit): void {
		if (deposit.target === null) return
		const verdict = verifyDeposit(exchanger, deposit)
		if (verdict.status === 'waiting') return
		deposits.delete(deposit)
		if (verdict.status === 'invalid')
			account.sendText(
				deposit.user,
				`I cannot accept your transfer: ${verdict.reason}.`
			)
		else if (deposit.target === 'refund')
			refundDeposit(deposit, 'The swap is cancelled.')
		else swapDeposit(deposit, deposit.target)
	}

	function chooseTarget(deposit: Deposit, text: string): void {
		const targetCoin = parseTicker(text)
		if (/^\/?cancel$/i.test(text.trim())) deposit.target = 'refund'
		else if (
			targetCoin &&
			targetCoin !== deposit.coin &&
			settings.payoutCoins.includes(targetCoin)
		)
			deposit.target = targetCoin
		else
			account.sendText(
				deposit.user,
				`Which coin do you want for ${formatCoins(deposit.amount, deposit.coin)}? Answer with a ticker, or send **/cancel**.`
			)
	}

	function findUntargetedDeposit(user: Partner): Deposit | undefined {
		return [...deposits].find(
			deposit =>
				deposit.user.address === user.address && deposit.target === null
		)
	}

	function receiveDeposit(
		transfer: Pick<Deposit, 'user' | 'coin' | 'amount' | 'hash'>,
		comment: string
	): void {
		if (claimedHashes.has(transfer.hash)) {
			account.sendText(
				transfer.user,
				'I have already seen that transaction.'
			)
			return
		}
		claimedHashes.add(transfer.hash)
		const previousDeposit = findUntargetedDeposit(transfer.user)
		if (previousDeposit) previousDeposit.target = 'refund'
		const deposit: Deposit = {
			...transfer,
			receivedAtMs: chains.getTimeMs(),
			target: null
		}
		deposits.add(deposit)
		chooseTarget(deposit, comment)
	}

	function receiveMessage({
		id,
		sender: user,
		amount,
		payload
	}: ReceivedMessage): void {
		if (payload.kind !== 'text' && payload.kind !== 'transfer_claim') return
		const isTransfer = payload.kind === 'transfer_claim' || amount > 0n
		const untargetedDeposit = findUntargetedDeposit(user)
		if (isTransfer && payload.replyToId !== undefined)
			account.sendText(
				user,
				'I cannot read a transfer that is sent as a reply.'
			)
		else if (payload.kind === 'transfer_claim')
			receiveDeposit(
				{
					user,
					coin: payload.coin,
					amount: BigInt(payload.amount),
					hash: payload.hash
				},
				payload.comment
			)
		else if (isTransfer && payload.text === 'deposit')
			account.sendText(user, 'Thank you for topping up my reserve.')
		else if (isTransfer)
			receiveDeposit(
				{ user, coin: 'ADM', amount, hash: id },
				payload.text
			)
		else if (untargetedDeposit)
			chooseTarget(untargetedDeposit, payload.text)
		else
			account.sendText(user, answerCommand(exchanger, user, payload.text))
	}

	function sendConfirmedClaims(): void {
		for (const [claim, user] of unsentClaims) {
			if (
				!chains
					.getChain(COINS[claim.coin].network)
					.ledger.findEntry(claim.hash)
			)
				continue
			unsentClaims.delete(claim)
			account.sendPayload(user, claim)
		}
	}

	followMessages(chains, account, messages => {
		messages.forEach(receiveMessage)
		deposits.forEach(settleDeposit)
		sendConfirmedClaims()
	})
	return settings
}
