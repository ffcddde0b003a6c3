import type { Network } from '@sealpost/core'

import type { OwnAddressRecord } from '@/types/wallet.type'

import { TransferError } from '../transfer.error'

import type { SendContext } from './send-context'

export function assertNetworksReachable(
	{ relay }: SendContext,
	networks: readonly Network[]
): void {
	const network = networks.find(
		candidate => !relay.isNetworkReachable(candidate)
	)
	if (network)
		throw new TransferError(
			'network_unavailable',
			`no node of ${network} is reachable`
		)
}

/** The partner verifies the sender by this record, and an exchanger refunds only to it. */
export function assertOwnAddressPublished(
	record: OwnAddressRecord,
	ownAddress: string
): void {
	if (record.address !== ownAddress)
		throw new TransferError(
			'own_address_unpublished',
			'the newest own record is not the sending address'
		)
	if (record.isConfirming)
		throw new TransferError(
			'own_address_confirming',
			'the newest own record is less than 2 blocks deep'
		)
}
