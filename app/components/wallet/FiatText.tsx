import History from 'lucide-react-native/icons/history'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'

import { useFormatters } from '@/hooks/useFormatters'

import type { FiatValue } from '@/types/wallet.type'

import { SPACING } from '@/config/theme.config'

interface FiatTextProps {
	/** `null` renders nothing. */
	fiatValue: FiatValue | null
	/** For a value on its own line: adds "≈", and the time of a stale rate. */
	isStandalone?: boolean
}

const FiatText: FC<FiatTextProps> = ({ fiatValue, isStandalone }) => {
	const { t } = useTranslation('wallets')
	const { formatFiat, formatChatListTime } = useFormatters()
	if (!fiatValue) return null

	const { value, currency, isStale, fetchedAtMs } = fiatValue
	const amount = formatFiat(value, currency)
	const text = isStandalone ? `≈ ${amount}` : amount
	const rateTime = t('ratesFrom', { time: formatChatListTime(fetchedAtMs) })

	return (
		<View style={styles.row}>
			{isStale && <Icon icon={History} size='status' color='textStale' />}
			<AppText
				variant='detail'
				color={isStale ? 'textStale' : 'textHint'}
				isTabular
				style={styles.text}
			>
				{isStale && isStandalone ? `${text} · ${rateTime}` : text}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	row: {
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs
	},
	text: { flexShrink: 1 }
})

export default FiatText
