import { MAX_MESSAGE_CODE_POINT_COUNT, countCodePoints } from '@sealpost/core'

import { useAdmBalance } from '@/components/screens/chats/useAdmBalance'

import { useAppSelector } from '@/hooks/useStore'

import { selectDraft, selectDraftFee } from '@/store/messages/messages.selector'

/** Why sending the draft would be refused, as far as that is known before the attempt. */
export function useExpectedRefusal(
	address: string
): 'message_too_long' | 'insufficient_balance' | null {
	const balance = useAdmBalance()

	return useAppSelector(state => {
		const text = selectDraft(state, address).text.trim()
		if (text === '') return null
		if (countCodePoints(text) > MAX_MESSAGE_CODE_POINT_COUNT)
			return 'message_too_long'
		return balance !== null && balance < selectDraftFee(state, address)
			? 'insufficient_balance'
			: null
	})
}
