import { type FC, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Screen from '@/components/layout/Screen'
import type { ChatErrorCode } from '@/components/screens/chats/get-chat-error-code'
import ErrorState from '@/components/ui/ErrorState'

import { useRouteParams } from '@/hooks/useAppNavigation'

import { SPACING } from '@/config/theme.config'

import ChatHeader from './ChatHeader'
import { ChatActionsContext } from './chat-actions.context'
import Composer from './composer/Composer'
import ComposerNotice from './composer/ComposerNotice'
import MessageList from './list/MessageList'
import SkeletonBubbles from './list/SkeletonBubbles'
import ChatSheets from './sheets/ChatSheets'
import { useChatController } from './useChatController'
import { useOpenChat } from './useOpenChat'

const Chat: FC = () => {
	const { t } = useTranslation('chat')
	const { address, messageId } = useRouteParams<'Chat'>()
	const { status, reloadChat } = useOpenChat(address, messageId)
	const controller = useChatController(address, messageId)
	const [refusal, setRefusal] = useState<ChatErrorCode | null>(null)

	const composer = (
		<Composer
			address={address}
			focusRequestCount={controller.focusRequestCount}
			onSent={controller.showLatest}
			onRefusalChange={setRefusal}
		/>
	)

	return (
		<ChatActionsContext value={controller.actions}>
			<Screen
				header={<ChatHeader address={address} />}
				footer={composer}
				footerVariant='surface'
				footerStyle={styles.footer}
				margin={SPACING.lg}
				isScrollable={false}
			>
				{status === 'loading' && <SkeletonBubbles />}
				{status === 'failed' && (
					<View style={styles.error}>
						<ErrorState
							title={t('loadFailed')}
							onRetry={reloadChat}
						/>
					</View>
				)}
				{status === 'loaded' && (
					<MessageList
						address={address}
						scrollRequest={controller.scrollRequest}
						onJumpToLatest={controller.showLatest}
					/>
				)}
				<ComposerNotice address={address} refusal={refusal} />
			</Screen>
			<ChatSheets
				address={address}
				sheets={controller.sheets}
				onChange={controller.changeSheets}
			/>
		</ChatActionsContext>
	)
}

const styles = StyleSheet.create({
	footer: { gap: SPACING.xs, paddingVertical: SPACING.md },
	error: { flex: 1, justifyContent: 'center', padding: SPACING.xl }
})

export default Chat
