import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from './AppText'
import BottomSheet, { type BottomSheetProps } from './BottomSheet'
import Button from './Button'

interface ConfirmSheetProps extends Omit<
	BottomSheetProps,
	'isDismissible' | 'footer'
> {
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

	const buttons = (
		<>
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
		</>
	)

	return (
		<BottomSheet
			{...sheetProps}
			isDismissible={!isLoading}
			footer={buttons}
		>
			{!!message && <AppText color='textBody'>{message}</AppText>}
			{children}
		</BottomSheet>
	)
}

export default ConfirmSheet
