import enChat from './en/chat.json'
import enChats from './en/chats.json'
import enCommon from './en/common.json'
import enNodes from './en/nodes.json'
import enNotifications from './en/notifications.json'
import enOnboarding from './en/onboarding.json'
import enSend from './en/send.json'
import enSettings from './en/settings.json'
import enSwap from './en/swap.json'
import enWallets from './en/wallets.json'
import ruChat from './ru/chat.json'
import ruChats from './ru/chats.json'
import ruCommon from './ru/common.json'
import ruNodes from './ru/nodes.json'
import ruNotifications from './ru/notifications.json'
import ruOnboarding from './ru/onboarding.json'
import ruSend from './ru/send.json'
import ruSettings from './ru/settings.json'
import ruSwap from './ru/swap.json'
import ruWallets from './ru/wallets.json'

export const RESOURCES = {
	en: {
		common: enCommon,
		onboarding: enOnboarding,
		settings: enSettings,
		chats: enChats,
		chat: enChat,
		swap: enSwap,
		wallets: enWallets,
		send: enSend,
		nodes: enNodes,
		notifications: enNotifications
	},
	ru: {
		common: ruCommon,
		onboarding: ruOnboarding,
		settings: ruSettings,
		chats: ruChats,
		chat: ruChat,
		swap: ruSwap,
		wallets: ruWallets,
		send: ruSend,
		nodes: ruNodes,
		notifications: ruNotifications
	}
}

export type Language = keyof typeof RESOURCES

declare module 'i18next' {
	interface CustomTypeOptions {
		defaultNS: 'common'
		resources: (typeof RESOURCES)['en']
	}
}
