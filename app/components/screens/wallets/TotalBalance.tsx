import CircleAlert from 'lucide-react-native/icons/circle-alert'
import History from 'lucide-react-native/icons/history'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual } from 'react-redux'

import AppText from '@/components/ui/AppText'
import Skeleton from '@/components/ui/Skeleton'
import StatusPill from '@/components/ui/StatusPill'
import { selectIsBalanceLoading } from '@/components/wallet/balance-state.selector'
import { getHeadlineVariant } from '@/components/wallet/get-headline-variant'

import { useFormatters } from '@/hooks/useFormatters'
import { useAppSelector } from '@/hooks/useStore'

import { FONT_SCALES, SPACING, TYPOGRAPHY } from '@/config/theme.config'

import { selectRate } from '@/store/rates/rates.selector'
import type { RootState } from '@/store/root.reducer'
import {
	selectTotalFiatValue,
	selectVisibleCoins,
	selectWallet
} from '@/store/wallets/wallets.selector'

const selectVisibleWallets = (state: RootState) =>
	selectVisibleCoins(state).map(coin => selectWallet(state, coin))

const selectIsTotalLoading = (state: RootState) =>
	selectVisibleCoins(state).some(
		coin =>
			selectRate(state, coin) !== null &&
			selectIsBalanceLoading(state, coin)
	)

/** Renders nothing without rates, since no total exists then. */
const TotalBalance: FC = () => {
	const { t } = useTranslation('wallets')
	const { formatChatListTime, formatFiat } = useFormatters()
	const total = useAppSelector(selectTotalFiatValue)
	const wallets = useAppSelector(selectVisibleWallets, shallowEqual)
	const isLoading = useAppSelector(selectIsTotalLoading)
	if (!total && !isLoading) return null

	const text = total ? formatFiat(total.value, total.currency) : ''
	const isIncomplete = wallets.some(
		({ balance, fiatValue }) => !fiatValue && balance?.amount !== '0'
	)
	const syncedAtMs = Math.min(
		...wallets.flatMap(({ balance }) => balance?.syncedAtMs ?? [])
	)

	return (
		<View accessible style={styles.total}>
			<AppText variant='detail' color='textBody'>
				{t('total.label')}
			</AppText>
			{total ? (
				<AppText
					variant={getHeadlineVariant(text.length)}
					color={total.isStale ? 'textStale' : 'textPrimary'}
					align='center'
					isTabular
					maxFontSizeMultiplier={FONT_SCALES.large}
					testID='total-balance'
				>
					{text}
				</AppText>
			) : (
				<Skeleton width={180} height={TYPOGRAPHY.display.lineHeight} />
			)}
			<View style={styles.notes}>
				{total?.isStale && (
					<StatusPill
						icon={History}
						label={t('ratesFrom', {
							time: formatChatListTime(total.fetchedAtMs)
						})}
					/>
				)}
				{total && isIncomplete && (
					<StatusPill
						icon={CircleAlert}
						label={t('total.incomplete')}
					/>
				)}
				{total && !total.isStale && !isIncomplete && (
					<AppText variant='caption' color='textHint' align='center'>
						{t('total.coinCount', { count: wallets.length })}
						{' · '}
						{t('total.updated', {
							time: formatChatListTime(syncedAtMs)
						})}
					</AppText>
				)}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	total: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
	notes: {
		minHeight: 24,
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.xs
	}
})

export default TotalBalance
