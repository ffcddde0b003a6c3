import { Buffer } from 'buffer'
import { Image } from 'expo-image'
import { type FC, memo } from 'react'
import { View } from 'react-native'

interface SvgImageProps {
	markup: string
	size: number
}

/** A decorative square image. The cache is in memory, so that no avatar of a contact reaches the disk. */
const SvgImage: FC<SvgImageProps> = ({ markup, size }) => {
	// Android decodes a data URI only in base64.
	const uri = `data:image/svg+xml;base64,${Buffer.from(markup).toString('base64')}`

	return (
		<View aria-hidden>
			<Image
				source={{ uri }}
				alt=''
				cachePolicy='memory'
				style={{ width: size, height: size }}
			/>
		</View>
	)
}

export default memo(SvgImage)
