import { hexToBytes } from '@noble/hashes/utils.js'
import { calculateSafetyCode } from '@sealpost/core'

import type { BotKind } from '@/types/chat.type'

import { createSessionThunk } from '../thunk'

export { MessagingError } from '@/services/messaging/messaging.error'

export const setNickname = createSessionThunk(
	({ session }, address: string, nickname: string) =>
		session.messaging.setNickname(address, nickname)
)

export const setBotKind = createSessionThunk(
	({ session }, address: string, botKind: BotKind | null) =>
		session.messaging.setBotKind(address, botKind)
)

export const setContactVerified = createSessionThunk(
	(
		{ session },
		address: string,
		isVerified: boolean,
		scannedPublicKey?: string
	) =>
		session.messaging.setContactVerified(
			address,
			isVerified,
			scannedPublicKey
		)
)

/** Resolves to `null` while the partner has no public key. */
export const getSafetyCode = createSessionThunk(
	async ({ session }, address: string) => {
		const publicKey = await session.messaging.findPublicKey(address)
		return publicKey === null
			? null
			: calculateSafetyCode(
					session.context.keys.publicKey,
					hexToBytes(publicKey)
				)
	}
)

/** Whether the account's balance cannot pay for one message, so that it needs an invitation to answer. */
export const checkNeedsInvitation = createSessionThunk(
	({ session }, address: string) =>
		session.messaging.checkNeedsInvitation(address)
)

export const backUpContacts = createSessionThunk(({ session }) =>
	session.messaging.backUpContacts()
)
