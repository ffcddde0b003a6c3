import { type FC, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useHaptics } from '@/hooks/useHaptics'
import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { useShake } from '@/hooks/useShake'

import { PIN_LENGTH } from '@/config/pin.constant'
import { SPACING } from '@/config/theme.config'

import PinDots from './PinDots'
import PinKeys from './PinKeys'
import PinMessage, { type PinMessageProps } from './PinMessage'

interface PinPadProps extends PinMessageProps {
	/**
	 * Called on the sixth digit. The dots pulse until the result arrives and
	 * are then cleared; `false` also shakes them.
	 */
	onSubmit(pin: string): boolean | Promise<boolean>
	size?: 'screen' | 'sheet'
	/** Pulses the dots and ignores the keys, for work that `onSubmit` did not start. */
	isBusy?: boolean
	isDisabled?: boolean
	/** Shows the biometric key. */
	onBiometricPress?(): void
}

const PinPad: FC<PinPadProps> = ({
	onSubmit,
	size = 'screen',
	isBusy = false,
	isDisabled = false,
	onBiometricPress,
	...messageProps
}) => {
	const haptics = useHaptics()
	const { shakeStyle, startShake } = useShake()
	const isLargeFont = useIsLargeFont()
	const isShortWindow = useIsShortWindow()
	const hasRoundKeys = size === 'screen' && !isLargeFont
	const [digits, setDigits] = useState('')
	// Taps that queue up while JavaScript is busy all arrive before the next render.
	const latestDigitsRef = useRef('')
	const isPending = isBusy || digits.length === PIN_LENGTH
	// The error of a disabled pad is a countdown, which changes every second.
	useAnnouncement(isDisabled ? undefined : messageProps.error)

	const storeDigits = (nextDigits: string) => {
		latestDigitsRef.current = nextDigits
		setDigits(nextDigits)
	}

	const submitPin = async (pin: string) => {
		try {
			if (!(await onSubmit(pin))) startShake()
		} finally {
			storeDigits('')
		}
	}

	const changeDigits = (editDigits: (current: string) => string) => {
		if (latestDigitsRef.current.length === PIN_LENGTH) return
		const nextDigits = editDigits(latestDigitsRef.current)
		haptics.playHaptic('selection')
		storeDigits(nextDigits)
		if (nextDigits.length === PIN_LENGTH) void submitPin(nextDigits)
	}

	return (
		<View
			style={[
				styles.pad,
				isShortWindow && size === 'sheet' && styles.shortPad
			]}
		>
			{size === 'sheet' && <PinMessage {...messageProps} />}
			<Animated.View style={shakeStyle}>
				<PinDots
					dotCount={PIN_LENGTH}
					filledCount={isPending ? PIN_LENGTH : digits.length}
					isPulsing={isPending}
				/>
			</Animated.View>
			{size === 'screen' && <PinMessage {...messageProps} />}
			<PinKeys
				variant={
					isShortWindow ? 'short' : hasRoundKeys ? 'round' : 'wide'
				}
				isDisabled={isDisabled || isPending}
				onDigitPress={digit => changeDigits(current => current + digit)}
				onDeletePress={() =>
					changeDigits(current => current.slice(0, -1))
				}
				onBiometricPress={onBiometricPress}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	pad: { alignSelf: 'stretch', gap: SPACING.xl },
	shortPad: { gap: SPACING.md }
})

export default PinPad
