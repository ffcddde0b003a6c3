import SearchX from 'lucide-react-native/icons/search-x'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import EmptyState from '@/components/ui/EmptyState'
import ErrorState from '@/components/ui/ErrorState'
import SkeletonRows from '@/components/ui/SkeletonRows'

import { SPACING } from '@/config/theme.config'

interface SearchStatusProps {
	status: 'searching' | 'done' | 'failed'
	hasResults: boolean
	onRetry(): void
}

const SearchStatus: FC<SearchStatusProps> = ({
	status,
	hasResults,
	onRetry
}) => {
	const { t } = useTranslation('chats')

	if (status === 'failed')
		return (
			<View style={styles.card}>
				<ErrorState title={t('search.failed')} onRetry={onRetry} />
			</View>
		)
	if (hasResults) return null
	if (status === 'searching') return <SkeletonRows rowCount={3} />
	return (
		<View style={styles.card}>
			<EmptyState
				icon={SearchX}
				title={t('search.emptyTitle')}
				message={t('search.emptyMessage')}
			/>
		</View>
	)
}

const styles = StyleSheet.create({ card: { padding: SPACING.xl } })

export default SearchStatus
