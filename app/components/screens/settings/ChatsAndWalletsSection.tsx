import EyeOff from 'lucide-react-native/icons/eye-off'
import Wallet from 'lucide-react-native/icons/wallet'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import Card from '@/components/ui/Card'
import SettingsRow from '@/components/ui/SettingsRow'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useFormatters } from '@/hooks/useFormatters'
import { useAppSelector } from '@/hooks/useStore'

import { selectHiddenChats } from '@/store/chats/chats.selector'

import ContactBackupRow from './ContactBackupRow'
import NotificationsRow from './NotificationsRow'

const ChatsAndWalletsSection: FC = () => {
	const { t } = useTranslation(['settings', 'wallets'])
	const navigation = useAppNavigation()
	const { formatInteger } = useFormatters()
	const hiddenChatCount = useAppSelector(
		state => selectHiddenChats(state).length
	)

	return (
		<Card variant='rows' overline={t('sections.chatsAndWallets')}>
			<NotificationsRow />
			<SettingsRow
				icon={EyeOff}
				title={t('hiddenChats.title')}
				value={
					hiddenChatCount > 0
						? formatInteger(hiddenChatCount)
						: undefined
				}
				onPress={() => navigation.navigate('HiddenChats')}
			/>
			<ContactBackupRow />
			<SettingsRow
				icon={Wallet}
				title={t('wallets:addresses.title')}
				onPress={() => navigation.navigate('WalletAddresses')}
			/>
		</Card>
	)
}

export default ChatsAndWalletsSection
