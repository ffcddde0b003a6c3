import type { FC } from 'react'
import { View } from 'react-native'

import BrandMark from '@/components/ui/BrandMark'

import { createThemedStyles } from '@/hooks/useTheme'

/** Continues the splash screen, and hides the app's content in the app switcher. */
const BrandCover: FC = () => {
	const styles = useStyles()

	return (
		<View style={styles.cover} testID='brand-cover'>
			<BrandMark size={112} />
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	cover: {
		position: 'absolute',
		inset: 0,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.screenBackground
	}
}))

export default BrandCover
