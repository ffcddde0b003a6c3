import type { Coin } from '@sealpost/core'
import Check from 'lucide-react-native/icons/check'
import type { FC } from 'react'

import CoinLogo from '@/components/ui/CoinLogo'
import Icon from '@/components/ui/Icon'
import ListRow from '@/components/ui/ListRow'

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout'
import { useAppSelector } from '@/hooks/useStore'
import { createThemedStyles } from '@/hooks/useTheme'

import { selectWallet } from '@/store/wallets/wallets.selector'

import BalanceText from './BalanceText'
import CoinName from './CoinName'

interface CoinOptionProps {
	coin: Coin
	isSelected: boolean
	onPress(): void
}

const CoinOption: FC<CoinOptionProps> = ({ coin, isSelected, onPress }) => {
	const styles = useStyles()
	const isNarrow = useIsNarrowLayout()
	const wallet = useAppSelector(state => selectWallet(state, coin))
	const balance = (
		<BalanceText
			wallet={wallet}
			variant='detail'
			color={wallet.balance?.amount === '0' ? 'textHint' : 'textPrimary'}
		/>
	)

	return (
		<ListRow
			role='radio'
			aria-checked={isSelected}
			minHeight={52}
			leading={<CoinLogo coin={coin} size={36} />}
			trailing={!isNarrow && balance}
			onPress={onPress}
			style={[styles.option, isSelected && styles.selected]}
		>
			<CoinName coin={coin}>
				{isSelected && (
					<Icon icon={Check} size='compact' color='primaryText' />
				)}
			</CoinName>
			{isNarrow && balance}
		</ListRow>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	option: { paddingLeft: spacing.md, borderRadius: radii.field },
	selected: { backgroundColor: colors.primaryContainer }
}))

export default CoinOption
