import { MAX_MESSAGE_CODE_POINT_COUNT } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'

import { useFormatters } from '@/hooks/useFormatters'

import { FONT_SCALES, SPACING } from '@/config/theme.config'

const COUNTER_THRESHOLD = 900
/** Aligns the hint with the text of the input. */
const HINT_INSET = 64

const ComposerHint: FC<{ fee: bigint; codePointCount: number }> = ({
	fee,
	codePointCount
}) => {
	const { t } = useTranslation('chat')
	const { formatAmount, formatInteger } = useFormatters()

	return (
		<View style={styles.row}>
			<AppText
				maxFontSizeMultiplier={FONT_SCALES.large}
				variant='caption'
				color='textHint'
				isTabular
			>
				{t('composer.fee', { fee: formatAmount(fee, 'ADM') })}
			</AppText>
			{codePointCount >= COUNTER_THRESHOLD && (
				<AppText
					maxFontSizeMultiplier={FONT_SCALES.large}
					variant='caption'
					color={
						codePointCount > MAX_MESSAGE_CODE_POINT_COUNT
							? 'errorText'
							: 'textHint'
					}
					isTabular
				>
					{t('composer.counter', {
						current: formatInteger(codePointCount),
						total: formatInteger(MAX_MESSAGE_CODE_POINT_COUNT)
					})}
				</AppText>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		columnGap: SPACING.md,
		paddingTop: SPACING.xxs,
		paddingLeft: HINT_INSET
	}
})

export default ComposerHint
