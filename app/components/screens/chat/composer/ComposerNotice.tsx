import { MAX_MESSAGE_CODE_POINT_COUNT, countCodePoints } from '@sealpost/core'
import Coins from 'lucide-react-native/icons/coins'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import type { ChatErrorCode } from '@/components/screens/chats/get-chat-error-code'
import { useAdmBalance } from '@/components/screens/chats/useAdmBalance'
import Button from '@/components/ui/Button'
import Notice from '@/components/ui/Notice'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useFormatters } from '@/hooks/useFormatters'
import { useAppSelector } from '@/hooks/useStore'

import { SPACING } from '@/config/theme.config'

import { selectDraft, selectDraftFee } from '@/store/messages/messages.selector'

interface ComposerNoticeProps {
	address: string
	refusal: ChatErrorCode | null
}

/** Says why the draft was refused or, where that is known in advance, why it would be. */
const ComposerNotice: FC<ComposerNoticeProps> = ({ address, refusal }) => {
	const { t } = useTranslation(['chat', 'chats'])
	const navigation = useAppNavigation()
	const { formatAmount } = useFormatters()
	const balance = useAdmBalance()
	const expectedRefusal = useAppSelector(state => {
		const text = selectDraft(state, address).text.trim()
		if (countCodePoints(text) > MAX_MESSAGE_CODE_POINT_COUNT)
			return 'message_too_long'
		const isUnaffordable =
			text !== '' &&
			balance !== null &&
			balance < selectDraftFee(state, address)
		return isUnaffordable ? 'insufficient_balance' : null
	})
	const code = refusal ?? expectedRefusal
	if (!code) return null

	const title = t(`chats:errors.${code}`)
	return (
		<ScrollView
			keyboardShouldPersistTaps='handled'
			style={styles.frame}
			contentContainerStyle={styles.content}
		>
			{code === 'insufficient_balance' ? (
				<Notice
					tone='warning'
					icon={Coins}
					title={title}
					message={
						balance === null
							? undefined
							: t('composer.balance', {
									amount: formatAmount(balance, 'ADM')
								})
					}
				>
					<Button
						label={t('composer.getAdm')}
						icon={QrCode}
						size='small'
						onPress={() => navigation.navigate('MyQr')}
					/>
				</Notice>
			) : (
				<Notice
					tone='error'
					title={title}
					message={
						code === 'contains_passphrase'
							? t('composer.passphraseWarning')
							: undefined
					}
				/>
			)}
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	frame: { flexGrow: 0 },
	content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg }
})

export default ComposerNotice
