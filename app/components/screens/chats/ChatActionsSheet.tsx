import CheckCheck from 'lucide-react-native/icons/check-check'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Pin from 'lucide-react-native/icons/pin'
import PinOff from 'lucide-react-native/icons/pin-off'
import UserPen from 'lucide-react-native/icons/user-pen'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import BottomSheet from '@/components/ui/BottomSheet'
import Card from '@/components/ui/Card'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { usePartner } from '@/hooks/usePartner'
import { useAppSelector } from '@/hooks/useStore'

import { selectChat } from '@/store/chats/chats.selector'

import ActionRow from './ActionRow'
import { useChatCommands } from './useChatCommands'

interface ChatActionsSheetProps {
	address: string
	isOpen: boolean
	onClose(): void
}

const ChatActionsSheet: FC<ChatActionsSheetProps> = ({
	address,
	isOpen,
	onClose
}) => {
	const { t } = useTranslation('chats')
	const navigation = useAppNavigation()
	const chat = useAppSelector(state => selectChat(state, address))
	const { name } = usePartner(address)
	const { setPinned, markRead, hideChat } = useChatCommands(address)
	if (!chat) return null

	const createPressHandler = (runAction: () => void) => () => {
		onClose()
		runAction()
	}

	return (
		<BottomSheet title={name} isOpen={isOpen} onClose={onClose}>
			<Card variant='rows'>
				{chat.unreadCount > 0 && (
					<ActionRow
						icon={CheckCheck}
						label={t('actions.markRead')}
						onPress={createPressHandler(markRead)}
					/>
				)}
				{!chat.isAssistant && (
					<ActionRow
						icon={chat.isPinned ? PinOff : Pin}
						label={t(
							chat.isPinned ? 'actions.unpin' : 'actions.pin'
						)}
						onPress={createPressHandler(() =>
							setPinned(!chat.isPinned)
						)}
					/>
				)}
				<ActionRow
					icon={UserPen}
					label={t('actions.options')}
					onPress={createPressHandler(() =>
						navigation.navigate('ChatOptions', { address })
					)}
				/>
				{!chat.isAssistant && (
					<ActionRow
						icon={EyeOff}
						label={t('actions.hide')}
						note={t('actions.hideNote')}
						isDestructive
						onPress={createPressHandler(hideChat)}
					/>
				)}
			</Card>
		</BottomSheet>
	)
}

export default ChatActionsSheet
