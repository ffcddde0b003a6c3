import type { Coin } from '@sealpost/core'
import type { ComponentType } from 'react'

import EditWallets from '@/components/screens/edit-wallets/EditWallets'
import Receive from '@/components/screens/receive/Receive'
import SendTransfer from '@/components/screens/send-transfer/SendTransfer'
import Swap from '@/components/screens/swap/Swap'
import WalletAddresses from '@/components/screens/wallet-addresses/WalletAddresses'
import WalletDetail from '@/components/screens/wallet-detail/WalletDetail'
import Wallets from '@/components/screens/wallets/Wallets'

import type { RouteTable } from './route.type'

export type WalletParamList = {
	/** `partnerAddress` makes it an in-chat transfer; `uri` is a payment URI that prefills the form. */
	SendTransfer:
		{ coin?: Coin; partnerAddress?: string; uri?: string } | undefined
	Swap: { exchangerAddress: string }
	WalletDetail: { coin: Coin }
	Receive: { coin?: Coin } | undefined
	EditWallets: undefined
	WalletAddresses: undefined
}

export const WalletsTab: ComponentType = Wallets

export const WALLET_ROUTES: RouteTable<WalletParamList> = {
	SendTransfer,
	Swap,
	WalletDetail,
	Receive,
	EditWallets,
	WalletAddresses
}
