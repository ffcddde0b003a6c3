import {
	type ClientFrame,
	FrameError,
	calculateRawTransactionId,
	parseClientFrame,
	requestIdSchema
} from '@sealpost/core'
import { z } from 'zod'

import { RequestError } from '../requests/request-error'

/** The fields by which a client matches a reply to its request. */
export interface ReplyReference {
	requestId?: string | number
	id?: string
}

type BroadcastFrame = Extract<ClientFrame, { type: 'broadcast' }>
export type DecodedFrame =
	Exclude<ClientFrame, BroadcastFrame> | (BroadcastFrame & { id: string })

export type DecodingResult =
	| { frame: DecodedFrame; reference: ReplyReference }
	| { frame: null; reference: ReplyReference; error: RequestError }

const referenceSchema = z.object({ requestId: requestIdSchema })

/** A malformed request still gets an error that its sender can match. */
function recoverReference(text: string): ReplyReference {
	try {
		return referenceSchema.parse(JSON.parse(text))
	} catch {
		return {}
	}
}

function identifyBroadcast(frame: BroadcastFrame): string {
	try {
		return calculateRawTransactionId(frame)
	} catch {
		throw new FrameError(
			`frame field "rawTx" is not a transaction of coin ${frame.coin}`
		)
	}
}

export function decodeFrame(text: string): DecodingResult {
	try {
		const frame = parseClientFrame(text)
		if (frame.type !== 'broadcast') {
			return {
				frame,
				reference:
					'requestId' in frame ? { requestId: frame.requestId } : {}
			}
		}
		const id = identifyBroadcast(frame)
		return { frame: { ...frame, id }, reference: { id } }
	} catch (error) {
		if (!(error instanceof FrameError)) throw error
		return {
			frame: null,
			reference: recoverReference(text),
			error: new RequestError('invalid_request', error.message)
		}
	}
}
