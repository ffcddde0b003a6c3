import type { FC } from 'react'

import TextBlocks, { type TextAppearance } from './TextBlocks'
import { useTextBlocks } from './useTextBlocks'

/** Formatted text as native views. Nothing in it is loaded from the network. */
const MessageText: FC<TextAppearance & { text: string }> = ({
	text,
	...appearance
}) => {
	const { blocks } = useTextBlocks(text)
	return <TextBlocks blocks={blocks} {...appearance} />
}

export default MessageText
