import type { MessageContent } from '@/types/message.type'

/** The words that the sender wrote: the text, a comment or a fallback. */
export function getMessageText(content: MessageContent): string {
	switch (content.kind) {
		case 'text':
			return content.text
		case 'unsupported':
			return content.fallbackText ?? ''
		default:
			return content.comment ?? ''
	}
}
