import { COINS, type Coin } from '@sealpost/core'
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import ButtonRow from '@/components/ui/ButtonRow'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout'
import { useAppSelector } from '@/hooks/useStore'

import { selectIsNetworkReachable } from '@/store/connection/connection.selector'
import { selectVisibleCoins } from '@/store/wallets/wallets.selector'

/** Send and Receive, for `coin` or for any visible coin. */
const WalletActions: FC<{ coin?: Coin }> = ({ coin }) => {
	const { t } = useTranslation('wallets')
	const navigation = useAppNavigation()
	// Without the icons, both buttons fit on one line of a narrow window.
	const hasIcons = !useIsNarrowLayout()
	const canSend = useAppSelector(state =>
		(coin ? [coin] : selectVisibleCoins(state)).some(candidate =>
			selectIsNetworkReachable(state, COINS[candidate].network)
		)
	)

	return (
		<ButtonRow>
			<Button
				label={t('send')}
				icon={hasIcons ? ArrowUpRight : undefined}
				isDisabled={!canSend}
				onPress={() => navigation.navigate('SendTransfer', { coin })}
			/>
			<Button
				label={t('receive')}
				icon={hasIcons ? ArrowDownLeft : undefined}
				variant='tonal'
				onPress={() => navigation.navigate('Receive', { coin })}
			/>
		</ButtonRow>
	)
}

export default WalletActions
