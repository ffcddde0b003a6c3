import {
	type DecodedEthereumTransaction,
	type DecodedUtxoTransaction,
	type UtxoNetwork,
	decodeEthereumTransaction,
	decodeUtxoTransaction
} from '@sealpost/core'

import type { CoinNetwork } from '@/types/wallet.type'

import type { SessionContext } from '@/services/session/session-context.type'
import { createExpiringCache } from '@/services/wallets/expiring-cache'

import { TransferError } from './transfer.error'

const CACHE_LIFETIME_MS = 10 * 60_000

/**
 * Transactions whose bytes hash to the requested id, so the relay cannot have
 * altered them. Rejects with `RelayError`, `CoinError` or `TransferError`.
 */
export interface RawTransactions {
	getUtxoTransaction(
		network: UtxoNetwork,
		id: string
	): Promise<DecodedUtxoTransaction & { rawTx: string }>
	getEthereumTransaction(id: string): Promise<DecodedEthereumTransaction>
}

export function createRawTransactions({
	clock,
	relay
}: SessionContext): RawTransactions {
	const utxoCache = createExpiringCache<
		DecodedUtxoTransaction & { rawTx: string }
	>(clock, CACHE_LIFETIME_MS)

	async function readTransaction<Decoded extends { id: string }>(
		network: CoinNetwork,
		id: string,
		decode: (rawTx: string) => Decoded
	): Promise<Decoded> {
		const { rawTx } = await relay.sendQuery(network, 'raw_transaction', {
			id
		})
		const decoded = rawTx === null ? null : decode(rawTx)
		if (decoded?.id !== id)
			throw new TransferError(
				'invalid_relay_data',
				`the relay has no ${network} bytes that hash to the requested id`
			)
		return decoded
	}

	return {
		getUtxoTransaction: (network, id) =>
			utxoCache.getValue(`${network}:${id}`, () =>
				readTransaction(network, id, rawTx => ({
					...decodeUtxoTransaction({ network, rawTx }),
					rawTx
				}))
			),
		getEthereumTransaction: id =>
			readTransaction('ETH', id, decodeEthereumTransaction)
	}
}
