import { type FC, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/ui/Button'
import TextField from '@/components/ui/TextField'

import { useTheme } from '@/hooks/useTheme'

import type { Camera, CameraPreviewProps } from '@/types/device.type'

const Preview: FC<CameraPreviewProps> = ({ onScan }) => {
	const { colors } = useTheme()
	const [text, setText] = useState('')
	return (
		<View
			style={[styles.panel, { backgroundColor: colors.screenBackground }]}
		>
			<View style={styles.cell}>
				<TextField
					label='QR code content'
					value={text}
					onChangeText={setText}
					onSubmitEditing={() => onScan(text)}
				/>
			</View>
			<Button
				label='Simulate scan'
				onPress={() => onScan(text)}
				style={styles.cell}
			/>
		</View>
	)
}

interface BrowserCamera extends Camera {
	/** Stands in for the permission switch in the system settings. */
	changePermission(): void
}

/** Without `permission` (`granted` or `denied`), the first use asks, as a phone does. */
export function createBrowserCamera(permission: string | null): BrowserCamera {
	let isGranted = permission === null ? null : permission === 'granted'
	const askPermission = (): boolean =>
		confirm('Allow Sealpost to use the stand-in camera?')
	return {
		Preview,
		requestPermission: async () => (isGranted ??= askPermission()),
		changePermission() {
			isGranted = askPermission()
		}
	}
}

const styles = StyleSheet.create({
	panel: {
		position: 'absolute',
		right: 0,
		bottom: 0,
		left: 0,
		flexDirection: 'row',
		alignItems: 'flex-end',
		gap: 8,
		padding: 12
	},
	cell: { flex: 1 }
})
