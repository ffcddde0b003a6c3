import type { FC } from 'react'

import TransferDetailSheet from '@/components/screens/transfer-detail/TransferDetailSheet'

import { useAppSelector } from '@/hooks/useStore'

import { selectOpenChat } from '@/store/messages/messages.selector'

import type { SheetState } from '../useChatController'

import MessageActionsSheet from './MessageActionsSheet'
import MessageDetailsSheet from './MessageDetailsSheet'
import OpenLinkSheet from './OpenLinkSheet'

interface ChatSheetsProps {
	address: string
	sheets: SheetState
	onChange(fields: SheetState): void
}

const ChatSheets: FC<ChatSheetsProps> = ({ address, sheets, onChange }) => {
	const { openSheet, messageId, url = '', transferId = null } = sheets
	const message = useAppSelector(state =>
		selectOpenChat(state, address)?.messages.find(
			({ id }) => id === messageId
		)
	)
	const closeSheet = () => onChange({ openSheet: null })

	return (
		<>
			{message && (
				<>
					<MessageActionsSheet
						message={message}
						isOpen={openSheet === 'actions'}
						onClose={closeSheet}
						onShowDetails={() => onChange({ openSheet: 'details' })}
					/>
					<MessageDetailsSheet
						message={message}
						isOpen={openSheet === 'details'}
						onClose={closeSheet}
					/>
				</>
			)}
			<OpenLinkSheet
				url={url}
				isOpen={openSheet === 'link'}
				onClose={closeSheet}
			/>
			<TransferDetailSheet
				transferId={openSheet === 'transfer' ? transferId : null}
				onClose={closeSheet}
			/>
		</>
	)
}

export default ChatSheets
