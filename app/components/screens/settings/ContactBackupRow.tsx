import { ADM_MINIMUM_FEE } from '@sealpost/core'
import BookUser from 'lucide-react-native/icons/book-user'
import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/ui/AppText'
import BottomSheet from '@/components/ui/BottomSheet'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'
import SettingsRow from '@/components/ui/SettingsRow'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'

import { useContactBackup } from './useContactBackup'

const STATE_TONES = {
	upToDate: 'success',
	changed: 'primary',
	pending: 'primary',
	failed: 'error'
} as const

const ContactBackupRow: FC = () => {
	const { t } = useTranslation('settings')
	const { formatCoins } = useCoinFormatters()
	const {
		state,
		changedCount,
		failure,
		isSubmitting,
		submitBackup,
		clearFailure
	} = useContactBackup()
	const [isOpen, setIsOpen] = useState(false)

	const openSheet = () => {
		clearFailure()
		setIsOpen(true)
	}

	return (
		<>
			<SettingsRow
				icon={BookUser}
				title={t('backup.title')}
				value={t(`backup.values.${state}`, { total: changedCount })}
				valueColor={state === 'failed' ? 'errorText' : 'textHint'}
				onPress={openSheet}
			/>
			<BottomSheet
				isOpen={isOpen}
				title={t('backup.title')}
				isDismissible={!isSubmitting}
				onClose={() => setIsOpen(false)}
			>
				<AppText color='textBody'>{t('backup.message')}</AppText>
				<Notice
					tone={STATE_TONES[state]}
					title={t(`backup.states.${state}`, { count: changedCount })}
				/>
				{(state === 'changed' || state === 'failed') && (
					<>
						{failure && (
							<Notice
								tone={
									failure === 'offline' ? 'warning' : 'error'
								}
								title={t(`backup.failures.${failure}`)}
							/>
						)}
						<Button
							label={t('backup.submit', {
								fee: formatCoins(ADM_MINIMUM_FEE, 'ADM')
							})}
							isDisabled={failure === 'offline'}
							isLoading={isSubmitting}
							onPress={() => void submitBackup()}
						/>
					</>
				)}
			</BottomSheet>
		</>
	)
}

export default ContactBackupRow
