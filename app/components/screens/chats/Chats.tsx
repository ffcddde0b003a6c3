import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import QrCode from 'lucide-react-native/icons/qr-code'
import { type FC, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'

import ConnectionBanner from '@/components/layout/ConnectionBanner'
import Screen from '@/components/layout/Screen'
import TabHeader from '@/components/layout/TabHeader'
import FloatingButton from '@/components/ui/FloatingButton'
import IconButton from '@/components/ui/IconButton'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useHaptics } from '@/hooks/useHaptics'

import ChatActionsSheet from './ChatActionsSheet'
import ChatList from './ChatList'
import RestoreProgress from './RestoreProgress'

const Chats: FC = () => {
	const { t } = useTranslation('chats')
	const navigation = useAppNavigation()
	const haptics = useHaptics()
	// `address` outlives `isOpen`, so that the sheet keeps its content while it closes.
	const [sheet, setSheet] = useState({ address: '', isOpen: false })

	const openActions = useCallback(
		(address: string) => {
			haptics.playHaptic('medium')
			setSheet({ address, isOpen: true })
		},
		[haptics]
	)

	const header = (
		<>
			<TabHeader
				title={t('title')}
				action={
					<IconButton
						icon={QrCode}
						label={t('myQr.title')}
						onPress={() => navigation.navigate('MyQr')}
					/>
				}
			/>
			<ConnectionBanner subject='messages' />
			<RestoreProgress />
		</>
	)

	return (
		<Screen header={header} isScrollable={false}>
			<ChatList onLongPress={openActions} />
			<FloatingButton
				icon={MessageSquarePlus}
				label={t('newChat.title')}
				onPress={() => navigation.navigate('NewChat')}
			/>
			<ChatActionsSheet
				{...sheet}
				onClose={() => setSheet({ ...sheet, isOpen: false })}
			/>
		</Screen>
	)
}

export default Chats
