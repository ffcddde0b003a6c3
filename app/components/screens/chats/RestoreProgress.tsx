import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/ui/Banner'
import BannerSlot from '@/components/ui/BannerSlot'

import { useFormatters } from '@/hooks/useFormatters'
import { useAppSelector } from '@/hooks/useStore'

import { selectRestoreProgress } from '@/store/chats/chats.selector'
import { selectIsNetworkReachable } from '@/store/connection/connection.selector'

/** Hidden without a connection: the restore pauses then, and the connection banner says why. */
const RestoreProgress: FC = () => {
	const { t } = useTranslation(['chats', 'common'])
	const { formatInteger } = useFormatters()
	const progress = useAppSelector(selectRestoreProgress)
	const isOnline = useAppSelector(state =>
		selectIsNetworkReachable(state, 'ADM')
	)

	return (
		<BannerSlot>
			{progress && isOnline && (
				<Banner
					tone='primary'
					title={t('restore.title')}
					message={t('common:progress', {
						current: formatInteger(progress.restoredCount),
						total: formatInteger(progress.totalCount)
					})}
				/>
			)}
		</BannerSlot>
	)
}

export default RestoreProgress
