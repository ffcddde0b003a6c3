import { calculateMessageFee, serializeMessagePayload } from '@sealpost/core'

import type { Draft } from '@/types/message.type'

import type { RootState } from '../root.reducer'

import { EMPTY_DRAFT, type OpenChat } from './messages.slice'

/** `undefined` until `openChat` has loaded the first page. */
export function selectOpenChat(
	state: RootState,
	partnerAddress: string
): OpenChat | undefined {
	return state.messages.openChats[partnerAddress]
}

export function selectDraft(state: RootState, partnerAddress: string): Draft {
	return state.messages.drafts[partnerAddress] ?? EMPTY_DRAFT
}

/** The ADM fee of sending the draft, in base units. */
export function selectDraftFee(
	state: RootState,
	partnerAddress: string
): bigint {
	const { replyTo, text } = selectDraft(state, partnerAddress)
	const replyToId = replyTo?.transactionId ?? undefined
	return calculateMessageFee(
		serializeMessagePayload({ kind: 'text', text: text.trim(), replyToId })
			.plaintext
	)
}
