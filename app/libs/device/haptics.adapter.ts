import {
	ImpactFeedbackStyle,
	NotificationFeedbackType,
	impactAsync,
	notificationAsync,
	selectionAsync
} from 'expo-haptics'

import type { HapticKind, Haptics } from '@/types/device.type'

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
	selection: () => selectionAsync(),
	light: () => impactAsync(ImpactFeedbackStyle.Light),
	medium: () => impactAsync(ImpactFeedbackStyle.Medium),
	success: () => notificationAsync(NotificationFeedbackType.Success),
	error: () => notificationAsync(NotificationFeedbackType.Error)
}

export function createHaptics(): Haptics {
	return {
		playHaptic(kind) {
			// A device without a vibration motor is no failure of the action.
			HAPTIC_PLAYERS[kind]().catch(() => undefined)
		}
	}
}
