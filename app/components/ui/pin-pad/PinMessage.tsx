import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { FC } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

import AppText from '../AppText'
import Icon from '../Icon'

export interface PinMessageProps {
	title?: string
	hint?: string
	/** Replaces `title` and `hint`. */
	error?: string
	errorIcon?: LucideIcon
}

/** Keeps its height when empty, so that a message does not move the keys. */
const PinMessage: FC<PinMessageProps> = ({
	title,
	hint,
	error,
	errorIcon = CircleAlert
}) => {
	const styles = useStyles()

	return (
		<View style={styles.area}>
			{error ? (
				<View accessible role='alert' style={styles.errorPill}>
					<Icon icon={errorIcon} size='inline' color='errorText' />
					<AppText
						variant='detailStrong'
						color='errorText'
						isTabular
						style={styles.errorText}
					>
						{error}
					</AppText>
				</View>
			) : (
				<>
					{!!title && (
						<AppText variant='label' align='center'>
							{title}
						</AppText>
					)}
					{!!hint && (
						<AppText
							variant='detail'
							color='textHint'
							align='center'
						>
							{hint}
						</AppText>
					)}
				</>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	area: { minHeight: 42, alignItems: 'center', justifyContent: 'center' },
	errorPill: {
		minHeight: 40,
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.md,
		paddingHorizontal: spacing.xl,
		borderRadius: 20,
		backgroundColor: colors.errorContainer
	},
	errorText: { flexShrink: 1 }
}))

export default PinMessage
