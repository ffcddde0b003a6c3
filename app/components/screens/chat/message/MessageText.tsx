import { parseMessageText } from '@sealpost/core'
import { type FC, useMemo } from 'react'

import TextBlocks, { type TextAppearance } from './TextBlocks'

/** Formatted text as native views. Nothing in it is loaded from the network. */
const MessageText: FC<TextAppearance & { text: string }> = ({
	text,
	...appearance
}) => {
	const blocks = useMemo(() => parseMessageText(text), [text])
	return <TextBlocks blocks={blocks} {...appearance} />
}

export default MessageText
