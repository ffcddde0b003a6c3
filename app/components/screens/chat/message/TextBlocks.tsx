import { type TextBlock, getTextDirection } from '@sealpost/core'
import type { FC, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'

import { useTheme } from '@/hooks/useTheme'

import { type ColorToken, SPACING } from '@/config/theme.config'

import TextSpans from './TextSpans'

export interface TextAppearance {
	color: ColorToken
	variant?: 'body' | 'detail'
	/** Links are plain text without it. */
	onLinkPress?(url: string): void
}

interface TextBlocksProps extends TextAppearance {
	blocks: TextBlock[]
	/** An inline view that follows the last block, which must be a paragraph. */
	trailing?: ReactNode
}

const TextBlocks: FC<TextBlocksProps> = ({
	blocks,
	trailing,
	...appearance
}) => {
	const { colors } = useTheme()
	const { color, variant, onLinkPress } = appearance
	const accentColor = colors[color === 'onPrimary' ? color : 'primaryText']

	function renderBlock(block: TextBlock, index: number): ReactNode {
		switch (block.kind) {
			case 'paragraph': {
				const text = block.spans.map(span => span.text).join('')
				return (
					<AppText
						key={index}
						variant={variant}
						color={color}
						style={styles[getTextDirection(text)]}
					>
						<TextSpans
							spans={block.spans}
							linkColor={accentColor}
							onLinkPress={onLinkPress}
						/>
						{index === blocks.length - 1 && trailing}
					</AppText>
				)
			}
			case 'code':
				return (
					<AppText key={index} variant='mono' color={color}>
						{block.text}
					</AppText>
				)
			case 'quote':
				return (
					<View
						key={index}
						style={[styles.quote, { borderColor: accentColor }]}
					>
						<TextBlocks blocks={block.blocks} {...appearance} />
					</View>
				)
			case 'list':
				return (
					<View key={index}>
						{block.items.map((item, itemIndex) => (
							<View key={itemIndex} style={styles.listItem}>
								<AppText variant={variant} color={color}>
									{item.marker}
								</AppText>
								<TextBlocks
									blocks={item.blocks}
									{...appearance}
								/>
							</View>
						))}
					</View>
				)
		}
	}

	return <View style={styles.blocks}>{blocks.map(renderBlock)}</View>
}

const styles = StyleSheet.create({
	blocks: { flexShrink: 1, gap: SPACING.md },
	ltr: { writingDirection: 'ltr', textAlign: 'left' },
	rtl: { writingDirection: 'rtl', textAlign: 'right' },
	quote: { paddingLeft: SPACING.md, borderLeftWidth: 3 },
	listItem: { flexDirection: 'row', gap: SPACING.sm }
})

export default TextBlocks
