import type { AppState } from '@/types/device.type'
import type { Observable } from '@/types/subscription.type'

export function waitForAppState(
	appState: Observable<AppState>,
	isExpectedState: (state: AppState) => boolean
): Promise<void> {
	if (isExpectedState(appState.getValue())) return Promise.resolve()
	return new Promise(resolve => {
		const unsubscribe = appState.subscribe(state => {
			if (!isExpectedState(state)) return
			unsubscribe()
			resolve()
		})
	})
}
