import { COINS, type Coin, SUPPORTED_COINS } from '@sealpost/core'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/ui/AppText'
import CoinLogo from '@/components/ui/CoinLogo'
import Icon from '@/components/ui/Icon'
import PressableSurface from '@/components/ui/PressableSurface'

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout'
import { useAppSelector } from '@/hooks/useStore'
import { createThemedStyles } from '@/hooks/useTheme'

import {
	selectVisibleCoins,
	selectWallet
} from '@/store/wallets/wallets.selector'

import BalanceText from './BalanceText'
import CoinName from './CoinName'
import CoinPickerSheet from './CoinPickerSheet'
import { useCoinFormatters } from './useCoinFormatters'

interface CoinFieldProps {
	/** Read by screen readers before the coin's name. */
	label: string
	isLabelShown?: boolean
	coin: Coin
	/** A coin that the picker omits. */
	excludedCoin?: Coin
	/** Base units that can be sent; replaces the balance. */
	availableAmount?: string | null
	onChange(coin: Coin): void
}

/** The chosen coin; a tap opens the picker of visible coins. */
const CoinField: FC<CoinFieldProps> = ({
	label,
	isLabelShown,
	coin,
	excludedCoin,
	availableAmount,
	onChange
}) => {
	const { t } = useTranslation(['wallets', 'common'])
	const { formatCoins } = useCoinFormatters()
	const styles = useStyles()
	const isNarrow = useIsNarrowLayout()
	const visibleCoins = useAppSelector(selectVisibleCoins)
	const wallet = useAppSelector(state => selectWallet(state, coin))
	const [isPickerOpen, setIsPickerOpen] = useState(false)
	// A bare amount beside the coin could be taken for the amount of the transfer.
	const balanceText = availableAmount
		? t('picker.available', { amount: formatCoins(availableAmount, coin) })
		: wallet.balance &&
			t('picker.balance', {
				amount: formatCoins(wallet.balance.amount, coin)
			})
	// Voice control finds a button by the text that it shows.
	const { name, contract } = COINS[coin]
	const visibleTexts = [
		name,
		contract && t('common:badges.erc20'),
		balanceText,
		!isNarrow && t('picker.change')
	]

	return (
		<View style={styles.field}>
			{isLabelShown && (
				<AppText aria-hidden variant='detailStrong' color='textBody'>
					{label}
				</AppText>
			)}
			<PressableSurface
				aria-label={`${label}: ${visibleTexts.filter(Boolean).join(' ')}`}
				fill='surface'
				pressedFill='surfaceElevated'
				onPress={() => setIsPickerOpen(true)}
				style={styles.card}
			>
				<CoinLogo coin={coin} />
				<View style={styles.text}>
					<CoinName coin={coin} />
					{balanceText ? (
						<AppText variant='detail' color='textBody' isTabular>
							{balanceText}
						</AppText>
					) : (
						<BalanceText
							wallet={wallet}
							variant='detail'
							color='textBody'
						/>
					)}
				</View>
				<View style={styles.action}>
					{!isNarrow && (
						<AppText variant='detailStrong' color='primaryText'>
							{t('picker.change')}
						</AppText>
					)}
					<Icon
						icon={ChevronRight}
						size='inline'
						color='primaryText'
					/>
				</View>
			</PressableSurface>
			<CoinPickerSheet
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				coins={visibleCoins.filter(option => option !== excludedCoin)}
				hiddenCoinCount={SUPPORTED_COINS.length - visibleCoins.length}
				selectedCoin={coin}
				onSelect={onChange}
			/>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	field: { gap: spacing.sm },
	card: {
		minHeight: 66,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.lg,
		paddingVertical: spacing.md,
		paddingHorizontal: spacing.xl,
		borderRadius: radii.card,
		borderWidth: 1,
		borderColor: colors.divider
	},
	text: { flex: 1 },
	action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs }
}))

export default CoinField
