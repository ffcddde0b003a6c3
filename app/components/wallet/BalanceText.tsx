import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import AppText, { type AppTextProps } from '@/components/ui/AppText'
import Skeleton from '@/components/ui/Skeleton'

import { useAppSelector } from '@/hooks/useStore'

import type { Wallet } from '@/types/wallet.type'

import { TYPOGRAPHY } from '@/config/theme.config'

import { selectIsBalanceLoading } from './balance-state.selector'
import { useCoinFormatters } from './useCoinFormatters'

interface BalanceTextProps extends AppTextProps {
	wallet: Wallet
}

/** A balance that has not been read is a skeleton or a dash, never 0. */
const BalanceText: FC<BalanceTextProps> = ({ wallet, ...textProps }) => {
	const { t } = useTranslation('wallets')
	const { formatCoins } = useCoinFormatters()
	const { balance, coin } = wallet
	const isLoading = useAppSelector(state =>
		selectIsBalanceLoading(state, coin)
	)

	if (balance) {
		return (
			<AppText isTabular {...textProps}>
				{formatCoins(balance.amount, coin)}
			</AppText>
		)
	}
	if (isLoading)
		return textProps.variant === 'display' ? (
			<Skeleton width={180} height={TYPOGRAPHY.display.lineHeight} />
		) : (
			<Skeleton width={88} />
		)
	return (
		<AppText
			{...textProps}
			aria-label={t('balance.unknown')}
			color='textHint'
		>
			{`– ${coin}`}
		</AppText>
	)
}

export default BalanceText
