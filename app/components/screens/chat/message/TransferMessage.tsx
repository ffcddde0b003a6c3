import type { FC } from 'react'

import { useMessageTransfer } from '@/components/screens/chats/useMessageTransfer'
import Skeleton from '@/components/ui/Skeleton'

import type { Message } from '@/types/message.type'

import { RADII } from '@/config/theme.config'

import TransferCard, { CARD_WIDTH } from './TransferCard'

const SKELETON_HEIGHT = 96

/** The claim's own amount is unverified, so nothing is shown until the wallet's record has loaded. */
const TransferMessage: FC<{ message: Message }> = ({ message }) => {
	const transfer = useMessageTransfer(message)

	return transfer ? (
		<TransferCard message={message} transfer={transfer} />
	) : (
		<Skeleton
			width={CARD_WIDTH}
			height={SKELETON_HEIGHT}
			radius={RADII.bubble}
		/>
	)
}

export default TransferMessage
