import { hexToBytes } from '@noble/hashes/utils.js'
import {
	ADDRESS_RECORD_KEYS,
	type AdmTransaction,
	COINS,
	CONTACT_LIST_RECORD_KEY,
	type Coin,
	type MessagePayload,
	type MessagingKeys,
	NONCE_BYTE_COUNT,
	type Network,
	type OutgoingMessagePayload,
	type SerializedMessagePayload,
	convertToAdmTimestamp,
	decryptMessage,
	deriveSharedKey,
	encryptContactList,
	mergeContactNames,
	parseMessagePayload,
	serializeMessagePayload,
	signAdmMessage,
	signAdmRecord,
	signAdmTransfer
} from '@sealpost/core'

import { type AdmEntry, getRecordKey } from '../chains/adm/adm-entry'
import type { StandInChains } from '../chains/create-stand-in-chains'
import type { ConfirmedEntry } from '../chains/ledger'

import type { AccountIdentity } from './account-identity'
import { signCoinTransfer } from './sign-coin-transfer'

export type Partner = Pick<MessagingKeys, 'address' | 'publicKey'>

export interface ReceivedMessage {
	id: string
	sender: Partner
	height: number
	/** Base units of ADM. */
	amount: bigint
	payload: MessagePayload
}

/**
 * An account that acts directly on the stand-in chains, as a partner with
 * another app does. Every `send` and `write` method returns the id of a
 * transaction that is then in the pool; broadcast behaviors do not apply.
 */
export interface ScriptedAccount extends AccountIdentity {
	signMessage(
		partner: Partner,
		message: SerializedMessagePayload & { amount?: bigint }
	): AdmTransaction
	signRecord(key: string, value: string): AdmTransaction
	sendRawMessage(
		partner: Partner,
		message: SerializedMessagePayload & { amount?: bigint }
	): string
	sendPayload(partner: Partner, payload: OutgoingMessagePayload): string
	sendText(partner: Partner, text: string): string
	/** A transfer outside a chat. */
	sendCoins(transfer: {
		coin: Coin
		recipient: string
		amount: bigint
	}): string
	/** A transfer to the partner's published address with its claim, or an ADM message with an amount. */
	sendChatTransfer(
		partner: Partner,
		transfer: { coin: Coin; amount: bigint; comment?: string }
	): { messageId: string; hash: string }
	writeRecord(key: string, value: string): string
	writeContactList(namesByAddress: Record<string, string>): string
	/** The confirmed messages to this account that it can decrypt, oldest first. */
	readMessages(fromHeight?: number): ReceivedMessage[]
	/** The confirmed balance in base units. */
	getBalance(coin: Coin): bigint
}

export function findAddressRecord(
	chains: StandInChains,
	ownerAddress: string,
	network: Exclude<Network, 'ADM'>
): string | undefined {
	const records = chains.ADM.ledger.getIndexedEntries(
		getRecordKey(ownerAddress, ADDRESS_RECORD_KEYS[network])
	)
	return records.at(-1)?.entry.asset.state?.value
}

function decryptEntry(
	keys: MessagingKeys,
	{ entry, height }: ConfirmedEntry<AdmEntry>
): ReceivedMessage[] {
	const { chat } = entry.asset
	if (!chat || entry.recipientId !== keys.address) return []
	const sender = {
		address: entry.senderId,
		publicKey: hexToBytes(entry.senderPublicKey)
	}
	try {
		const sharedKey = deriveSharedKey({
			ownSecretKey: keys.secretKey,
			partnerPublicKey: sender.publicKey
		})
		const plaintext = decryptMessage({
			ciphertext: hexToBytes(chat.message),
			nonce: hexToBytes(chat.own_message),
			sharedKey
		})
		return [
			{
				id: entry.id,
				sender,
				height,
				amount: BigInt(entry.amount),
				payload: parseMessagePayload({ chatType: chat.type, plaintext })
			}
		]
	} catch {
		// A node confirms messages whose ciphertext is malformed.
		return []
	}
}

export function createScriptedAccount(
	chains: StandInChains,
	keys: AccountIdentity
): ScriptedAccount {
	const { getRandomBytes } = chains.crypto
	const getTimestamp = (): number => convertToAdmTimestamp(chains.getTimeMs())
	const submitAdmTransaction = (transaction: AdmTransaction): string =>
		chains.ADM.submitTransaction(JSON.stringify(transaction))

	const account: ScriptedAccount = {
		...keys,
		signMessage: (partner, message) =>
			signAdmMessage({
				...message,
				keys,
				timestamp: getTimestamp(),
				recipientAddress: partner.address,
				sharedKey: deriveSharedKey({
					ownSecretKey: keys.secretKey,
					partnerPublicKey: partner.publicKey
				}),
				nonce: getRandomBytes(NONCE_BYTE_COUNT)
			}),
		signRecord: (key, value) =>
			signAdmRecord({ keys, timestamp: getTimestamp(), key, value }),
		sendRawMessage: (partner, message) =>
			submitAdmTransaction(account.signMessage(partner, message)),
		sendPayload: (partner, payload) =>
			account.sendRawMessage(partner, serializeMessagePayload(payload)),
		sendText: (partner, text) =>
			account.sendPayload(partner, { kind: 'text', text }),
		sendCoins({ coin, recipient, amount }) {
			if (coin === 'ADM')
				return submitAdmTransaction(
					signAdmTransfer({
						keys,
						timestamp: getTimestamp(),
						recipientAddress: recipient,
						amount
					})
				)
			const { rawTx } = signCoinTransfer(chains, {
				coin,
				key: keys.getCoinKey(coin),
				recipient,
				amount
			})
			return chains.getChain(COINS[coin].network).submitTransaction(rawTx)
		},
		sendChatTransfer(partner, { coin, amount, comment = '' }) {
			const { network } = COINS[coin]
			if (coin === 'ADM' || network === 'ADM') {
				const messageId = account.sendRawMessage(partner, {
					...serializeMessagePayload({ kind: 'text', text: comment }),
					amount
				})
				return { messageId, hash: messageId }
			}
			const recipient = findAddressRecord(
				chains,
				partner.address,
				network
			)
			if (!recipient)
				throw new Error(
					`partner ${partner.address} has no ${network} address record`
				)
			const hash = account.sendCoins({ coin, recipient, amount })
			return {
				messageId: account.sendPayload(partner, {
					kind: 'transfer_claim',
					coin,
					amount: String(amount),
					hash,
					comment
				}),
				hash
			}
		},
		writeRecord: (key, value) =>
			submitAdmTransaction(account.signRecord(key, value)),
		writeContactList(namesByAddress) {
			const contactList = mergeContactNames({}, namesByAddress)
			return account.writeRecord(
				CONTACT_LIST_RECORD_KEY,
				encryptContactList({
					contactList,
					secretKey: keys.secretKey,
					getRandomBytes
				})
			)
		},
		readMessages: (fromHeight = 0) =>
			chains.ADM.ledger
				.getIndexedEntries(keys.address)
				.filter(({ height }) => height >= fromHeight)
				.flatMap(confirmedEntry => decryptEntry(keys, confirmedEntry)),
		getBalance: coin => chains.getBalance(coin, keys.getCoinAddress(coin))
	}
	return account
}
