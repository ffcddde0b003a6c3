import { useEffect } from 'react'

import type { Camera, CameraPreviewProps } from '@/types/device.type'

export interface MemoryCamera extends Camera {
	isPermissionGranted: boolean
	isPreviewMounted(): boolean
	/** Reports `text` as the content of a QR code. Throws when no preview is mounted. */
	scanCode(text: string): void
}

export function createMemoryCamera(): MemoryCamera {
	const scanListeners = new Set<CameraPreviewProps['onScan']>()

	function Preview({ onScan }: CameraPreviewProps): null {
		useEffect(() => {
			scanListeners.add(onScan)
			return () => void scanListeners.delete(onScan)
		}, [onScan])
		return null
	}

	const camera: MemoryCamera = {
		isPermissionGranted: true,
		Preview,
		requestPermission: async () => camera.isPermissionGranted,
		isPreviewMounted: () => scanListeners.size > 0,
		scanCode(text) {
			if (scanListeners.size === 0)
				throw new Error('no camera preview is mounted')
			for (const listener of [...scanListeners]) listener(text)
		}
	}
	return camera
}
