import { COINS, type Coin } from '@sealpost/core'
import type { FC, PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Badge from '@/components/ui/Badge'

import { SPACING } from '@/config/theme.config'

/** The coin's name and, for a token, its badge. `children` follow on the same line. */
const CoinName: FC<PropsWithChildren<{ coin: Coin }>> = ({
	coin,
	children
}) => {
	const { t } = useTranslation()
	const { name, contract } = COINS[coin]

	return (
		<View style={styles.row}>
			<AppText variant='label' numberOfLines={1} style={styles.name}>
				{name}
			</AppText>
			{contract !== undefined && <Badge label={t('badges.erc20')} />}
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		columnGap: SPACING.sm
	},
	name: { flexShrink: 1 }
})

export default CoinName
