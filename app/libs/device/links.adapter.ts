import { Linking } from 'react-native'

import type { Links } from '@/types/device.type'

export function createLinks(): Links {
	return {
		getInitialUrl: () => Linking.getInitialURL(),
		subscribe(listener) {
			const subscription = Linking.addEventListener('url', ({ url }) =>
				listener(url)
			)
			return () => subscription.remove()
		},
		openUrl: url => Linking.openURL(url),
		openSystemSettings: () => Linking.openSettings()
	}
}
