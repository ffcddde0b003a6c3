import Lock from 'lucide-react-native/icons/lock'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import Screen from '@/components/layout/Screen'
import StackHeader from '@/components/layout/StackHeader'
import PinPrompt from '@/components/pin/PinPrompt'
import BottomSheet from '@/components/ui/BottomSheet'
import EmptyState from '@/components/ui/EmptyState'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { usePreventCapture } from '@/hooks/usePreventCapture'

interface SecretScreenProps<Secret> {
	title: string
	revealSecret(pin: string): Promise<Secret>
	renderSecret(secret: Secret): ReactNode
}

/** Asks for the PIN on every mount and keeps the secret in component state only, so leaving or locking discards it. */
function SecretScreen<Secret>({
	title,
	revealSecret,
	renderSecret
}: SecretScreenProps<Secret>): ReactElement {
	const { t } = useTranslation('settings')
	const navigation = useAppNavigation()
	const [secret, setSecret] = useState<Secret | null>(null)
	const [isCancelled, setIsCancelled] = useState(false)
	usePreventCapture()

	const cancelPrompt = () => {
		setIsCancelled(true)
		navigation.goBack()
	}

	return (
		<Screen
			header={<StackHeader title={title} onBack={navigation.goBack} />}
		>
			{secret === null ? (
				<EmptyState
					icon={Lock}
					title={t('secret.lockedTitle')}
					message={t('secret.lockedMessage')}
				/>
			) : (
				renderSecret(secret)
			)}
			<BottomSheet
				isOpen={secret === null && !isCancelled}
				title={t('enterPin')}
				onClose={cancelPrompt}
			>
				<PinPrompt
					hint={t('secret.hint')}
					onSubmit={pin => revealSecret(pin).then(setSecret)}
				/>
			</BottomSheet>
		</Screen>
	)
}

export default SecretScreen
