/** `chats` and `messages` are reads of these tables. `relay` can only stall; `camera` can only fail, while rendering. */
export type FaultTarget =
	| 'keystore'
	| 'chats'
	| 'messages'
	| 'crypto'
	| 'clipboard'
	| 'relay'
	| 'camera'

export type FaultKind = 'stall' | 'fail'

/** Faults are in the fragment, as in `#stall=chats&fail=clipboard`, because it can change without a reload. */
export const hasFault = (kind: FaultKind, target: FaultTarget): boolean =>
	new URLSearchParams(location.hash.slice(1)).getAll(kind).includes(target)
