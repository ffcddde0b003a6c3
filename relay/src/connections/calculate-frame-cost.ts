import type { ClientFrame } from '@sealpost/core'

import { getQueryPriority } from '../requests/answer-query'

const CHARACTERS_PER_POINT = 4096
const HISTORY_READ_POINTS = 5
const BROADCAST_POINTS = 10
/** A registration uses the broadcast allowance of every selected node. */
const REGISTRATION_POINTS = 200
/** Each new custom node makes the relay connect to an address of the client's choice. */
export const CUSTOM_NODE_POINTS = 50

/** The request points of a frame of `length` characters; `frame` is `null` when it is malformed. */
export function calculateFrameCost(
	frame: ClientFrame | null,
	length: number
): number {
	const sizePoints = Math.floor(length / CHARACTERS_PER_POINT)
	if (frame?.type === 'register_public_key')
		return sizePoints + REGISTRATION_POINTS
	if (frame?.type === 'broadcast') return sizePoints + BROADCAST_POINTS
	const isHistoryRead =
		frame?.type === 'query' && getQueryPriority(frame.method) === 'history'
	return sizePoints + (isHistoryRead ? HISTORY_READ_POINTS : 1)
}
