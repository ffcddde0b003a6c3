import { CHAT_TYPE } from '../adamant/adamant.constant'
import { formatAmount } from '../coins/format-amount'

import type {
	OutgoingMessagePayload,
	SerializedMessagePayload,
	TransferClaimPayload
} from './message-payload.type'

function createClaimObject(claim: TransferClaimPayload): object {
	const amount = formatAmount({
		amount: BigInt(claim.amount),
		coin: claim.coin
	})
	return {
		type: `${claim.coin.toLowerCase()}_transaction`,
		amount,
		hash: claim.hash,
		comments: claim.comment,
		replaces_hash: claim.replacesHash,
		// The official apps do not know the LSK token and show this text instead.
		text_fallback:
			claim.coin === 'LSK'
				? `Sent ${amount} LSK (ERC-20), transaction ${claim.hash}`
				: undefined
	}
}

/** The JSON is compact: the exchanger does not recognize `"type": ` with a space. */
function serializeRichMessage(content: object): SerializedMessagePayload {
	return { chatType: CHAT_TYPE.rich, plaintext: JSON.stringify(content) }
}

/** A claim for an exchanger must have no `replyToId`: it keeps such a deposit. */
export function serializeMessagePayload(
	payload: OutgoingMessagePayload
): SerializedMessagePayload {
	if (payload.kind === 'reaction') {
		return serializeRichMessage({
			reactto_id: payload.targetId,
			react_message: payload.emoji
		})
	}
	const content =
		payload.kind === 'text' ? payload.text : createClaimObject(payload)
	if (payload.replyToId !== undefined) {
		return serializeRichMessage({
			replyto_id: payload.replyToId,
			reply_message: content
		})
	}
	return typeof content === 'string'
		? { chatType: CHAT_TYPE.basic, plaintext: content }
		: serializeRichMessage(content)
}
