import type { Coin } from '@sealpost/core'
import type { FC } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import CoinLogo from '@/components/ui/CoinLogo'

import { FONT_SCALES, SPACING } from '@/config/theme.config'

import FiatText from './FiatText'
import { getHeadlineVariant } from './get-headline-variant'
import { useCoinFormatters } from './useCoinFormatters'
import { useFiatValue } from './useFiatValue'

interface AmountHeadlineProps {
	coin: Coin
	/** Base units. */
	amount: string
	/** At most 8 decimals, as in lists. */
	isShortened?: boolean
	hasLogo?: boolean
	isStruckThrough?: boolean
}

const AmountHeadline: FC<AmountHeadlineProps> = ({
	coin,
	amount,
	isShortened,
	hasLogo,
	isStruckThrough
}) => {
	const { formatCoins, formatFullCoins } = useCoinFormatters()
	const text = (isShortened ? formatCoins : formatFullCoins)(amount, coin)
	const variant = getHeadlineVariant(text.length)
	const fiatValue = useFiatValue(coin, isStruckThrough ? null : amount)

	return (
		<View accessible style={styles.headline}>
			<View style={styles.amountLine}>
				{hasLogo && variant !== 'title' && (
					<CoinLogo coin={coin} size={36} />
				)}
				<AppText
					maxFontSizeMultiplier={FONT_SCALES.large}
					variant={variant}
					color={isStruckThrough ? 'textHint' : 'textPrimary'}
					align='center'
					isTabular
					style={[styles.amount, isStruckThrough && styles.struck]}
				>
					{text}
				</AppText>
			</View>
			<FiatText fiatValue={fiatValue} isStandalone />
		</View>
	)
}

const styles = StyleSheet.create({
	headline: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.xxs },
	amountLine: {
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.md
	},
	amount: { flexShrink: 1, minWidth: 0 },
	struck: { textDecorationLine: 'line-through' }
})

export default AmountHeadline
