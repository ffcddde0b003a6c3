import { countCodePoints } from '@sealpost/core'

import type { ScriptedAccount } from '../accounts/scripted-account'
import type { StandInChains } from '../chains/create-stand-in-chains'

import { followMessages } from './follow-messages'

const INTRODUCTION =
	'I am a **stand-in** for the AI assistant, with scripted replies and no language model.'

function composeReply(chains: StandInChains, text: string): string {
	switch (text.trim().toLowerCase()) {
		case '/help':
			return `${INTRODUCTION}\n\n**/help** shows this list\n**/height** shows the current block`
		case '/height':
			return `The stand-in chain is at block **${chains.ADM.ledger.getHeight()}**.`
		default:
			return `${INTRODUCTION} I decrypted your message (characters: ${countCodePoints(text)}). Send **/help** for my commands.`
	}
}

export function startAssistantBot(
	chains: StandInChains,
	account: ScriptedAccount
): void {
	followMessages(chains, account, messages => {
		for (const { sender, payload } of messages) {
			if (payload.kind === 'text')
				account.sendText(sender, composeReply(chains, payload.text))
		}
	})
}
