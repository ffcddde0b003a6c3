import type { FC } from 'react'
import { View } from 'react-native'

import { useFontScale } from '@/hooks/useFontScale'

import { TYPOGRAPHY, type TextVariant } from '@/config/theme.config'

import Icon, { type IconProps } from './Icon'

/** An icon that is centred on the first line of the `textVariant` text beside it. */
const FirstLineIcon: FC<IconProps & { textVariant: TextVariant }> = ({
	textVariant,
	...iconProps
}) => {
	const height = TYPOGRAPHY[textVariant].lineHeight * useFontScale()

	return (
		<View style={{ height, justifyContent: 'center' }}>
			<Icon {...iconProps} />
		</View>
	)
}

export default FirstLineIcon
