import { NETWORKS } from '@sealpost/core'
import Globe from 'lucide-react-native/icons/globe'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/ui/AppText'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import PublishAddressesSheet from '@/components/wallet/PublishAddressesSheet'
import { useAddressRecordCheck } from '@/components/wallet/useAddressRecordCheck'

import { useAppSelector } from '@/hooks/useStore'

import { selectAddressPublication } from '@/store/wallets/wallets.selector'

import AddressRecordRow from './AddressRecordRow'

/** The publication status of each address of the active scheme. */
const AddressRecords: FC = () => {
	const { t } = useTranslation(['wallets', 'common'])
	const { hasFailed, checkRecords } = useAddressRecordCheck()
	const { networks } = useAppSelector(selectAddressPublication)
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	return (
		<>
			<Card variant='rows' overline={t('records.title')}>
				{NETWORKS.filter(network => network !== 'ADM').map(network => (
					<AddressRecordRow key={network} network={network} />
				))}
			</Card>
			<AppText variant='detail' color='textHint'>
				{t('records.hint')}
			</AppText>
			{hasFailed && (
				<Notice
					tone='error'
					title={t('records.checkFailed')}
					action={{
						label: t('common:actions.tryAgain'),
						onPress: checkRecords
					}}
				/>
			)}
			{networks.length > 0 && (
				<Button
					label={t('records.publish')}
					icon={Globe}
					onPress={() => setIsSheetOpen(true)}
				/>
			)}
			<PublishAddressesSheet
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	)
}

export default AddressRecords
