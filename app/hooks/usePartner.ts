import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import type { BotKind } from '@/types/chat.type'

import { shortenAddress } from '@/utils/format-address'

import { selectContact } from '@/store/contacts/contacts.selector'

import { useDependencies } from './useDependencies'
import { useAppSelector } from './useStore'

interface Partner {
	/** The nickname, a known bot's name, or the shortened address. */
	name: string
	nickname: string | null
	publicKey: string | null
	botKind: BotKind | null
	isAssistant: boolean
	isKnownBot: boolean
	isVerified: boolean
}

/** The translated names of the bots that the app ships, by address. */
export function useKnownBotNames(): Readonly<Record<string, string>> {
	const { t } = useTranslation('chats')
	const { assistantAddress, exchangerAddress } =
		useDependencies().configuration
	return useMemo(
		() => ({
			[assistantAddress]: t('assistant'),
			[exchangerAddress]: t('exchanger')
		}),
		[assistantAddress, exchangerAddress, t]
	)
}

export function usePartner(address: string): Partner {
	const { assistantAddress } = useDependencies().configuration
	const contact = useAppSelector(state => selectContact(state, address))
	const knownBotName = useKnownBotNames()[address]
	const isAssistant = address === assistantAddress

	return {
		name: contact?.nickname ?? knownBotName ?? shortenAddress(address),
		nickname: contact?.nickname ?? null,
		publicKey: contact?.publicKey ?? null,
		// The assistant's row is shown before the contacts have loaded.
		botKind: isAssistant ? 'ai' : (contact?.botKind ?? null),
		isAssistant,
		isKnownBot: knownBotName !== undefined,
		isVerified: contact?.isVerified ?? false
	}
}
