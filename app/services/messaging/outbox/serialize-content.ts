import {
	ADM_MINIMUM_FEE,
	ADM_TRANSFER_FEE,
	type OutgoingMessagePayload,
	type SerializedMessagePayload,
	calculateMessageFee,
	serializeMessagePayload
} from '@sealpost/core'

import type { AdmTransferContent } from '@/types/message.type'

import type { StoredContent } from '../storage/stored-message.type'

export type OutgoingContent =
	| OutgoingMessagePayload
	| AdmTransferContent
	| Extract<StoredContent, { kind: 'record' }>

/** The plaintext of a message transaction (type 8). */
export function serializeContent(
	content: StoredContent
): SerializedMessagePayload {
	switch (content.kind) {
		case 'text':
		case 'reaction':
		case 'transfer_claim':
			return serializeMessagePayload(content)
		case 'adm_transfer':
			return serializeMessagePayload({
				kind: 'text',
				text: content.comment ?? ''
			})
		default:
			throw new Error(
				`content of kind "${content.kind}" is not an outgoing message`
			)
	}
}

export function calculateContentFee(content: OutgoingContent): bigint {
	if (content.kind === 'adm_transfer') return ADM_TRANSFER_FEE
	if (content.kind === 'record') return ADM_MINIMUM_FEE
	return calculateMessageFee(serializeContent(content).plaintext)
}
