import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/config/theme.config'

import AppText from './AppText'
import BottomSheet, { type BottomSheetProps } from './BottomSheet'
import Button from './Button'

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'isDismissible'> {
	message?: string
	confirmLabel: string
	cancelLabel?: string
	/** The sheet stays open; the caller closes it when the action has succeeded. */
	onConfirm(): void
	isDestructive?: boolean
	isConfirmDisabled?: boolean
	/** Shows a spinner and disables dismissal. */
	isLoading?: boolean
}

const ConfirmSheet: FC<ConfirmSheetProps> = ({
	message,
	confirmLabel,
	cancelLabel,
	onConfirm,
	isDestructive,
	isConfirmDisabled,
	isLoading,
	children,
	...sheetProps
}) => {
	const { t } = useTranslation()

	return (
		<BottomSheet {...sheetProps} isDismissible={!isLoading}>
			{!!message && <AppText color='textBody'>{message}</AppText>}
			{children}
			<View style={styles.buttons}>
				<Button
					label={confirmLabel}
					variant={isDestructive ? 'destructive' : 'primary'}
					isDisabled={isConfirmDisabled}
					isLoading={isLoading}
					onPress={onConfirm}
				/>
				<Button
					label={cancelLabel ?? t('actions.cancel')}
					variant='secondary'
					isDisabled={isLoading}
					onPress={sheetProps.onClose}
				/>
			</View>
		</BottomSheet>
	)
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.md } })

export default ConfirmSheet
