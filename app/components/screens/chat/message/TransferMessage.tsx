import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

import { useMessageTransfer } from '@/components/screens/chats/useMessageTransfer'
import Skeleton from '@/components/ui/Skeleton'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'

import type { Message } from '@/types/message.type'

import { RADII } from '@/config/theme.config'

import ListPill from '../list/ListPill'

import TransferCard, { CARD_WIDTH } from './TransferCard'

const SKELETON_HEIGHT = 96

/** A payment has one card; a later message that replaces its transaction is a note. */
const TransferMessage: FC<{ message: Message }> = ({ message }) => {
	const { t } = useTranslation('chat')
	const { formatCoins } = useCoinFormatters()
	const transfer = useMessageTransfer(message)

	if (!transfer)
		return (
			<Skeleton
				width={CARD_WIDTH}
				height={SKELETON_HEIGHT}
				radius={RADII.bubble}
			/>
		)
	if (transfer.messageIds[0] === message.id)
		return <TransferCard message={message} transfer={transfer} />

	// The transfer records the kind of its newest replacement only.
	const kind =
		transfer.messageIds.at(-1) === message.id ? transfer.replacement : null
	return (
		<ListPill
			label={t(`message.replacement.${kind ?? 'speed_up'}`, {
				amount: formatCoins(transfer.amount, transfer.coin)
			})}
		/>
	)
}

export default TransferMessage
