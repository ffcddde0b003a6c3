import { z } from 'zod'

import { CHAT_TYPE } from '../adamant/adamant.constant'
import { parseJson } from '../adamant/encoding'

import type {
	AttachmentPayload,
	MessagePayload,
	SerializedMessagePayload,
	UnsupportedPayload
} from './message-payload.type'
import { parseTransferClaim } from './parse-transfer-claim'

/** In UTF-16 code units; the longest emoji sequence has 15. */
const MAX_REACTION_LENGTH = 32
const MAX_FILE_COUNT = 10

const messageIdSchema = z.string().regex(/^\d{1,20}$/)

const reactionSchema = z.object({
	reactto_id: messageIdSchema,
	react_message: z.string().max(MAX_REACTION_LENGTH)
})

const replySchema = z.object({
	replyto_id: messageIdSchema,
	reply_message: z.unknown()
})

const fileSchema = z.object({
	name: z.string().catch(''),
	extension: z.string().catch(''),
	size: z.int().nonnegative()
})

const attachmentSchema = z.object({
	files: z.array(fileSchema).min(1),
	comment: z.string().catch('')
})

const fallbackSchema = z.object({ text_fallback: z.string().min(1) })

function parseAttachment(value: unknown): AttachmentPayload | null {
	const attachment = attachmentSchema.safeParse(value).data
	if (!attachment) return null
	const files = attachment.files.slice(0, MAX_FILE_COUNT).map(file => ({
		name: [file.name, file.extension].filter(part => part !== '').join('.'),
		byteCount: file.size
	}))
	return { kind: 'attachment', files, comment: attachment.comment }
}

function parseUnsupported(value: unknown): UnsupportedPayload {
	const fallbackText = fallbackSchema.safeParse(value).data?.text_fallback
	return { kind: 'unsupported', ...(fallbackText && { fallbackText }) }
}

function parseRichContent(value: unknown) {
	return (
		parseTransferClaim(value) ??
		parseAttachment(value) ??
		parseUnsupported(value)
	)
}

function parseRichPayload(value: unknown): MessagePayload {
	const reaction = reactionSchema.safeParse(value).data
	if (reaction) {
		return {
			kind: 'reaction',
			targetId: reaction.reactto_id,
			emoji: reaction.react_message
		}
	}
	const reply = replySchema.safeParse(value).data
	if (!reply) return parseRichContent(value)
	const { replyto_id: replyToId, reply_message: content } = reply
	return typeof content === 'string'
		? { kind: 'text', text: content, replyToId }
		: { ...parseRichContent(content), replyToId }
}

/** Never throws: anything malformed or unknown is `unsupported`. */
export function parseMessagePayload({
	chatType,
	plaintext
}: SerializedMessagePayload): MessagePayload {
	switch (chatType) {
		case CHAT_TYPE.legacy:
		case CHAT_TYPE.basic:
			return { kind: 'text', text: plaintext }
		case CHAT_TYPE.rich:
			return parseRichPayload(parseJson(plaintext))
		case CHAT_TYPE.signal:
			return { kind: 'signal' }
		default:
			return { kind: 'unsupported' }
	}
}
