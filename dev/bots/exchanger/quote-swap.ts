import {
	COINS,
	type Coin,
	type Network,
	convertToFiat,
	parseDecimalAmount
} from '@sealpost/core'

import { USD_PRICES } from '../../chains/rate-table'

import type { Exchanger, SwapRequest } from './exchanger.type'
import { formatNumber } from './format-reply'

const DAY_MS = 86_400_000
const PRICE_SCALE = 1_000_000
const BASIS_POINTS = 10_000
const PAYOUT_DECIMALS = 8
/** What the exchanger deducts for sending, in whole coins of the network. */
const NETWORK_FEES: Record<Network, string> = {
	ADM: '0.5',
	BTC: '0.000006',
	ETH: '0.0001',
	DOGE: '0.01',
	DASH: '0.0001'
}

export type Quote =
	{ isAccepted: true; payout: bigint } | { isAccepted: false; reason: string }

const getScaledPrice = (coin: Coin): bigint =>
	BigInt(Math.round(Number(USD_PRICES[coin]) * PRICE_SCALE))
const getUnitCount = (coin: Coin): bigint => 10n ** BigInt(COINS[coin].decimals)

/** At the market rate, rounded down to 8 decimals. */
export function convertAmount(
	amount: bigint,
	coin: Coin,
	targetCoin: Coin
): bigint {
	const exactAmount =
		(amount * getScaledPrice(coin) * getUnitCount(targetCoin)) /
		(getScaledPrice(targetCoin) * getUnitCount(coin))
	const step =
		10n ** BigInt(Math.max(0, COINS[targetCoin].decimals - PAYOUT_DECIMALS))
	return exactAmount - (exactAmount % step)
}

export function getFiatValue(
	amount: bigint,
	coin: Coin,
	fiatPerUsd = '1'
): number {
	return Number(
		convertToFiat({
			amount,
			coin,
			rate: { usdPrice: USD_PRICES[coin], fiatPerUsd }
		})
	)
}

export function getNetworkFee(coin: Coin): bigint {
	const { network } = COINS[coin]
	return convertAmount(
		parseDecimalAmount({ text: NETWORK_FEES[network], coin: network }),
		network,
		coin
	)
}

function isOverDailyLimit(
	{ chains, settings, swaps }: Exchanger,
	{ user, coin, amount }: SwapRequest
): boolean {
	const volumeUsd = swaps
		.filter(
			({ userAddress, timeMs }) =>
				userAddress === user.address &&
				chains.getTimeMs() - timeMs < DAY_MS
		)
		.reduce(
			(total, { valueUsd }) => total + valueUsd,
			getFiatValue(amount, coin)
		)
	return settings.dailyLimitUsd > 0 && volumeUsd >= settings.dailyLimitUsd
}

export function quoteSwap(exchanger: Exchanger, request: SwapRequest): Quote {
	const { account, settings } = exchanger
	const { coin, amount, targetCoin } = request
	const refuseSwap = (reason: string): Quote => ({
		isAccepted: false,
		reason
	})

	if (!settings.acceptedCoins.includes(coin))
		return refuseSwap(`I do not accept **${coin}**.`)
	if (!settings.payoutCoins.includes(targetCoin) || targetCoin === coin)
		return refuseSwap(`I do not swap **${coin}** to **${targetCoin}**.`)
	if (isOverDailyLimit(exchanger, request))
		return refuseSwap(
			`That exceeds your daily limit of **${formatNumber(String(settings.dailyLimitUsd))} USD**.`
		)

	const keptBasisPoints = BigInt(
		BASIS_POINTS - Math.round(settings.feePercent * 100)
	)
	const networkFee = getNetworkFee(targetCoin)
	const payout =
		convertAmount(
			(amount * keptBasisPoints) / BigInt(BASIS_POINTS),
			coin,
			targetCoin
		) - networkFee
	if (payout < COINS[targetCoin].minimumAmount)
		return refuseSwap('That amount does not cover the network fee.')
	if (payout + networkFee > account.getBalance(targetCoin))
		return refuseSwap(`My **${targetCoin}** reserve is too small for that.`)
	return { isAccepted: true, payout }
}
