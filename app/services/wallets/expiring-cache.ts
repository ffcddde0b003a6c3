import type { Clock } from '@/types/device.type'

export interface ExpiringCache<Value> {
	/** Concurrent callers share one `loadValue` call. A rejection is not cached. */
	getValue(key: string, loadValue: () => Promise<Value>): Promise<Value>
	deleteValue(key: string): void
	clear(): void
}

export function createExpiringCache<Value>(
	clock: Clock,
	lifetimeMs: number
): ExpiringCache<Value> {
	// Insertion order is also the order of expiry.
	const entries = new Map<
		string,
		{ value: Promise<Value>; expiresAtMs: number }
	>()

	function removeExpiredEntries(nowMs: number): void {
		for (const [key, { expiresAtMs }] of entries) {
			if (expiresAtMs > nowMs) return
			entries.delete(key)
		}
	}

	return {
		getValue(key, loadValue) {
			const nowMs = clock.getMonotonicTimeMs()
			removeExpiredEntries(nowMs)
			const entry = entries.get(key)
			if (entry) return entry.value
			const value = loadValue()
			entries.set(key, { value, expiresAtMs: nowMs + lifetimeMs })
			value.catch(() => {
				if (entries.get(key)?.value === value) entries.delete(key)
			})
			return value
		},
		deleteValue: key => entries.delete(key),
		clear: () => entries.clear()
	}
}
