import EyeOff from 'lucide-react-native/icons/eye-off'
import Pin from 'lucide-react-native/icons/pin'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Screen from '@/components/layout/Screen'
import StackHeader from '@/components/layout/StackHeader'
import ActionRow from '@/components/screens/chats/ActionRow'
import { useChatCommands } from '@/components/screens/chats/useChatCommands'
import Card from '@/components/ui/Card'
import SwitchRow from '@/components/ui/SwitchRow'

import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation'
import { useAppSelector } from '@/hooks/useStore'

import { selectChat } from '@/store/chats/chats.selector'

import ContactSettings from './ContactSettings'
import PartnerCard from './PartnerCard'

const ChatOptions: FC = () => {
	const { t } = useTranslation('chats')
	const navigation = useAppNavigation()
	const { address } = useRouteParams<'ChatOptions'>()
	const chat = useAppSelector(state => selectChat(state, address))
	const { setPinned, hideChat } = useChatCommands(address)

	function hideAndLeave(): void {
		hideChat()
		navigation.popToTop()
	}

	return (
		<Screen
			header={
				<StackHeader
					title={t('actions.options')}
					onBack={navigation.goBack}
				/>
			}
		>
			<PartnerCard address={address} />
			<ContactSettings address={address} />
			{chat && !chat.isAssistant && (
				<Card variant='rows' overline={t('options.chat')}>
					<SwitchRow
						icon={Pin}
						title={t('actions.pin')}
						isOn={chat.isPinned}
						onChange={setPinned}
					/>
					<ActionRow
						icon={EyeOff}
						label={t('actions.hide')}
						note={t('actions.hideNote')}
						isDestructive
						onPress={hideAndLeave}
					/>
				</Card>
			)}
		</Screen>
	)
}

export default ChatOptions
