import { COINS, type Network } from '../coins/coin.constant'
import { ETHEREUM_CHAIN_ID } from '../coins/ethereum/sign-ethereum-transaction'
import { formatAmount } from '../coins/format-amount'

import type { PaymentUri } from './payment-uri.type'

const URI_SCHEMES: Record<Network, string> = {
	ADM: 'adm',
	BTC: 'bitcoin',
	ETH: 'ethereum',
	DOGE: 'dogecoin',
	DASH: 'dash'
}

function formatQuery(parameters: Record<string, string | undefined>): string {
	const pairs = Object.entries(parameters).flatMap(([key, value]) =>
		value ? [`${key}=${encodeURIComponent(value)}`] : []
	)
	return pairs.length > 0 ? `?${pairs.join('&')}` : ''
}

// Without the chain id, a wallet pays on whichever network it has selected.
function formatEthereumTarget({ coin, address, amount }: PaymentUri): string {
	const { contract } = COINS[coin]
	const baseUnits = amount?.toString()
	return contract === undefined
		? `${address}@${ETHEREUM_CHAIN_ID}${formatQuery({ value: baseUnits })}`
		: `${contract}@${ETHEREUM_CHAIN_ID}/transfer${formatQuery({ address, uint256: baseUnits })}`
}

function formatBip21Target(payment: PaymentUri): string {
	const { coin, address, amount, label, message, publicKey } = payment
	const wholeCoins =
		amount === undefined ? undefined : formatAmount({ amount, coin })
	return (
		address + formatQuery({ amount: wholeCoins, label, message, publicKey })
	)
}

/** The inverse of `parsePaymentUri`. EIP-681 has no `label` or `message`. */
export function formatPaymentUri(payment: PaymentUri): string {
	const { network } = COINS[payment.coin]
	const target =
		network === 'ETH'
			? formatEthereumTarget(payment)
			: formatBip21Target(payment)
	return `${URI_SCHEMES[network]}:${target}`
}
