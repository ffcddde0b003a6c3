import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { FIXED_COLORS, RADII } from '@/config/theme.config'

interface QrCodeProps {
	value: string
	/** Includes the white margin. The default is 240, or 180 at a large font. */
	size?: number
	label?: string
}

const QUIET_ZONE_RATIO = 0.1

/** Dark on white in both themes, since some scanners cannot read an inverted code. */
const QrCode: FC<QrCodeProps> = ({ value, size, label }) => {
	const { t } = useTranslation()
	const defaultSize = useIsLargeFont() ? 180 : 240
	const outerSize = size ?? defaultSize
	const padding = Math.round(outerSize * QUIET_ZONE_RATIO)

	return (
		<View
			accessible
			role='img'
			aria-label={label ?? t('qrCode')}
			style={[styles.frame, { padding }]}
		>
			<QRCode value={value} size={outerSize - 2 * padding} />
		</View>
	)
}

const styles = StyleSheet.create({
	frame: {
		alignSelf: 'center',
		borderRadius: RADII.field,
		backgroundColor: FIXED_COLORS.white
	}
})

export default QrCode
