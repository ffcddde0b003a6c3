import type { HistoryPosition } from '@/services/wallets/wallets.type'

function compareText(first: string, second: string): number {
	if (first === second) return 0
	return first < second ? -1 : 1
}

/** Newest first, as the database sorts a wallet's history. */
export function compareHistoryPositions(
	first: HistoryPosition,
	second: HistoryPosition
): number {
	return (
		second.timeMs - first.timeMs ||
		compareText(second.hash ?? '', first.hash ?? '') ||
		compareText(second.id, first.id)
	)
}
