import { type Coin, formatPaymentUri } from '@sealpost/core'

import { useAppSelector } from '@/hooks/useStore'

import { selectOwnPublicKey } from '@/store/account/account.selector'
import { selectWalletAddress } from '@/store/wallets/wallets.selector'

interface PaymentRequest {
	address: string
	/** A payment URI, or the bare address when that says everything. */
	qrText: string
}

/** `amount` is in base units. The result is `null` until the addresses have loaded. */
export function usePaymentRequest(
	coin: Coin,
	amount?: bigint
): PaymentRequest | null {
	const address = useAppSelector(state => selectWalletAddress(state, coin))
	const ownPublicKey = useAppSelector(selectOwnPublicKey) ?? undefined
	if (address === null) return null

	// Every wallet and exchange reads a bare address; not all of them read URIs.
	if (coin !== 'ADM' && amount === undefined)
		return { address, qrText: address }
	// The key lets the scanner write to an account that has not sent anything yet.
	const publicKey = coin === 'ADM' ? ownPublicKey : undefined
	return {
		address,
		qrText: formatPaymentUri({ coin, address, amount, publicKey })
	}
}
