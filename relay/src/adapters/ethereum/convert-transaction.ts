import {
	type EthereumTransaction,
	decodeTransferData,
	findCoinByContract,
	toChecksumAddress
} from '@sealpost/core'

import { assertReply } from '../assert-reply'

import type {
	NodeHeader,
	NodeReceipt,
	NodeTransaction
} from './ethereum-reply.schema'

/** `Transfer(address,address,uint256)`. */
export const TRANSFER_TOPIC =
	'0xddf252ad1be2c89b69c2b068fc378daa952ba7f163c4a11628f55a4df523b3ef'
const WORD_LENGTH = 66

type TokenTransfers = EthereumTransaction['tokenTransfers']

const convertTopicToAddress = (topic: string) =>
	toChecksumAddress(`0x${topic.slice(-40)}`)

/**
 * Any contract can emit a `Transfer` log, and from the Amsterdam fork on a system
 * address emits one for ETH (EIP-7708), so only the supported contracts count.
 */
function listLoggedTransfers({ logs }: NodeReceipt): TokenTransfers {
	return logs
		.filter(
			({ address, topics }) =>
				topics[0] === TRANSFER_TOPIC && findCoinByContract(address)
		)
		.map(({ address, topics: [, from, to], data }) => {
			assertReply(
				from !== undefined &&
					to !== undefined &&
					data.length === WORD_LENGTH,
				'hold an ERC-20 Transfer log'
			)
			return {
				contract: toChecksumAddress(address),
				from: convertTopicToAddress(from),
				to: convertTopicToAddress(to),
				amount: String(BigInt(data))
			}
		})
}

function listRequestedTransfers({
	from,
	to,
	input
}: NodeTransaction): TokenTransfers {
	if (!to || !findCoinByContract(to)) return []
	const transfer = decodeTransferData(input)
	if (!transfer) return []
	return [
		{
			contract: toChecksumAddress(to),
			from: toChecksumAddress(from),
			to: transfer.to,
			amount: String(transfer.amount)
		}
	]
}

function convertSignedFields({
	hash,
	from,
	to,
	value,
	nonce
}: NodeTransaction) {
	return {
		family: 'ethereum',
		id: hash,
		from: toChecksumAddress(from),
		to: to ? toChecksumAddress(to) : null,
		value: String(value),
		nonce
	} as const
}

export function convertPoolTransaction(
	transaction: NodeTransaction
): EthereumTransaction {
	return {
		...convertSignedFields(transaction),
		height: null,
		blockHash: null,
		blockTimeMs: null,
		fee: null,
		isSuccessful: null,
		tokenTransfers: listRequestedTransfers(transaction)
	}
}

export function convertMinedTransaction(
	transaction: NodeTransaction,
	receipt: NodeReceipt,
	header: NodeHeader
): EthereumTransaction {
	assertReply(
		receipt.transactionHash === transaction.hash &&
			receipt.blockHash === header.hash,
		'hold the receipt of the transaction in its block'
	)
	const isSuccessful = receipt.status === '0x1'
	return {
		...convertSignedFields(transaction),
		height: header.number,
		blockHash: header.hash,
		blockTimeMs: header.timestamp * 1000,
		fee: String(BigInt(receipt.gasUsed) * receipt.effectiveGasPrice),
		isSuccessful,
		tokenTransfers: isSuccessful
			? listLoggedTransfers(receipt)
			: listRequestedTransfers(transaction)
	}
}
