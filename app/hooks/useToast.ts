import type { LucideIcon } from 'lucide-react-native'
import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

export interface ToastContent {
	message: string
	/** The default is `success`. */
	status?: 'success' | 'info' | 'warning' | 'error'
	/** Replaces the icon of `status`. */
	icon?: LucideIcon
	action?: { label: string; onPress(): void }
}

interface ToastControls {
	/** Replaces the visible toast. */
	showToast(content: ToastContent): void
	/** Removes the toast without its exit transition. */
	clearToast(): void
}

const VISIBILITY_MS = 3000
const ACTION_VISIBILITY_MS = 6000

const TOAST_CONTROLS: ToastControls = {
	showToast(content) {
		Toast.show({
			props: content,
			visibilityTime: content.action
				? ACTION_VISIBILITY_MS
				: VISIBILITY_MS
		})
		AccessibilityInfo.announceForAccessibility(content.message)
	},
	clearToast: () => Toast.show({ type: 'cleared', autoHide: false })
}

export const useToast = (): ToastControls => TOAST_CONTROLS
