import type {
	Clipboard,
	HapticKind,
	Haptics,
	Links,
	Logger,
	ScreenCapture
} from '@/types/device.type'

export interface MemoryClipboard extends Clipboard {
	text: string
}

export function createMemoryClipboard(): MemoryClipboard {
	const clipboard: MemoryClipboard = {
		text: '',
		readText: async () => clipboard.text,
		async writeText(text) {
			clipboard.text = text
		}
	}
	return clipboard
}

export interface RecordingHaptics extends Haptics {
	playedKinds: HapticKind[]
}

export function createRecordingHaptics(): RecordingHaptics {
	const playedKinds: HapticKind[] = []
	return { playedKinds, playHaptic: kind => void playedKinds.push(kind) }
}

export interface MemoryScreenCapture extends ScreenCapture {
	isCapturePrevented(): boolean
}

export function createMemoryScreenCapture(): MemoryScreenCapture {
	const requests = new Set<symbol>()
	return {
		isCapturePrevented: () => requests.size > 0,
		preventCapture() {
			const request = Symbol()
			requests.add(request)
			return () => void requests.delete(request)
		}
	}
}

export interface MemoryLinks extends Links {
	initialUrl: string | null
	/** The URLs that the app asked the system to open. */
	openedUrls: string[]
	openedSettingsCount: number
	/** Delivers a deep link to the running app. */
	receiveUrl(url: string): void
}

export function createMemoryLinks(): MemoryLinks {
	const listeners = new Set<(url: string) => void>()
	const links: MemoryLinks = {
		initialUrl: null,
		openedUrls: [],
		openedSettingsCount: 0,
		getInitialUrl: async () => links.initialUrl,
		subscribe(listener) {
			listeners.add(listener)
			return () => void listeners.delete(listener)
		},
		async openUrl(url) {
			links.openedUrls.push(url)
		},
		async openSystemSettings() {
			links.openedSettingsCount += 1
		},
		receiveUrl(url) {
			for (const listener of [...listeners]) listener(url)
		}
	}
	return links
}

export interface RecordingLogger extends Logger {
	warnings: { eventName: string; details?: Record<string, string | number> }[]
}

export function createRecordingLogger(): RecordingLogger {
	const warnings: RecordingLogger['warnings'] = []
	return {
		warnings,
		logWarning: (eventName, details) =>
			void warnings.push({ eventName, details })
	}
}
