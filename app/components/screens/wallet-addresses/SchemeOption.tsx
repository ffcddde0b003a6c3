import { type DerivationScheme, SUPPORTED_COINS } from '@sealpost/core'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { shallowEqual } from 'react-redux'

import AppText from '@/components/ui/AppText'
import CoinLogo from '@/components/ui/CoinLogo'
import Divider from '@/components/ui/Divider'
import Icon from '@/components/ui/Icon'
import PressableSurface from '@/components/ui/PressableSurface'
import BalanceText from '@/components/wallet/BalanceText'

import { useAppSelector } from '@/hooks/useStore'
import { createThemedStyles } from '@/hooks/useTheme'

import {
	selectFundedCoins,
	selectWallet
} from '@/store/wallets/wallets.selector'

interface SchemeOptionProps {
	scheme: DerivationScheme
	isSelected: boolean
	onSelect(): void
}

/** One set of addresses with the coins that it holds. ADM is the same in both sets. */
const SchemeOption: FC<SchemeOptionProps> = ({
	scheme,
	isSelected,
	onSelect
}) => {
	const { t } = useTranslation('wallets')
	const styles = useStyles()
	const fundedWallets = useAppSelector(
		state =>
			selectFundedCoins(state, scheme).map(coin =>
				selectWallet(state, coin, scheme)
			),
		shallowEqual
	)
	const hasUnreadBalances = useAppSelector(state =>
		SUPPORTED_COINS.some(
			coin => coin !== 'ADM' && !selectWallet(state, coin, scheme).balance
		)
	)

	return (
		<PressableSurface
			role='radio'
			aria-checked={isSelected}
			fill='surface'
			pressedFill='surfaceElevated'
			onPress={() => !isSelected && onSelect()}
			style={[styles.option, isSelected && styles.selectedOption]}
		>
			<View style={styles.heading}>
				<View style={styles.text}>
					<AppText variant='label'>
						{t(`addresses.schemes.${scheme}.name`)}
					</AppText>
					<AppText variant='detail' color='textBody'>
						{t(`addresses.schemes.${scheme}.description`)}
					</AppText>
				</View>
				<Icon
					icon={isSelected ? CircleCheck : Circle}
					size='tab'
					color={isSelected ? 'primaryText' : 'outline'}
				/>
			</View>
			<Divider />
			<View style={styles.balances}>
				{fundedWallets.map(wallet => (
					<View key={wallet.coin} style={styles.balance}>
						<CoinLogo coin={wallet.coin} size={20} />
						<BalanceText wallet={wallet} variant='detail' />
					</View>
				))}
				{(hasUnreadBalances || fundedWallets.length === 0) && (
					<AppText variant='detail' color='textHint'>
						{t(
							hasUnreadBalances
								? 'addresses.unreadBalances'
								: 'addresses.noCoins'
						)}
					</AppText>
				)}
			</View>
		</PressableSurface>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	option: {
		gap: spacing.lg,
		padding: spacing.xl,
		borderRadius: radii.card,
		borderWidth: 1,
		borderColor: colors.divider
	},
	selectedOption: { borderColor: colors.primaryText },
	heading: { flexDirection: 'row', gap: spacing.lg },
	text: { flex: 1 },
	balances: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		rowGap: spacing.md,
		columnGap: spacing.xl
	},
	balance: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm }
}))

export default SchemeOption
