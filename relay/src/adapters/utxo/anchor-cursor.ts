import type { UtxoTransaction } from '@sealpost/core'

import { parseCursor } from '../coins/parse-request'

const CURSOR_PATTERN = /^([1-9]\d{0,8})-([0-9a-f]{64})$/

/** A cursor that names the oldest transaction of a page, which every node can locate. */
export function formatAnchorCursor(
	anchor: UtxoTransaction | undefined
): string | null {
	return anchor ? `${anchor.height}-${anchor.id}` : null
}

/** Throws `refused`. */
export function parseAnchorCursor(cursor: string): {
	height: number
	id: string
} {
	const [height, id = ''] = parseCursor(cursor, CURSOR_PATTERN)
	return { height: Number(height), id }
}
