import BadgeCheck from 'lucide-react-native/icons/badge-check'
import CameraOff from 'lucide-react-native/icons/camera-off'
import KeyRound from 'lucide-react-native/icons/key-round'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Screen from '@/components/layout/Screen'
import StackHeader from '@/components/layout/StackHeader'
import { useOwnIdentity } from '@/components/screens/my-qr/useOwnIdentity'
import AppText from '@/components/ui/AppText'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import EmptyState from '@/components/ui/EmptyState'
import Notice from '@/components/ui/Notice'
import QrCode from '@/components/ui/QrCode'
import QrScanner from '@/components/ui/QrScanner'

import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation'
import { usePartner } from '@/hooks/usePartner'

import SafetyCode from './SafetyCode'
import { useKeyVerification } from './useKeyVerification'

const QR_SIZE = 200

const VerifyKey: FC = () => {
	const { t } = useTranslation(['chats', 'common'])
	const navigation = useAppNavigation()
	const { address } = useRouteParams<'VerifyKey'>()
	const { name, isVerified } = usePartner(address)
	const ownUri = useOwnIdentity().uri
	const {
		safetyCode,
		scanState,
		setScanState,
		checkScannedCode,
		setVerified
	} = useKeyVerification(address)
	const header = (
		<StackHeader title={t('verify.title')} onBack={navigation.goBack} />
	)

	if (safetyCode === null)
		return (
			<Screen header={header}>
				<EmptyState
					icon={KeyRound}
					title={t('verify.noKeyTitle')}
					message={t('verify.noKeyMessage')}
				/>
			</Screen>
		)

	const footer = isVerified ? (
		<Button
			label={t('verify.unmark')}
			variant='secondary'
			onPress={() => setVerified(false)}
		/>
	) : (
		<>
			<Button
				label={t('verify.scan')}
				icon={ScanLine}
				isDisabled={!safetyCode}
				onPress={() => setScanState('scanning')}
			/>
			<Button
				label={t('verify.mark')}
				variant='secondary'
				isDisabled={!safetyCode}
				onPress={() => setVerified(true)}
			/>
		</>
	)

	return (
		<Screen header={header} footer={footer}>
			{isVerified && (
				<Notice
					tone='success'
					icon={BadgeCheck}
					title={t('verify.verified')}
				/>
			)}
			{scanState === 'mismatch' && (
				<Notice
					tone='error'
					title={t('verify.mismatchTitle')}
					message={t('verify.mismatchMessage')}
				/>
			)}
			{scanState === 'denied' && (
				<Notice
					tone='warning'
					icon={CameraOff}
					title={t('common:scanner.deniedTitle')}
					message={t('verify.cameraDenied')}
				/>
			)}
			<AppText variant='detail' color='textBody'>
				{t('verify.message', { name })}
			</AppText>
			<SafetyCode groups={safetyCode} />
			<Card overline={t('verify.ownQr')}>
				<QrCode value={ownUri} size={QR_SIZE} />
			</Card>
			<QrScanner
				isOpen={scanState === 'scanning'}
				onScan={checkScannedCode}
				onDenied={() => setScanState('denied')}
				onClose={() =>
					setScanState(state =>
						state === 'scanning' ? 'idle' : state
					)
				}
			/>
		</Screen>
	)
}

export default VerifyKey
