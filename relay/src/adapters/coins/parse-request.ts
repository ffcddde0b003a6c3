import {
	type Network,
	normalizeAddress,
	normalizeTransactionId
} from '@sealpost/core'

import { NodeError } from '../node-error'

/** The canonical form of `address`. Throws `refused`, since no node has an answer. */
export function parseRequestAddress(network: Network, address: string): string {
	const normalizedAddress = normalizeAddress(network, address)
	if (normalizedAddress !== null) return normalizedAddress
	throw new NodeError('refused', `address is invalid on ${network}`)
}

/** The canonical form of `id`. Throws `refused`. */
export function parseRequestId(network: Network, id: string): string {
	const normalizedId = normalizeTransactionId(network, id)
	if (normalizedId !== null) return normalizedId
	throw new NodeError('refused', `id is not a transaction id of ${network}`)
}

/** The capture groups of `pattern`. Throws `refused`, since a client can send any `cursor`. */
export function parseCursor(cursor: string, pattern: RegExp): string[] {
	const match = pattern.exec(cursor)
	if (match) return match.slice(1)
	throw new NodeError(
		'refused',
		`cursor of length ${cursor.length} is invalid`
	)
}

/** A node below a cursor lacks part of the next page, so another node has to serve it. */
export function assertHeightReached(nodeHeight: number, height: number): void {
	if (nodeHeight < height)
		throw new NodeError(
			'unavailable',
			`node height ${nodeHeight} is below ${height}`
		)
}
