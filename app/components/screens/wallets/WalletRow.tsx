import type { Coin } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import CoinLogo from '@/components/ui/CoinLogo'
import ListRow from '@/components/ui/ListRow'
import BalanceText from '@/components/wallet/BalanceText'
import CoinName from '@/components/wallet/CoinName'
import FiatText from '@/components/wallet/FiatText'
import { MAX_TRAILING_AMOUNT_LENGTH } from '@/components/wallet/amount-length.constant'
import { selectIsBalanceOutdated } from '@/components/wallet/balance-state.selector'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'

import { useFormatters } from '@/hooks/useFormatters'
import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { useAppSelector } from '@/hooks/useStore'

import { selectUnitPrice } from '@/store/rates/rates.selector'
import { selectWallet } from '@/store/wallets/wallets.selector'

interface WalletRowProps {
	coin: Coin
	hasDivider: boolean
	onPress(): void
}

const WalletRow: FC<WalletRowProps> = ({ coin, hasDivider, onPress }) => {
	const { t } = useTranslation('wallets')
	const { formatUnitPrice } = useFormatters()
	const { formatCoins } = useCoinFormatters()
	const isLargeFont = useIsLargeFont()
	const wallet = useAppSelector(state => selectWallet(state, coin))
	const isOutdated = useAppSelector(state =>
		selectIsBalanceOutdated(state, coin)
	)
	const price = useAppSelector(state => selectUnitPrice(state, coin))
	const balanceLength = formatCoins(wallet.balance?.amount ?? 0n, coin).length
	const isStacked = isLargeFont || balanceLength > MAX_TRAILING_AMOUNT_LENGTH

	const amounts = (
		<View style={!isStacked && styles.trailingAmounts}>
			<BalanceText
				wallet={wallet}
				variant='label'
				align={isStacked ? 'left' : 'right'}
			/>
			<FiatText fiatValue={wallet.fiatValue} />
		</View>
	)

	return (
		<ListRow
			leading={<CoinLogo coin={coin} />}
			trailing={!isStacked && amounts}
			hasDivider={hasDivider}
			onPress={onPress}
			testID={`wallet-${coin}`}
		>
			<CoinName coin={coin} />
			{isOutdated && (
				<AppText variant='detail' color='warningText'>
					{t('balance.outdated')}
				</AppText>
			)}
			{!isOutdated && !isStacked && price && (
				<AppText
					variant='detail'
					color={price.isStale ? 'textStale' : 'textHint'}
					isTabular
				>
					{formatUnitPrice(price.value, price.currency)}
				</AppText>
			)}
			{isStacked && amounts}
		</ListRow>
	)
}

const styles = StyleSheet.create({
	trailingAmounts: { maxWidth: '65%', alignItems: 'flex-end' }
})

export default WalletRow
