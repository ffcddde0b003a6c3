import type { Coin } from '@sealpost/core'
import Clock from 'lucide-react-native/icons/clock'
import Globe from 'lucide-react-native/icons/globe'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'

import { useAppSelector } from '@/hooks/useStore'

import type { AddressRecordStatus } from '@/types/wallet.type'

import type { RootState } from '@/store/root.reducer'
import { selectAddressRecordStatus } from '@/store/wallets/wallets.selector'

import FailureNotice from './FailureNotice'
import PublishAddressesSheet from './PublishAddressesSheet'
import { useAddressRecordCheck } from './useAddressRecordCheck'

const STATUSES_BY_PRIORITY = [
	'different',
	'unpublished',
	'unknown',
	'confirming'
] as const

/** `published` only when the record of every one of `coins` is. */
export function selectCombinedRecordStatus(
	state: RootState,
	coins: readonly Coin[]
): AddressRecordStatus {
	const statuses = coins.map(coin => selectAddressRecordStatus(state, coin))
	return (
		STATUSES_BY_PRIORITY.find(status => statuses.includes(status)) ??
		'published'
	)
}

/** Leads the user to published records for `coins`, which an in-chat transfer requires. */
const AddressRecordNotice: FC<{ coins: readonly Coin[] }> = ({ coins }) => {
	const { t } = useTranslation('wallets')
	const { hasFailed, checkRecords } = useAddressRecordCheck()
	const status = useAppSelector(state =>
		selectCombinedRecordStatus(state, coins)
	)
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	return (
		<>
			{status === 'unknown' && hasFailed && (
				<FailureNotice
					failure='network_unavailable'
					onRetry={checkRecords}
				/>
			)}
			{status !== 'unknown' && status !== 'published' && (
				<Notice
					tone='primary'
					icon={status === 'confirming' ? Clock : Globe}
					title={t(`records.notices.${status}.title`)}
					message={t(`records.notices.${status}.message`)}
				>
					{status !== 'confirming' && (
						<Button
							label={t('records.publish')}
							size='small'
							onPress={() => setIsSheetOpen(true)}
						/>
					)}
				</Notice>
			)}
			<PublishAddressesSheet
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	)
}

export default AddressRecordNotice
