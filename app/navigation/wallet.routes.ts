import type { Coin } from '@sealpost/core'
import type { ComponentType } from 'react'

import type { RouteTable } from './route.type'

export type WalletParamList = {
	/** `partnerAddress` makes it an in-chat transfer; `uri` is a payment URI that prefills the form. */
	SendTransfer:
		{ coin?: Coin; partnerAddress?: string; uri?: string } | undefined
	Swap: { exchangerAddress: string }
	WalletDetail: { coin: Coin }
	Receive: { coin?: Coin } | undefined
	WalletAddresses: undefined
}

export const WalletsTab: ComponentType = () => null

export const WALLET_ROUTES: Partial<RouteTable<WalletParamList>> = {}
