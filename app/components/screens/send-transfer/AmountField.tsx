import type { Coin } from '@sealpost/core'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import AppTextInput from '@/components/ui/AppTextInput'
import Chip from '@/components/ui/Chip'
import Field from '@/components/ui/Field'
import FiatText from '@/components/wallet/FiatText'
import { getHeadlineVariant } from '@/components/wallet/get-headline-variant'
import { useFiatValue } from '@/components/wallet/useFiatValue'
import { useFieldErrorTexts } from '@/components/wallet/useFieldErrorTexts'

import { useFormatters } from '@/hooks/useFormatters'

import type { TransferQuote } from '@/types/transfer.type'

import {
	FONT_SCALES,
	MIN_TOUCH_SIZE,
	SPACING,
	TYPOGRAPHY
} from '@/config/theme.config'

interface AmountFieldProps {
	coin: Coin
	text: string
	quote: TransferQuote | null
	/** Base units that Max leaves for fees that the quote does not include. */
	reservedAmount?: bigint
	onChangeText(text: string): void
}

const PLACEHOLDER = '0'
/** The width of the ticker and the Max button, in characters of the amount. */
const RESERVED_LENGTH = 7
/** A longer amount takes the whole width, and Max moves below it. */
const MAX_LENGTH_BESIDE_BUTTON = 12

const AmountField: FC<AmountFieldProps> = ({
	coin,
	text,
	quote,
	reservedAmount = 0n,
	onChangeText
}) => {
	const { t } = useTranslation('send')
	const { formatInputAmount } = useFormatters()
	const fiatValue = useFiatValue(
		coin,
		text === '' ? '0' : (quote?.amount ?? null)
	)
	const maxAmount = BigInt(quote?.maxAmount ?? 0) - reservedAmount
	const errorTexts = useFieldErrorTexts({
		text,
		coin,
		maxAmount: quote?.maxAmount,
		error: quote?.fieldErrors.amount
	})
	const [isFocused, setIsFocused] = useState(false)
	const variant = getHeadlineVariant(text.length + RESERVED_LENGTH)
	const isLong = text.length > MAX_LENGTH_BESIDE_BUTTON

	return (
		<Field
			label={t('amount.label')}
			{...errorTexts}
			isFocused={isFocused}
			frameStyle={styles.frame}
		>
			<View style={styles.column}>
				<View style={styles.amountLine}>
					{/* An invisible copy of the text places the ticker; the input covers the whole line. */}
					<AppText
						aria-hidden
						variant={variant}
						maxFontSizeMultiplier={FONT_SCALES.large}
						isTabular
						style={styles.measuredText}
					>
						{text || PLACEHOLDER}
					</AppText>
					<AppText
						variant='title'
						color='textHint'
						maxFontSizeMultiplier={FONT_SCALES.large}
					>
						{coin}
					</AppText>
					<AppTextInput
						aria-label={t('amount.label')}
						accessibilityHint={errorTexts.error}
						value={text}
						onChangeText={onChangeText}
						onFocus={() => setIsFocused(true)}
						onBlur={() => setIsFocused(false)}
						placeholder={PLACEHOLDER}
						inputMode='decimal'
						multiline
						scrollEnabled={false}
						submitBehavior='blurAndSubmit'
						maxFontSizeMultiplier={FONT_SCALES.large}
						style={[TYPOGRAPHY[variant], styles.input]}
					/>
				</View>
				<View style={[styles.fiatLine, isLong && styles.buttonLine]}>
					<FiatText fiatValue={fiatValue} isStandalone />
				</View>
			</View>
			<View style={isLong && styles.cornerButton}>
				<Chip
					label={t('amount.max')}
					variant='tonal'
					isDisabled={maxAmount <= 0n}
					onPress={() =>
						onChangeText(formatInputAmount(maxAmount, coin))
					}
				/>
			</View>
		</Field>
	)
}

const styles = StyleSheet.create({
	frame: { minHeight: 104, paddingVertical: SPACING.lg },
	column: { flex: 1 },
	amountLine: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'baseline',
		columnGap: SPACING.md
	},
	measuredText: { maxWidth: '100%', opacity: 0 },
	input: {
		position: 'absolute',
		inset: 0,
		paddingTop: 0,
		textAlignVertical: 'top',
		fontVariant: ['tabular-nums']
	},
	fiatLine: { minHeight: TYPOGRAPHY.detail.lineHeight },
	buttonLine: { minHeight: 36, justifyContent: 'center', width: '65%' },
	cornerButton: {
		position: 'absolute',
		right: SPACING.xl,
		bottom: SPACING.lg
	}
})

export default AmountField
