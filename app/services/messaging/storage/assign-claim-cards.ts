import type { SqlExecutor } from '@/types/storage.type'

import { selectMessagesIn } from './message-table'
import { getSortKey } from './stored-message'
import type { MessageChange, StoredMessage } from './stored-message.type'

function getHashes({ content }: StoredMessage): string[] {
	if (content.kind !== 'transfer_claim') return []
	return content.replacesHash
		? [content.hash, content.replacesHash]
		: [content.hash]
}

/** Claims of different senders, chats or coins never share a card. */
function getScope({
	content,
	direction,
	partnerAddress
}: StoredMessage): string {
	return content.kind === 'transfer_claim'
		? `${partnerAddress}:${direction}:${content.coin}`
		: ''
}

/** A failed claim is last, because a device that never saw it must choose the same card. */
function compareClaims(first: StoredMessage, second: StoredMessage): number {
	const failureOrder =
		Number(first.status === 'failed') - Number(second.status === 'failed')
	return failureOrder || (getSortKey(first) < getSortKey(second) ? -1 : 1)
}

/** The stored claims that `claim` reaches by repeated and replaced hashes, the card first. */
async function selectLinkedClaims(
	sql: SqlExecutor,
	claim: StoredMessage
): Promise<StoredMessage[]> {
	const claimsById = new Map<string, StoredMessage>()
	const visitedHashes = new Set<string>()
	let hashes = getHashes(claim)
	while (hashes.length > 0) {
		for (const hash of hashes) visitedHashes.add(hash)
		const claims = [
			...(await selectMessagesIn(sql, 'claim_hash', hashes)),
			...(await selectMessagesIn(sql, 'replaces_hash', hashes))
		].filter(candidate => getScope(candidate) === getScope(claim))
		for (const linkedClaim of claims)
			claimsById.set(linkedClaim.id, linkedClaim)
		hashes = claims
			.flatMap(getHashes)
			.filter(hash => !visitedHashes.has(hash))
	}
	return [...claimsById.values()].sort(compareClaims)
}

/**
 * Returns the changes that give the claims linked to `changedMessages` their
 * earliest claim as the card. The result does not depend on the arrival order.
 */
export async function assignClaimCards(
	sql: SqlExecutor,
	changedMessages: readonly StoredMessage[]
): Promise<MessageChange[]> {
	const changes: MessageChange[] = []
	const visitedIds = new Set<string>()
	for (const message of changedMessages) {
		if (
			message.content.kind !== 'transfer_claim' ||
			visitedIds.has(message.id)
		)
			continue
		const claims = await selectLinkedClaims(sql, message)
		const cardMessageId = claims[0]?.id
		for (const claim of claims) {
			visitedIds.add(claim.id)
			if ((claim.cardMessageId ?? claim.id) === cardMessageId) continue
			changes.push({ previous: claim, next: { ...claim, cardMessageId } })
		}
	}
	return changes
}
