import { bytesToHex } from '@noble/hashes/utils.js'
import {
	type TransactionVerifier,
	convertToUnixTimeMs,
	getRecordValue
} from '@sealpost/core'

import type {
	AdmLedger,
	OwnRecord,
	PaymentMessage,
	VerifiedRecord
} from './adm-ledger.type'
import { selectPublicKey } from './contacts/contact-table'
import type { MessagingContext } from './messaging-context.type'
import { calculateContentFee } from './outbox/serialize-content'
import { getInclusionTimeMs } from './storage/message-transitions'
import { canRetry } from './storage/stored-message'
import type { StoredMessage } from './storage/stored-message.type'

type LedgerReads = Pick<
	AdmLedger,
	'addLedgerObserver' | 'calculateClaimFee' | 'isKnownAddress' | 'readRecords'
>

function createLedgerEntry({
	failure,
	height,
	id,
	signed,
	status,
	timeMs
}: StoredMessage) {
	return {
		messageId: id,
		status,
		failureCode: failure?.code ?? null,
		transactionId: signed?.transactionId ?? null,
		height,
		timeMs
	}
}

function convertToPayments(message: StoredMessage): PaymentMessage[] {
	const { content, direction, fee, partnerAddress } = message
	if (content.kind !== 'adm_transfer' && content.kind !== 'transfer_claim')
		return []
	const cardMessageId = message.cardMessageId ?? message.id
	return [
		{
			...createLedgerEntry(message),
			partnerAddress,
			direction,
			content,
			fee,
			cardMessageId,
			canSendAgain: canRetry(message)
		}
	]
}

function convertToRecords(message: StoredMessage): OwnRecord[] {
	const { content } = message
	if (content.kind !== 'record') return []
	return [
		{
			...createLedgerEntry(message),
			key: content.key,
			value: content.value
		}
	]
}

export function createLedgerReads(
	{ database, keys, logger, relay, writer }: MessagingContext,
	verifyTransaction: TransactionVerifier
): LedgerReads {
	/** An address binds its key with only 64 bits, and an address record decides who is paid. */
	async function findKnownKey(address: string): Promise<string | null> {
		return address === keys.address
			? bytesToHex(keys.publicKey)
			: database.runRead(sql => selectPublicKey(sql, address))
	}

	return {
		addLedgerObserver(observer) {
			writer.addObserver(async (transaction, changes) => {
				const messages = changes.flatMap(change => change.next ?? [])
				const payments = messages.flatMap(convertToPayments)
				const records = messages.flatMap(convertToRecords)
				if (payments.length > 0 || records.length > 0)
					await observer(transaction, { payments, records })
			})
		},
		calculateClaimFee: claim =>
			calculateContentFee({ ...claim, kind: 'transfer_claim' }),
		async isKnownAddress(address) {
			return (await relay.sendQuery('ADM', 'public_key', { address }))
				.isKnownAccount
		},
		async readRecords({ address, key }) {
			const { transactions, height } = await relay.sendQuery(
				'ADM',
				'state_records',
				{ address, key }
			)
			const knownKey = await findKnownKey(address)
			// The signed timestamp decides which record is the newest, since a relay can misreport the rest.
			const newestFirst = [...transactions].sort(
				(first, second) => second.timestamp - first.timestamp
			)
			const records = newestFirst.flatMap(
				(transaction): VerifiedRecord[] => {
					const value = getRecordValue(transaction, {
						ownerAddress: address,
						key
					})
					if (
						value === null ||
						transaction.height === null ||
						(knownKey !== null &&
							transaction.senderPublicKey !== knownKey) ||
						!verifyTransaction(transaction).isValid
					) {
						logger.logWarning('record_dropped')
						return []
					}
					const timeMs = Math.max(
						convertToUnixTimeMs(transaction.timestamp),
						getInclusionTimeMs(transaction)
					)
					return [
						{
							transactionId: transaction.id,
							value,
							height: transaction.height,
							timeMs
						}
					]
				}
			)
			return { records, height }
		}
	}
}
