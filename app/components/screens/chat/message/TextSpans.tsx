import type { TextSpan } from '@sealpost/core'
import { type FC, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { MONO_FONT_FAMILY } from '@/components/ui/AppText'

import { TYPOGRAPHY } from '@/config/theme.config'

import { TextSystemContext } from '@/providers/text-system.context'

interface TextSpansProps {
	spans: TextSpan[]
	linkColor: string
	onLinkPress?(url: string): void
}

const TextSpans: FC<TextSpansProps> = ({ spans, linkColor, onLinkPress }) => {
	const { Text } = useContext(TextSystemContext)

	return spans.map(({ text, url, ...format }, index) => {
		const style = [
			format.isBold && styles.bold,
			format.isItalic && styles.italic,
			format.isStrikethrough && styles.strikethrough,
			format.isCode && styles.code
		]
		return url && onLinkPress ? (
			<Text
				key={index}
				role='link'
				onPress={() => onLinkPress(url)}
				style={[style, styles.link, { color: linkColor }]}
			>
				{text}
			</Text>
		) : (
			<Text key={index} style={style}>
				{text}
			</Text>
		)
	})
}

const styles = StyleSheet.create({
	bold: { fontWeight: '700' },
	italic: { fontStyle: 'italic' },
	strikethrough: { textDecorationLine: 'line-through' },
	code: { fontFamily: MONO_FONT_FAMILY, fontSize: TYPOGRAPHY.mono.fontSize },
	link: { textDecorationLine: 'underline' }
})

export default TextSpans
