import {
	Children,
	type FC,
	Fragment,
	type PropsWithChildren,
	type ReactNode,
	isValidElement
} from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

import Divider from './Divider'
import SectionTitle from './SectionTitle'

interface CardProps extends PropsWithChildren {
	overline?: string
	/** `rows` removes the padding and puts a divider between the children. */
	variant?: 'padded' | 'rows'
	/** For `rows`. The default aligns a divider with the title of a `SettingsRow`. */
	dividerInset?: number
	style?: StyleProp<ViewStyle>
	testID?: string
}

const SETTINGS_TITLE_INSET = 64

function separateRows(rows: ReactNode, dividerInset: number) {
	return Children.toArray(rows)
		.filter(isValidElement)
		.map((row, index) => (
			<Fragment key={row.key}>
				{index > 0 && <Divider inset={dividerInset} />}
				{row}
			</Fragment>
		))
}

const Card: FC<CardProps> = ({
	overline,
	variant = 'padded',
	dividerInset = SETTINGS_TITLE_INSET,
	style,
	testID,
	children
}) => {
	const styles = useStyles()

	return (
		<View style={styles.section} testID={testID}>
			{!!overline && (
				<SectionTitle style={styles.overline}>{overline}</SectionTitle>
			)}
			<View style={[styles.card, styles[variant], style]}>
				{variant === 'rows'
					? separateRows(children, dividerInset)
					: children}
			</View>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	section: { gap: spacing.md },
	overline: { paddingHorizontal: spacing.xs },
	card: {
		borderRadius: radii.card,
		borderWidth: 1,
		borderColor: colors.divider,
		backgroundColor: colors.surface
	},
	padded: { padding: spacing.xl, gap: spacing.lg },
	rows: { overflow: 'hidden' }
}))

export default Card
