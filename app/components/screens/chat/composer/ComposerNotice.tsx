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

import { SPACING } from '@/config/theme.config'

import { useExpectedRefusal } from './useExpectedRefusal'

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
	const expectedRefusal = useExpectedRefusal(address)
	const code = expectedRefusal ?? refusal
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
