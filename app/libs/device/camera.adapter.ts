import { CameraView, Camera as ExpoCamera } from 'expo-camera'
import { type FC, createElement } from 'react'
import { StyleSheet } from 'react-native'

import type { Camera, CameraPreviewProps } from '@/types/device.type'

const CameraPreview: FC<CameraPreviewProps> = ({ onScan }) =>
	createElement(CameraView, {
		style: StyleSheet.absoluteFill,
		facing: 'back',
		barcodeScannerSettings: { barcodeTypes: ['qr'] },
		// On Android, `data` is ML Kit's display value, which can omit parts of a URI.
		onBarcodeScanned: ({ raw, data }) => onScan(raw ?? data)
	})

export function createCamera(): Camera {
	return {
		requestPermission: async () =>
			(await ExpoCamera.requestCameraPermissionsAsync()).granted,

		Preview: CameraPreview
	}
}
