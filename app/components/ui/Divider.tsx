import type { FC } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

interface DividerProps {
	/** Distance from the left edge. */
	inset?: number
}

const Divider: FC<DividerProps> = ({ inset = 0 }) => {
	const styles = useStyles()
	return <View style={[styles.divider, { marginLeft: inset }]} />
}

const useStyles = createThemedStyles(({ colors }) => ({
	divider: { height: 1, backgroundColor: colors.divider }
}))

export default Divider
