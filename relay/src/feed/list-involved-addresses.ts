import {
	COINS,
	type ChainTransaction,
	type Coin,
	type Network,
	SUPPORTED_COINS,
	isAdmTransaction
} from '@sealpost/core'

type InvolvedAddresses = Map<Coin, (string | null)[]>

const TOKENS_BY_CONTRACT = new Map(
	SUPPORTED_COINS.map(coin => [COINS[coin].contract?.toLowerCase(), coin])
)

/** The senders and recipients of `transaction` for each coin that it moves. */
export function listInvolvedAddresses(
	network: Network,
	transaction: ChainTransaction
): InvolvedAddresses {
	if (isAdmTransaction(transaction)) {
		return new Map([
			[network, [transaction.senderId, transaction.recipientId]]
		])
	}
	if (transaction.family === 'utxo') {
		const addresses = [...transaction.inputs, ...transaction.outputs].map(
			({ address }) => address
		)
		return new Map([[network, addresses]])
	}
	const addressesByCoin: InvolvedAddresses = new Map([
		[network, [transaction.from, transaction.to]]
	])
	for (const { contract, from, to } of transaction.tokenTransfers) {
		const token = TOKENS_BY_CONTRACT.get(contract.toLowerCase())
		if (token)
			addressesByCoin.set(token, [
				...(addressesByCoin.get(token) ?? []),
				from,
				to
			])
	}
	return addressesByCoin
}
