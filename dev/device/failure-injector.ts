export type StorageOperation = 'read' | 'write'

export interface FailureControls {
	/** Makes the next `count` operations reject; by default all of them. */
	failOperations(operation: StorageOperation, count?: number): void
	clearFailures(): void
}

export interface FailureInjector {
	controls: FailureControls
	throwIfFailing(operation: StorageOperation): void
}

export function createFailureInjector(storageName: string): FailureInjector {
	const remainingCounts = { read: 0, write: 0 }
	return {
		controls: {
			failOperations(operation, count = Infinity) {
				remainingCounts[operation] = count
			},
			clearFailures() {
				remainingCounts.read = 0
				remainingCounts.write = 0
			}
		},
		throwIfFailing(operation) {
			if (remainingCounts[operation] === 0) return
			remainingCounts[operation] -= 1
			throw new Error(`injected ${operation} failure in ${storageName}`)
		}
	}
}
