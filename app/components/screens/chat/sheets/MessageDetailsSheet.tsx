import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import CopyableValue from '@/components/screens/transfer-detail/CopyableValue'
import AppText from '@/components/ui/AppText'
import BottomSheet from '@/components/ui/BottomSheet'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import SummaryRow from '@/components/wallet/SummaryRow'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'

import { useFormatters } from '@/hooks/useFormatters'
import { usePartner } from '@/hooks/usePartner'

import type { Message } from '@/types/message.type'

import { useMessageStatus } from '../message/useMessageStatus'

interface MessageDetailsSheetProps {
	message: Message
	isOpen: boolean
	onClose(): void
}

const MessageDetailsSheet: FC<MessageDetailsSheetProps> = ({
	message,
	isOpen,
	onClose
}) => {
	const { t } = useTranslation(['chat', 'chats'])
	const { formatDateTime, formatInteger } = useFormatters()
	const { formatFullCoins } = useCoinFormatters()
	const { name } = usePartner(message.partnerAddress)
	const status = useMessageStatus(message)
	const { blockHeight, failureCode, transactionId } = message

	return (
		<BottomSheet
			title={t('details.title')}
			isOpen={isOpen}
			onClose={onClose}
		>
			{failureCode && (
				<Notice
					tone='error'
					title={t(`details.failures.${failureCode}`)}
				/>
			)}
			<Card>
				<SummaryRow
					label={t('details.status')}
					value={t(`chats:status.${status}`)}
				/>
				<SummaryRow
					label={t('details.time')}
					value={formatDateTime(message.timeMs)}
				/>
				{blockHeight !== null && (
					<SummaryRow
						label={t('details.block')}
						value={formatInteger(blockHeight)}
					/>
				)}
				<SummaryRow
					label={t('details.fee')}
					value={formatFullCoins(message.fee, 'ADM')}
				/>
				{transactionId && (
					<CopyableValue
						label={t('details.id')}
						copyLabel={t('details.copyId')}
						value={transactionId}
					>
						<AppText variant='mono'>{transactionId}</AppText>
					</CopyableValue>
				)}
			</Card>
			{message.signature && !failureCode && (
				<Notice
					tone='success'
					icon={ShieldCheck}
					title={t('details.verified')}
					message={
						message.direction === 'in'
							? t('details.verifiedIn', { name })
							: t('details.verifiedOut')
					}
				/>
			)}
		</BottomSheet>
	)
}

export default MessageDetailsSheet
