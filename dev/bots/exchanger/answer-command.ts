import {
	type Coin,
	InputError,
	formatAmount,
	parseDecimalAmount
} from '@sealpost/core'

import type { Partner } from '../../accounts/scripted-account'
import { FIAT_PER_USD } from '../../chains/rate-table'

import type { Exchanger } from './exchanger.type'
import { formatCoins, formatNumber } from './format-reply'
import { parseTicker } from './parse-ticker'
import { convertAmount, getFiatValue, quoteSwap } from './quote-swap'

const INTRODUCTION =
	'👋 I am a **stand-in** exchanger: my coins and rates are not real.'
const COMMAND_LIST = [
	'**/rates** lists market rates, as in */rates ADM*',
	'**/calc** converts without fees, as in */calc 2 ETH in USD*',
	'**/test** estimates a swap, as in */test 0.1 ETH to ADM*',
	'**/balances** lists my reserves',
	'**/cancel** returns a transfer that names no coin',
	'**/version** shows my version'
]

function describeService({ settings }: Exchanger): string {
	const limit =
		settings.dailyLimitUsd > 0
			? `Your daily limit is **${formatNumber(String(settings.dailyLimitUsd))} USD**.`
			: 'There is no daily limit.'
	return [
		INTRODUCTION,
		`I accept **${settings.acceptedCoins.join(', ')}** and pay out **${settings.payoutCoins.join(', ')}**. My fee is **${settings.feePercent}%** plus the network fee. ${limit}`,
		'To swap, send me a transfer in this chat with the ticker that you want as its comment.',
		COMMAND_LIST.join('\n')
	].join('\n\n')
}

function listRates(ticker = ''): string {
	const coin = parseTicker(ticker)
	if (!coin) return 'Name a coin that I know, as in */rates ADM*.'
	const oneCoin = parseDecimalAmount({ text: '1', coin })
	const lines = Object.entries(FIAT_PER_USD).map(
		([fiat, fiatPerUsd]) =>
			`${coin}/${fiat}: **${formatNumber(String(getFiatValue(oneCoin, coin, fiatPerUsd)))}**`
	)
	return ['📈 Market rates:', ...lines].join('\n')
}

function listBalances({ account, settings }: Exchanger): string {
	const lines = settings.payoutCoins.map(
		coin =>
			`${formatNumber(formatAmount({ amount: account.getBalance(coin), coin }), true)} _${coin}_`
	)
	return ['My reserves:', ...lines].join('\n')
}

/** `<amount> <coin> <any word> <target>` */
function parseConversion(
	commandArguments: string[]
): { amount: bigint; coin: Coin; target: string } | null {
	const [text = '', ticker = '', , target = ''] = commandArguments
	const coin = parseTicker(ticker)
	if (commandArguments.length !== 4 || !coin) return null
	try {
		return {
			amount: parseDecimalAmount({ text, coin }),
			coin,
			target: target.toUpperCase()
		}
	} catch (error) {
		if (error instanceof InputError) return null
		throw error
	}
}

function calculateValue(commandArguments: string[]): string {
	const usage = 'Write it like this: */calc 2 ETH in USD*.'
	const conversion = parseConversion(commandArguments)
	if (!conversion) return usage
	const { amount, coin, target } = conversion
	const describeValue = (value: string): string =>
		`${formatCoins(amount, coin)} is worth **${value}** at the market rate.`
	const targetCoin = parseTicker(target)
	if (targetCoin)
		return describeValue(
			formatCoins(convertAmount(amount, coin, targetCoin), targetCoin)
		)
	const fiatPerUsd = FIAT_PER_USD[target]
	return fiatPerUsd
		? describeValue(
				`${formatNumber(getFiatValue(amount, coin, fiatPerUsd).toFixed(2))} ${target}`
			)
		: usage
}

function estimateSwap(
	exchanger: Exchanger,
	user: Partner,
	commandArguments: string[]
): string {
	const conversion = parseConversion(commandArguments)
	const targetCoin = conversion && parseTicker(conversion.target)
	if (!conversion || !targetCoin)
		return 'Write it like this: */test 0.1 ETH to ADM*.'
	const { amount, coin } = conversion
	const quote = quoteSwap(exchanger, { user, coin, amount, targetCoin })
	if (!quote.isAccepted) return quote.reason
	return `For ${formatCoins(amount, coin)} you would get about **${formatCoins(quote.payout, targetCoin)}** after fees.`
}

export function answerCommand(
	exchanger: Exchanger,
	user: Partner,
	text: string
): string {
	const [name = '', ...commandArguments] = text.trim().split(/\s+/)
	switch (name.toLowerCase()) {
		case '/help':
		case 'help':
			return describeService(exchanger)
		case '/rates':
			return listRates(commandArguments[0])
		case '/calc':
			return calculateValue(commandArguments)
		case '/test':
			return estimateSwap(exchanger, user, commandArguments)
		case '/balances':
		case '/balance':
			return listBalances(exchanger)
		case '/cancel':
		case 'cancel':
			return 'None of your transfers is waiting for a coin, so there is nothing to cancel.'
		case '/version':
			return 'I am the Sealpost **stand-in** exchanger.'
		default:
			return `${name.startsWith('/') ? 'I do not know that command.' : INTRODUCTION} Send **/help** to see what I can do.`
	}
}
