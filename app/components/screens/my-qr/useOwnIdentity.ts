import { formatPaymentUri } from '@sealpost/core'

import { useAppSelector } from '@/hooks/useStore'

import {
	selectOwnAddress,
	selectOwnPublicKey
} from '@/store/account/account.selector'

interface OwnIdentity {
	address: string
	publicKey: string
	/** Carries the key, so that a partner can write before the chain knows it. */
	uri: string
}

/** The values are empty only in the last render before a log-out unmounts the screen. */
export function useOwnIdentity(): OwnIdentity {
	const address = useAppSelector(selectOwnAddress) ?? ''
	const publicKey = useAppSelector(selectOwnPublicKey) ?? ''
	return {
		address,
		publicKey,
		uri: formatPaymentUri({ coin: 'ADM', address, publicKey })
	}
}
