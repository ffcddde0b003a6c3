import { COINS } from '@sealpost/core'

import { priceAdmTransfer } from './price-adm-transfer'
import { priceEthereumTransfer } from './price-ethereum-transfer'
import { priceUtxoTransfer } from './price-utxo-transfer'
import type { Pricing, PricingRequest } from './pricing.type'
import { recheckRejectedTransfers } from './recheck-rejected-transfers'
import type { SendContext } from './send-context'

/** Rejects with `RelayError`, `CoinError` or `TransferError`. */
export async function priceTransfer(
	context: SendContext,
	request: PricingRequest
): Promise<Pricing> {
	const { network } = COINS[request.coin]
	if (network === 'ADM') return priceAdmTransfer(context, request)
	await recheckRejectedTransfers(context, request)
	return network === 'ETH'
		? priceEthereumTransfer(context, request)
		: priceUtxoTransfer(context, network, request)
}
