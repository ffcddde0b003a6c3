import type { LucideIcon } from 'lucide-react-native'
import Delete from 'lucide-react-native/icons/delete'
import ScanFace from 'lucide-react-native/icons/scan-face'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
	DISABLED_OPACITY,
	MIN_TOUCH_SIZE,
	RADII,
	SPACING
} from '@/config/theme.config'

import AppText from '../AppText'
import Icon from '../Icon'
import PressableSurface from '../PressableSurface'

interface PinKeysProps {
	/** `short` is `wide` at the minimum touch size. */
	variant: 'round' | 'wide' | 'short'
	isDisabled: boolean
	onDigitPress(digit: string): void
	onDeletePress(): void
	onBiometricPress?(): void
}

const DIGIT_ROWS = [
	['1', '2', '3'],
	['4', '5', '6'],
	['7', '8', '9']
]

const PinKeys: FC<PinKeysProps> = ({
	variant,
	isDisabled,
	onDigitPress,
	onDeletePress,
	onBiometricPress
}) => {
	const { t } = useTranslation()
	const styles = VARIANT_STYLES[variant]

	const renderDigitKey = (digit: string) => (
		<PressableSurface
			key={digit}
			aria-label={digit}
			disabled={isDisabled}
			onPress={() => onDigitPress(digit)}
			fill='surfaceElevated'
			style={styles.key}
		>
			<AppText variant='heading' style={styles.digit}>
				{digit}
			</AppText>
		</PressableSurface>
	)
	const renderIconKey = (
		icon: LucideIcon,
		label: string,
		onPress: () => void
	) => (
		<PressableSurface
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onPress()}
			style={styles.key}
		>
			<Icon icon={icon} size='pinPad' />
		</PressableSurface>
	)

	return (
		<View
			style={[styles.keys, isDisabled && { opacity: DISABLED_OPACITY }]}
		>
			{DIGIT_ROWS.map((digits, index) => (
				<View key={index} style={styles.row}>
					{digits.map(renderDigitKey)}
				</View>
			))}
			<View style={styles.row}>
				{onBiometricPress ? (
					renderIconKey(
						ScanFace,
						t('pin.biometrics'),
						onBiometricPress
					)
				) : (
					<View style={styles.key} />
				)}
				{renderDigitKey('0')}
				{renderIconKey(Delete, t('pin.delete'), onDeletePress)}
			</View>
		</View>
	)
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const

const roundStyles = StyleSheet.create({
	keys: { gap: 14, marginTop: SPACING.xl },
	row: { flexDirection: 'row', justifyContent: 'center', gap: 28 },
	key: { ...CENTERED, width: 72, height: 72, borderRadius: RADII.full },
	digit: { fontWeight: '500' }
})

const createWideStyles = (keyHeight: number, gap: number) =>
	StyleSheet.create({
		keys: { gap, marginTop: SPACING.xs },
		row: { flexDirection: 'row', gap },
		key: {
			...CENTERED,
			flex: 1,
			minHeight: keyHeight,
			borderRadius: RADII.card
		},
		digit: { fontSize: 24, fontWeight: '500' }
	})

const VARIANT_STYLES = {
	round: roundStyles,
	wide: createWideStyles(52, SPACING.md),
	short: createWideStyles(MIN_TOUCH_SIZE, SPACING.sm)
}

export default PinKeys
