import type { FC } from 'react'

import AppText from '@/components/ui/AppText'

import type { MessageSummary } from '@/types/message.type'

import type { ColorToken } from '@/config/theme.config'

import { useMessagePreview } from './useMessagePreview'

/** One line that stands for `message` in a quote or a reply preview. */
const PreviewText: FC<{ message: MessageSummary; color: ColorToken }> = ({
	message,
	color
}) => {
	const { title, text } = useMessagePreview(message)

	return (
		<AppText variant='detail' color={color} numberOfLines={1}>
			{[title, text].filter(Boolean).join(' · ')}
		</AppText>
	)
}

export default PreviewText
