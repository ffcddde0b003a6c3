import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type FC, useEffect, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import ConnectionBanner from '@/components/layout/ConnectionBanner'
import DiscardPrompt from '@/components/layout/DiscardPrompt'
import Screen from '@/components/layout/Screen'
import StackHeader from '@/components/layout/StackHeader'
import { getChatErrorCode } from '@/components/screens/chats/get-chat-error-code'
import { useErrorToast } from '@/components/screens/chats/useErrorToast'
import Button from '@/components/ui/Button'
import CameraDeniedNotice from '@/components/ui/CameraDeniedNotice'
import Notice from '@/components/ui/Notice'
import QrScanner from '@/components/ui/QrScanner'

import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation'
import { useHaptics } from '@/hooks/useHaptics'
import { useToast } from '@/hooks/useToast'

import AddressField from './AddressField'
import InvitationSheet from './InvitationSheet'
import NewChatShortcuts from './NewChatShortcuts'
import NicknameField from './NicknameField'
import { useNewChatForm } from './useNewChatForm'
import { useStartChat } from './useStartChat'

const NewChat: FC = () => {
	const { t } = useTranslation('chats')
	const navigation = useAppNavigation()
	const haptics = useHaptics()
	const { showToast } = useToast()
	const showError = useErrorToast()
	const { form, hasTypedText, fillFromUri } = useNewChatForm(
		useRouteParams<'NewChat'>()?.uri
	)
	const { submitChat, inviteeAddress } = useStartChat()
	const [camera, setCamera] = useState<'closed' | 'open' | 'denied'>('closed')
	const { control, formState, setError, setFocus } = form
	const addressText = useWatch({ control, name: 'address' })
	const nickname = useController({ control, name: 'nickname' })

	useEffect(() => {
		if (camera === 'denied') setFocus('address')
	}, [camera, setFocus])

	function showRefusal(error: unknown): void {
		const code = getChatErrorCode(error)
		if (code === 'no_connection') setError('root', { message: code })
		else if (code === null || code === 'unexpected') showError(error)
		else setError('address', { message: code })
	}

	const submitForm = () =>
		form.handleSubmit(values => submitChat(values).catch(showRefusal))()

	function handleScan(text: string): void {
		if (!fillFromUri(text))
			return showToast({
				status: 'error',
				message: t('newChat.wrongCode')
			})
		haptics.playHaptic('success')
		setCamera('closed')
	}

	const header = (
		<>
			<StackHeader
				title={t('newChat.title')}
				backKind='close'
				onBack={navigation.goBack}
			/>
			<ConnectionBanner subject='messages' />
		</>
	)
	const footer = (
		<Button
			label={t('newChat.start')}
			isDisabled={addressText.trim() === ''}
			isLoading={formState.isSubmitting}
			onPress={submitForm}
		/>
	)

	return (
		<Screen header={header} footer={footer}>
			{camera === 'denied' && <CameraDeniedNotice />}
			{formState.errors.root && (
				<Notice
					tone='warning'
					icon={WifiOff}
					title={t('newChat.offlineTitle')}
					message={t('newChat.offlineMessage')}
				/>
			)}
			<AddressField
				control={control}
				fillFromUri={fillFromUri}
				onSubmit={submitForm}
			/>
			<NicknameField
				value={nickname.field.value}
				isTooLong={nickname.fieldState.invalid}
				onChange={nickname.field.onChange}
				onSubmit={submitForm}
			/>
			<NewChatShortcuts
				onScan={() => setCamera('open')}
				onSelectBot={address =>
					submitChat({ address, nickname: '', uri: '' }).catch(
						showError
					)
				}
			/>
			<QrScanner
				isOpen={camera === 'open'}
				onScan={handleScan}
				onDenied={() => setCamera('denied')}
				onClose={() =>
					setCamera(state => (state === 'open' ? 'closed' : state))
				}
			/>
			{inviteeAddress && <InvitationSheet address={inviteeAddress} />}
			<DiscardPrompt subject='chat' hasTypedText={hasTypedText} />
		</Screen>
	)
}

export default NewChat
