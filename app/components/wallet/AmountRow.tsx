import type { Coin } from '@sealpost/core'
import type { FC } from 'react'

import type { ColorToken } from '@/config/theme.config'

import FiatText from './FiatText'
import SummaryRow from './SummaryRow'
import { useCoinFormatters } from './useCoinFormatters'
import { useFiatValue } from './useFiatValue'

interface AmountRowProps {
	label: string
	coin: Coin
	/** Base units. `null` shows a dash. */
	amount: string | null
	/** At most 8 decimals, as in lists. */
	isShortened?: boolean
	isTotal?: boolean
	valueColor?: ColorToken
}

/** A smaller fee would read as free. */
const MIN_SHOWN_FIAT_VALUE = 0.005

/** A `SummaryRow` for a coin amount and its fiat value. */
const AmountRow: FC<AmountRowProps> = ({
	coin,
	amount,
	isShortened,
	...rowProps
}) => {
	const { formatCoins, formatFullCoins } = useCoinFormatters()
	const formatValue = isShortened ? formatCoins : formatFullCoins
	const fiatValue = useFiatValue(coin, amount)

	return (
		<SummaryRow
			{...rowProps}
			value={amount === null ? '–' : formatValue(amount, coin)}
		>
			{fiatValue && fiatValue.value >= MIN_SHOWN_FIAT_VALUE && (
				<FiatText fiatValue={fiatValue} />
			)}
		</SummaryRow>
	)
}

export default AmountRow
