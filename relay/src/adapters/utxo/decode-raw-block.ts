import { assertReply } from '../assert-reply'
import { mapInSlices } from '../coins/iterate'
import type { ChainBlock } from '../node-adapter.type'

import {
	createUtxoTransaction,
	decodeReplyTransaction
} from './create-utxo-transaction'

/** Dogecoin is absent: an AuxPoW proof of variable length follows its header. */
type RawBlockNetwork = 'BTC' | 'DASH'

const DASH_SPECIAL_VERSION = 3
const COMPACT_SIZE_BYTE_COUNTS: Record<number, number> = { 0xfd: 2, 0xfe: 4 }

function createByteReader(bytes: Buffer) {
	let offset = 0

	function readBytes(byteCount: number): Buffer {
		assertReply(offset + byteCount <= bytes.length, 'hold a whole block')
		offset += byteCount
		return bytes.subarray(offset - byteCount, offset)
	}
	const readInteger = (byteCount: number) =>
		readBytes(byteCount).readUIntLE(0, byteCount)

	function readCompactSize(): number {
		const prefix = readInteger(1)
		const byteCount = COMPACT_SIZE_BYTE_COUNTS[prefix]
		return byteCount === undefined ? prefix : readInteger(byteCount)
	}

	return {
		readBytes,
		readInteger,
		readCompactSize,
		skipField: () => void readBytes(readCompactSize()),
		getOffset: () => offset
	}
}
type ByteReader = ReturnType<typeof createByteReader>

function repeatAction(count: number, action: () => void): void {
	for (let index = 0; index < count; index += 1) action()
}

/** A block has no transaction lengths, so the end of each is found by its structure. */
function skipTransaction(network: RawBlockNetwork, reader: ByteReader): void {
	const version = reader.readInteger(2)
	const dashType = reader.readInteger(2)
	let inputCount = reader.readCompactSize()
	// A Dash special transaction can have no inputs, so there 0 is not a SegWit marker.
	const hasWitnesses = network === 'BTC' && inputCount === 0
	if (hasWitnesses) {
		reader.readBytes(1) // flag
		inputCount = reader.readCompactSize()
	}
	repeatAction(inputCount, () => {
		reader.readBytes(36) // outpoint
		reader.skipField() // scriptSig
		reader.readBytes(4) // sequence
	})
	repeatAction(reader.readCompactSize(), () => {
		reader.readBytes(8) // amount
		reader.skipField() // scriptPubKey
	})
	if (hasWitnesses)
		repeatAction(inputCount, () =>
			repeatAction(reader.readCompactSize(), reader.skipField)
		)
	reader.readBytes(4) // lock time
	if (network === 'DASH' && version >= DASH_SPECIAL_VERSION && dashType !== 0)
		reader.skipField() // DIP-2 payload
}

/** Throws `malformed_reply`. A raw block has no input amounts, so they and the fees are `null`. */
export async function decodeRawBlock(block: {
	network: RawBlockNetwork
	height: number
	hash: string
	rawBlock: string
}): Promise<ChainBlock> {
	const { network, height, hash } = block
	const bytes = Buffer.from(block.rawBlock, 'hex')
	const reader = createByteReader(bytes)
	reader.readBytes(4) // version
	const previousHash = Buffer.from(reader.readBytes(32))
		.reverse()
		.toString('hex')
	reader.readBytes(32) // Merkle root
	const blockTimeMs = reader.readInteger(4) * 1000
	reader.readBytes(8) // difficulty target and nonce

	function* readRawTransactions(): Generator<string> {
		const transactionCount = reader.readCompactSize()
		assertReply(transactionCount > 0, 'hold a coinbase transaction')
		for (let index = 0; index < transactionCount; index += 1) {
			const startOffset = reader.getOffset()
			skipTransaction(network, reader)
			yield bytes.toString('hex', startOffset, reader.getOffset())
		}
		assertReply(reader.getOffset() === bytes.length, 'end with the block')
	}

	const transactions = await mapInSlices(readRawTransactions(), rawTx =>
		createUtxoTransaction(decodeReplyTransaction(network, rawTx), {
			height,
			blockHash: hash,
			blockTimeMs
		})
	)
	return {
		height,
		hash,
		previousHash: height === 0 ? null : previousHash,
		transactions
	}
}
