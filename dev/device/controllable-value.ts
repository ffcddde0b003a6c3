import type { Observable } from '@/types/subscription.type'

export interface ControllableValue<Value> extends Observable<Value> {
	/** Notifies the listeners when `value` differs from the current one. */
	setValue(value: Value): void
}

export function createControllableValue<Value>(
	initialValue: Value
): ControllableValue<Value> {
	const listeners = new Set<(value: Value) => void>()
	let currentValue = initialValue
	return {
		getValue: () => currentValue,
		subscribe(listener) {
			listeners.add(listener)
			return () => void listeners.delete(listener)
		},
		setValue(value) {
			if (value === currentValue) return
			currentValue = value
			for (const listener of [...listeners]) listener(value)
		}
	}
}
