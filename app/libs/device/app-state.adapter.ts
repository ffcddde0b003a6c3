import { type AppStateStatus, AppState as NativeAppState } from 'react-native'

import type { AppState } from '@/types/device.type'
import type { Observable } from '@/types/subscription.type'

/** iOS also reports `unknown` during launch. */
function convertStatus(status: AppStateStatus): AppState {
	return status === 'active' || status === 'background' ? status : 'inactive'
}

export function createAppState(): Observable<AppState> {
	return {
		getValue: () => convertStatus(NativeAppState.currentState),
		subscribe(listener) {
			const subscription = NativeAppState.addEventListener(
				'change',
				status => listener(convertStatus(status))
			)
			return () => subscription.remove()
		}
	}
}
