import type { FC, PropsWithChildren } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

import AppText from './AppText'
import FieldError from './FieldError'

export interface FieldTexts {
	label: string
	/** Follows the label in parentheses, such as "optional". */
	labelNote?: string
	/** Shown below the frame while there is no `error`. */
	hint?: string
	error?: string
	errorDetail?: string
}

interface FieldProps extends FieldTexts, PropsWithChildren {
	isFocused: boolean
	frameStyle?: StyleProp<ViewStyle>
}

/** The label, frame and error of an input. */
const Field: FC<FieldProps> = ({
	label,
	labelNote,
	hint,
	error,
	errorDetail,
	isFocused,
	frameStyle,
	children
}) => {
	const styles = useStyles()

	return (
		<View style={styles.field}>
			<AppText variant='detailStrong' color='textBody'>
				{label}
				{!!labelNote && (
					<AppText
						variant='detail'
						color='textHint'
					>{` (${labelNote})`}</AppText>
				)}
			</AppText>
			<View style={[styles.frame, frameStyle]}>
				{/* A separate layer, so that a wider border does not move the content. */}
				<View
					style={[
						styles.border,
						isFocused && styles.focusedBorder,
						!!error && styles.errorBorder
					]}
				/>
				{children}
			</View>
			{!!error && <FieldError message={error} detail={errorDetail} />}
			{!error && !!hint && (
				<AppText variant='detail' color='textHint'>
					{hint}
				</AppText>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	field: { gap: spacing.sm },
	frame: {
		minHeight: 52,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.lg,
		paddingHorizontal: spacing.xl,
		borderRadius: radii.field,
		backgroundColor: colors.surface
	},
	border: {
		position: 'absolute',
		inset: 0,
		pointerEvents: 'none',
		borderRadius: radii.field,
		borderWidth: 1,
		borderColor: colors.outline
	},
	focusedBorder: { borderWidth: 2, borderColor: colors.primaryText },
	errorBorder: { borderWidth: 2, borderColor: colors.errorText }
}))

export default Field
