import type { FC } from 'react'
import { View } from 'react-native'

import AppText from '@/components/ui/AppText'

import { createThemedStyles } from '@/hooks/useTheme'

/** A centred label between messages, such as a date. */
const ListPill: FC<{ label: string }> = ({ label }) => {
	const styles = useStyles()

	return (
		<View style={styles.pill}>
			<AppText variant='caption' color='textHint' align='center'>
				{label}
			</AppText>
		</View>
	)
}

const useStyles = createThemedStyles(
	({ colorScheme, colors, spacing, radii }) => ({
		pill: {
			alignSelf: 'center',
			marginTop: spacing.lg,
			marginHorizontal: spacing.section,
			paddingVertical: spacing.xs,
			paddingHorizontal: spacing.lg,
			borderRadius: radii.field,
			backgroundColor:
				colorScheme === 'dark' ? colors.surface : colors.surfaceElevated
		}
	})
)

export default ListPill
