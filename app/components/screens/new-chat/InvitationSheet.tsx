import { ADM_TRANSFER_FEE, formatPaymentUri } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import ConfirmSheet from '@/components/ui/ConfirmSheet'
import Notice from '@/components/ui/Notice'

import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useFormatters } from '@/hooks/useFormatters'

/** 1 ADM in base units. */
export const INVITATION_AMOUNT = 100_000_000n

/** Either answer replaces the screen with the chat, which unmounts the sheet. */
const InvitationSheet: FC<{ address: string }> = ({ address }) => {
	const { t } = useTranslation('chats')
	const navigation = useAppNavigation()
	const { formatAmount } = useFormatters()
	const amount = formatAmount(INVITATION_AMOUNT, 'ADM')
	const openChat = () => navigation.replace('Chat', { address })

	function openTransferForm(): void {
		const uri = formatPaymentUri({
			coin: 'ADM',
			address,
			amount: INVITATION_AMOUNT,
			message: t('invitation.greeting')
		})
		openChat()
		navigation.navigate('SendTransfer', {
			partnerAddress: address,
			coin: 'ADM',
			uri
		})
	}

	return (
		<ConfirmSheet
			isOpen
			title={t('invitation.title')}
			message={t('invitation.message', { amount })}
			confirmLabel={t('invitation.send', { amount })}
			cancelLabel={t('invitation.skip')}
			onConfirm={openTransferForm}
			onClose={openChat}
		>
			<Notice
				tone='neutral'
				message={t('invitation.fee', {
					fee: formatAmount(ADM_TRANSFER_FEE, 'ADM')
				})}
			/>
		</ConfirmSheet>
	)
}

export default InvitationSheet
