import type { FC } from 'react'
import { View } from 'react-native'

import AppText from '@/components/ui/AppText'

import { createThemedStyles } from '@/hooks/useTheme'

import { FONT_SCALES } from '@/config/theme.config'

/** A whole ADM address, inset in a card or a sheet. */
const AddressBox: FC<{ address: string }> = ({ address }) => (
	<View style={useStyles().box}>
		<AppText
			maxFontSizeMultiplier={FONT_SCALES.unbroken}
			variant='mono'
			align='center'
			selectable
		>
			{address}
		</AppText>
	</View>
)

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	box: {
		padding: spacing.lg,
		borderRadius: radii.field,
		backgroundColor: colors.screenBackground
	}
}))

export default AddressBox
