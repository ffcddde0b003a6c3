export type Unsubscribe = () => void

/** A value that another module owns and may change at any time. */
export interface Observable<Value> {
	getValue(): Value
	subscribe(listener: (value: Value) => void): Unsubscribe
}
