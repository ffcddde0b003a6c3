import type { Coin, MessagePayload } from '@sealpost/core'

import type { MessageContent } from '@/types/message.type'

// A label is the content of a message or a payment as one string. Each order has its own.

export function formatPaymentLabel(
	coin: Coin,
	amount: bigint | string
): string {
	return `payment of ${amount} ${coin}`
}

export function formatReactionLabel(emoji: string): string {
	return `reaction ${emoji}`
}

export function formatContentLabel(
	content: MessageContent | MessagePayload
): string {
	switch (content.kind) {
		case 'text':
			return content.text
		case 'reaction':
			return formatReactionLabel(content.emoji)
		case 'adm_transfer':
			return formatPaymentLabel('ADM', content.amount)
		case 'transfer_claim':
			return `claim of ${content.amount} ${content.coin}`
		default:
			return content.kind
	}
}
