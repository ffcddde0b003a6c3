import type { LucideIcon } from 'lucide-react-native'
import type { FC, PropsWithChildren } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

import type { Tone } from '@/config/theme.config'

import AppText from './AppText'
import IconTile from './IconTile'

interface EmptyStateProps extends PropsWithChildren {
	icon: LucideIcon
	title: string
	message?: string
	tone?: Tone
}

const EmptyState: FC<EmptyStateProps> = ({
	icon,
	title,
	message,
	tone,
	children
}) => {
	const styles = useStyles()

	return (
		<View style={styles.card}>
			<IconTile icon={icon} tone={tone} variant='emptyState' />
			<View style={styles.text}>
				<AppText role='heading' variant='label' align='center'>
					{title}
				</AppText>
				{!!message && (
					<AppText variant='detail' color='textBody' align='center'>
						{message}
					</AppText>
				)}
			</View>
			{children}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	card: {
		alignItems: 'center',
		gap: spacing.lg,
		padding: spacing.xxxl,
		borderRadius: radii.sheet,
		borderWidth: 1,
		borderStyle: 'dashed',
		borderColor: colors.outline,
		backgroundColor: colors.surface
	},
	text: { alignSelf: 'stretch', gap: spacing.xs }
}))

export default EmptyState
