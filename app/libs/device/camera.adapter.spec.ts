import { Camera } from 'expo-camera'

import { createCamera } from './camera.adapter'

jest.mock('expo-camera', () => ({
	CameraView: 'CameraView',
	Camera: { requestCameraPermissionsAsync: jest.fn() }
}))
jest.mock('react-native', () => ({ Linking: {}, StyleSheet: {} }))

const camera = createCamera()

it.each([true, false])(
	'resolves to %s when that is whether the permission is granted',
	async granted => {
		Camera.requestCameraPermissionsAsync.mockResolvedValue({
			granted,
			canAskAgain: false
		})

		expect(await camera.requestPermission()).toBe(granted)
	}
)

it('scans QR codes only', () => {
	expect(
		camera.Preview({ onScan: jest.fn() }).props.barcodeScannerSettings
	).toEqual({ barcodeTypes: ['qr'] })
})

it.each([
	['iOS', { data: 'adm:U1?label=a' }],
	['Android', { data: 'adm:U1', raw: 'adm:U1?label=a' }]
])('reports the whole content of a code on %s', (_platform, result) => {
	const onScan = jest.fn()

	camera.Preview({ onScan }).props.onBarcodeScanned(result)

	expect(onScan).toHaveBeenCalledWith('adm:U1?label=a')
})

it('rejects when the permission request fails', async () => {
	Camera.requestCameraPermissionsAsync.mockRejectedValue(
		new Error('no current activity')
	)

	await expect(camera.requestPermission()).rejects.toThrow(
		'no current activity'
	)
})
