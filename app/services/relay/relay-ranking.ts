import type { Clock } from '@/types/device.type'

/** A stalled network makes every relay look faulty, so this bounds the rate of changes. */
const FAULT_COOLDOWN_MS = 10 * 60_000

/**
 * Remembers the relays that answered but did not deliver. It outlives a session.
 * An honest node's rejection looks the same, so a relay that the user added never
 * ranks below a built-in one, which would learn the IP address and the addresses.
 */
export interface RelayRanking {
	/** The relays without a fault in the order of `relayUrls`, then the oldest fault first. */
	sortRelayUrls(relayUrls: readonly string[]): string[]
	/** Ranks `relayUrl` last and returns `true`, unless it or every alternative has a recent fault. */
	demoteRelay(relayUrl: string, relayUrls: readonly string[]): boolean
	clearFaults(): void
}

export function createRelayRanking(
	clock: Pick<Clock, 'getMonotonicTimeMs'>,
	builtInUrls: readonly string[] = []
): RelayRanking {
	/** By relay URL, oldest fault first. */
	const faultTimesMs = new Map<string, number>()

	const isBuiltIn = (relayUrl: string): boolean =>
		builtInUrls.includes(relayUrl)

	function hasRecentFault(relayUrl: string): boolean {
		const faultTimeMs = faultTimesMs.get(relayUrl) ?? -Infinity
		return clock.getMonotonicTimeMs() - faultTimeMs < FAULT_COOLDOWN_MS
	}

	return {
		sortRelayUrls(relayUrls) {
			const rankedUrls = [
				...relayUrls.filter(url => !faultTimesMs.has(url)),
				...[...faultTimesMs.keys()].filter(url =>
					relayUrls.includes(url)
				)
			]
			return [
				...rankedUrls.filter(url => !isBuiltIn(url)),
				...rankedUrls.filter(isBuiltIn)
			]
		},
		demoteRelay(relayUrl, relayUrls) {
			const hasAlternative = relayUrls.some(
				url =>
					url !== relayUrl &&
					!hasRecentFault(url) &&
					(isBuiltIn(relayUrl) || !isBuiltIn(url))
			)
			if (!hasAlternative || hasRecentFault(relayUrl)) return false
			faultTimesMs.delete(relayUrl)
			faultTimesMs.set(relayUrl, clock.getMonotonicTimeMs())
			return true
		},
		clearFaults: () => faultTimesMs.clear()
	}
}
