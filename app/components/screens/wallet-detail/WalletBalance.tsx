import type { Coin } from '@sealpost/core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import StatusPill from '@/components/ui/StatusPill'
import AmountHeadline from '@/components/wallet/AmountHeadline'
import BalanceText from '@/components/wallet/BalanceText'
import { selectIsBalanceOutdated } from '@/components/wallet/balance-state.selector'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'

import { useAppSelector } from '@/hooks/useStore'

import { SPACING } from '@/config/theme.config'

import { selectWallet } from '@/store/wallets/wallets.selector'

const WalletBalance: FC<{ coin: Coin }> = ({ coin }) => {
	const { t } = useTranslation('wallets')
	const { formatCoins } = useCoinFormatters()
	const wallet = useAppSelector(state => selectWallet(state, coin))
	const isOutdated = useAppSelector(state =>
		selectIsBalanceOutdated(state, coin)
	)
	const { balance } = wallet

	return (
		<View style={styles.balance} testID='wallet-balance'>
			{balance ? (
				<AmountHeadline
					coin={coin}
					amount={balance.amount}
					isShortened
				/>
			) : (
				<BalanceText wallet={wallet} variant='display' />
			)}
			{balance && balance.incomingAmount !== '0' && (
				<StatusPill
					icon={Clock}
					tone='warning'
					label={t('balance.incoming', {
						amount: formatCoins(balance.incomingAmount, coin)
					})}
				/>
			)}
			{isOutdated && (
				<StatusPill
					icon={CircleAlert}
					tone='warning'
					label={t('balance.outdated')}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	balance: {
		minHeight: 64,
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.md
	}
})

export default WalletBalance
