import type { ClaimOrder } from '@/services/messaging/adm-ledger.type'
import { getCoinNetwork } from '@/services/wallets/get-coin-network'

import { TransferError } from '../transfer.error'

import { getAvailableAdm } from './price-adm-transfer'
import type { SendContext } from './send-context'

/** The hash is unknown before signing; the fee depends only on its length. */
export function calculateClaimFee(
	{ messaging }: SendContext,
	claim: Omit<ClaimOrder['claim'], 'hash'>
): bigint {
	return messaging.calculateClaimFee({
		...claim,
		hash:
			(getCoinNetwork(claim.coin) === 'ETH' ? '0x' : '') + '0'.repeat(64)
	})
}

export async function assertClaimAffordable(
	context: SendContext,
	claimFee: bigint
): Promise<void> {
	const availableAdm = await getAvailableAdm(context)
	if (availableAdm < claimFee)
		throw new TransferError(
			'insufficient_message_fee',
			`claimFee ${claimFee} exceeds the available ADM ${availableAdm}`
		)
}
