import type { ComponentType } from 'react'

import type { Unsubscribe } from './subscription.type'

export interface Clock {
	/** Unix time on the device. It can be wrong and can jump. */
	getWallTimeMs(): number
	/** Never decreases, and runs while the device sleeps. Values of different processes are not comparable. */
	getMonotonicTimeMs(): number
	scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe
}

/** `details` never holds message text, keys, addresses or amounts. */
export interface Logger {
	logWarning(
		eventName: string,
		details?: Record<string, string | number>
	): void
}

export interface SocketHandlers {
	onOpen(): void
	onMessage(text: string): void
	/** Called once, also when the connection fails to open. */
	onClose(): void
}

export interface Socket {
	send(text: string): void
	close(): void
}

export type SocketFactory = (url: string, handlers: SocketHandlers) => Socket

/** `inactive` is the iOS app switcher or a system prompt. */
export type AppState = 'active' | 'inactive' | 'background'

export interface CameraPreviewProps {
	onScan(text: string): void
}

export interface Camera {
	/** Resolves to whether the camera may be used. */
	requestPermission(): Promise<boolean>
	/** Fills its parent and reports the content of each QR code in view. */
	Preview: ComponentType<CameraPreviewProps>
}

export interface Biometrics {
	isAvailable(): Promise<boolean>
	/** Stores `key` in the keystore so that only a biometric check releases it. */
	storeKey(key: string, prompt: string): Promise<void>
	/** Resolves to `null` when the key is absent or invalidated; rejects when the check fails. */
	readKey(prompt: string): Promise<string | null>
	deleteKey(): Promise<void>
}

export interface Notifications {
	requestPermission(): Promise<boolean>
	showNotification(content: { title: string; body: string }): Promise<void>
	clearNotifications(): Promise<void>
}

export interface BackgroundTask {
	/** Must be called while the entry module is evaluated. */
	defineTask(runTask: () => Promise<void>): void
	registerTask(): Promise<void>
	unregisterTask(): Promise<void>
}

export interface Clipboard {
	readText(): Promise<string>
	writeText(text: string): Promise<void>
}

export type HapticKind = 'selection' | 'light' | 'medium' | 'success' | 'error'

export interface Haptics {
	playHaptic(kind: HapticKind): void
}

export interface ScreenCapture {
	/** Blocks screenshots and recording until the returned function is called. */
	preventCapture(): Unsubscribe
}

export interface Links {
	getInitialUrl(): Promise<string | null>
	subscribe(listener: (url: string) => void): Unsubscribe
	openUrl(url: string): Promise<void>
	/** Opens the app's page in the system settings, which has all of its permissions. */
	openSystemSettings(): Promise<void>
}
