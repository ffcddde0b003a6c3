import type { z } from 'zod'

import {
	type ClientFrame,
	type RelayFrame,
	clientFrameSchema,
	relayFrameSchema
} from './frame.schema'

/** A frame is not JSON or does not match its schema. The message holds no frame content. */
export class FrameError extends Error {
	override readonly name = 'FrameError'
}

function parseFrame<Frame>(schema: z.ZodType<Frame>, text: string): Frame {
	let value: unknown
	try {
		value = JSON.parse(text)
	} catch {
		throw new FrameError(`frame of length ${text.length} is not JSON`)
	}
	const result = schema.safeParse(value)
	if (result.success) return result.data
	const fieldPath = result.error.issues[0]?.path.join('.') || 'type'
	throw new FrameError(`frame field "${fieldPath}" is missing or invalid`)
}

export function parseClientFrame(text: string): ClientFrame {
	return parseFrame(clientFrameSchema, text)
}

export function parseRelayFrame(text: string): RelayFrame {
	return parseFrame(relayFrameSchema, text)
}
