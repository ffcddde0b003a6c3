import type { Coin } from '@sealpost/core'
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import EmptyState from '@/components/ui/EmptyState'
import ErrorState from '@/components/ui/ErrorState'
import SkeletonRows from '@/components/ui/SkeletonRows'

import { SPACING } from '@/config/theme.config'

import type { HistoryStatus } from '@/store/transfers/transfers.slice'

interface HistoryFooterProps {
	coin: Coin
	status: HistoryStatus
	isEmpty: boolean
	isReachable: boolean
	onRetry(): void
}

/** The loading, empty and error states below the loaded rows. */
const HistoryFooter: FC<HistoryFooterProps> = ({
	coin,
	status,
	isEmpty,
	isReachable,
	onRetry
}) => {
	const { t } = useTranslation('wallets')

	if (status === 'loading_older')
		return <SkeletonRows rowCount={1} avatarSize={40} />
	if (status === 'loading' && isEmpty)
		return <SkeletonRows rowCount={3} avatarSize={40} />
	// The banner already explains saved rows without a connection.
	if (status === 'error' && (isEmpty || isReachable)) {
		return (
			<View style={styles.state}>
				<ErrorState
					title={t('detail.errorTitle')}
					message={t('detail.errorMessage')}
					onRetry={onRetry}
				/>
			</View>
		)
	}
	if (!isEmpty) return null
	return (
		<View style={styles.state}>
			<EmptyState
				icon={ArrowDownUp}
				title={t('detail.emptyTitle')}
				message={t('detail.emptyMessage', { coin })}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	state: { padding: SPACING.xl, paddingTop: SPACING.md }
})

export default HistoryFooter
