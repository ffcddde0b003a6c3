import { useSyncExternalStore } from 'react'

import type { Observable } from '@/types/subscription.type'

export const useObservable = <Value>({
	subscribe,
	getValue
}: Observable<Value>): Value => useSyncExternalStore(subscribe, getValue)
