import type { NavigatorScreenParams } from '@react-navigation/native'
import type { Network } from '@sealpost/core'

import type { OnboardingParamList, SettingsParamList } from './account.routes'
import type { ChatParamList } from './chat.routes'
import type { WalletParamList } from './wallet.routes'

export type TabParamList = {
	Chats: undefined
	Wallets: undefined
	Settings: undefined
}

/** The routes of an unlocked account. Parameters outlive a lock, so they hold no secret. */
export type MainParamList = {
	Tabs: NavigatorScreenParams<TabParamList> | undefined
	Nodes: { network: Network } | undefined
} & ChatParamList &
	WalletParamList &
	SettingsParamList

export type AppParamList = MainParamList & OnboardingParamList
