import type { Action } from '@reduxjs/toolkit'

import type { ServiceEvent } from '@/services/service-host.type'

/** A typed matcher for `builder.addMatcher`. */
export function matchEvent<Type extends ServiceEvent['type']>(type: Type) {
	return (action: Action): action is Extract<ServiceEvent, { type: Type }> =>
		action.type === type
}
