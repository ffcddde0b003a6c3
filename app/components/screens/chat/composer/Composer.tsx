import { countCodePoints } from '@sealpost/core'
import Plus from 'lucide-react-native/icons/plus'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import IconButton from '@/components/ui/IconButton'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { usePartner } from '@/hooks/usePartner'
import { useAppSelector } from '@/hooks/useStore'

import { SPACING } from '@/config/theme.config'

import { selectIsNetworkReachable } from '@/store/connection/connection.selector'
import { selectOpenChat } from '@/store/messages/messages.selector'

import CommandBar from './CommandBar'
import ComposerHint from './ComposerHint'
import ComposerInput from './ComposerInput'
import ReplyPreview from './ReplyPreview'
import { isCommand } from './commands'
import { type SendListeners, useDraft } from './useDraft'
import { useExpectedRefusal } from './useExpectedRefusal'

interface ComposerProps extends SendListeners {
	address: string
	focusRequestCount: number
}

const Composer: FC<ComposerProps> = ({
	address,
	focusRequestCount,
	...listeners
}) => {
	const { t } = useTranslation('chat')
	const navigation = useAppNavigation()
	const { botKind } = usePartner(address)
	const isOnline = useAppSelector(state =>
		selectIsNetworkReachable(state, 'ADM')
	)
	const history = useAppSelector(
		state => selectOpenChat(state, address)?.commands
	)
	const { text, replyTo, fee, changeText, cancelReply, sendMessage } =
		useDraft(address, listeners)
	const codePointCount = countCodePoints(text.trim())
	const expectedRefusal = useExpectedRefusal(address)
	// The known balance can be out of date, so only the service refuses a send for it.
	const canSend = codePointCount > 0 && expectedRefusal !== 'message_too_long'

	return (
		<>
			{botKind && history && isCommand(text) && (
				<CommandBar
					text={text}
					history={history}
					isExchanger={botKind === 'exchanger'}
					onSelect={changeText}
				/>
			)}
			{replyTo && (
				<ReplyPreview message={replyTo} onCancel={cancelReply} />
			)}
			<View style={styles.row}>
				<IconButton
					icon={Plus}
					label={t('composer.sendTransfer')}
					isDisabled={!isOnline}
					onPress={() =>
						navigation.navigate('SendTransfer', {
							partnerAddress: address
						})
					}
				/>
				<ComposerInput
					text={text}
					// Text typed before the chat has loaded would replace the stored draft.
					isEditable={history !== undefined}
					focusRequestCount={focusRequestCount}
					onChangeText={changeText}
				/>
				<IconButton
					icon={SendHorizontal}
					label={t('composer.send')}
					variant={
						canSend && !expectedRefusal ? 'primary' : 'secondary'
					}
					isDisabled={!canSend}
					onPress={sendMessage}
				/>
			</View>
			<ComposerHint fee={fee} codePointCount={codePointCount} />
		</>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md }
})

export default Composer
