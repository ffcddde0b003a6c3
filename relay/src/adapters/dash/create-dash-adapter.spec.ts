import { decodeUtxoTransaction } from '@sealpost/core'

import { listIntegers } from '../coins/iterate'
import {
	RpcFailure,
	createHash,
	listHistoryIds,
	useStubNode
} from '../coins/test-support/stub-node'
import {
	describeRawBlockContract,
	describeUtxoAdapterContract
} from '../utxo/test-support/utxo-adapter-contract'
import {
	BLOCK_HASH,
	BLOCK_TIME,
	COINBASE_TRANSACTION,
	createRawBlock,
	getPayment
} from '../utxo/test-support/utxo-vectors'

const GENESIS_HASH =
	'00000ffd590b1485b3caadc19b22e6379c733355108f107a430458cdf3407ab6'
const payment = getPayment('DASH')
const { id, rawTx, sender: address } = payment
const NOT_FOUND = new RpcFailure(
	-5,
	'No such mempool or blockchain transaction. Use gettransaction for wallet transactions.'
)

const createTransaction = (hex, height) => ({
	hex,
	vin: payment.inputs.map(input => ({
		txid: input.transactionId,
		address: input.address,
		valueSat: input.amount
	})),
	...(height !== null && { blockhash: BLOCK_HASH, height, time: BLOCK_TIME })
})

const node = useStubNode('DASH', () => ({
	getblockchaininfo: { chain: 'main', blocks: 100 },
	getblockhash: height =>
		({ 0: GENESIS_HASH, 90: BLOCK_HASH })[height] ??
		new RpcFailure(-8, 'Block height out of range'),
	getblock: createRawBlock([COINBASE_TRANSACTION, rawTx]),
	getaddressbalance: { balance: 3000, received: 9000 },
	getaddressutxos: [
		{ txid: createHash(1), outputIndex: 0, satoshis: 1000, height: 80 },
		{ txid: createHash(1), outputIndex: 1, satoshis: 2000, height: 80 }
	],
	getaddressmempool: [
		{
			txid: id,
			index: 0,
			satoshis: -2000,
			prevtxid: createHash(1),
			prevout: 1
		},
		{ txid: id, index: 1, satoshis: 500 }
	],
	getaddresstxids: [id],
	getrawtransaction: (_, isVerbose) =>
		isVerbose ? createTransaction(rawTx, 90) : rawTx,
	sendrawtransaction: id
}))
const readTransaction = async () =>
	(await node.sendQuery('transaction', { id })).transaction

describeUtxoAdapterContract(node, payment, {
	serveOtherGenesisHash() {
		node.routes.getblockhash = createHash(1)
	},
	removePayment() {
		node.routes.getrawtransaction = NOT_FOUND
	},
	cursorAboveTip: `101-${id}`,
	extraOperations: { status: () => node.getStatus() }
})
describeRawBlockContract(node, payment)

describe('status', () => {
	it('rejects a test network', async () => {
		node.routes.getblockchaininfo.chain = 'test'

		await expect(node.getStatus()).rejects.toMatchObject({
			kind: 'wrong_network'
		})
	})
})

describe('address reads', () => {
	it('adds the pool to the unconfirmed balance', async () => {
		expect(await node.sendQuery('balance', { address })).toEqual({
			confirmed: '3000',
			unconfirmed: '1500',
			height: 100
		})
	})

	it('adds pool outputs and omits outputs that the pool spends', async () => {
		expect(
			(await node.sendQuery('unspent_outputs', { address })).outputs
		).toEqual([
			{
				transactionId: createHash(1),
				outputIndex: 0,
				amount: '1000',
				height: 80
			},
			{ transactionId: id, outputIndex: 1, amount: '500', height: null }
		])
	})

	it('fails on a node without the address index', async () => {
		node.routes.getaddressbalance = new RpcFailure(
			-5,
			'No information available for address'
		)

		await expect(
			node.sendQuery('balance', { address })
		).rejects.toMatchObject({ kind: 'unavailable' })
	})
})

describe('transaction', () => {
	it('has its sender but no fee on a node without the spent index', async () => {
		node.routes.getrawtransaction = {
			...createTransaction(rawTx, 90),
			vin: [{}]
		}

		expect(await readTransaction()).toMatchObject({
			fee: null,
			inputs: [{ address, amount: null }]
		})
	})

	it('is pending when its block has left the main chain', async () => {
		node.routes.getrawtransaction = createTransaction(rawTx, -1)

		expect(await readTransaction()).toMatchObject({
			height: null,
			blockHash: null
		})
	})

	it('is not null on a node without the transaction index', async () => {
		node.routes.getrawtransaction = new RpcFailure(
			-5,
			'No such mempool transaction. Use -txindex or provide a block hash to enable blockchain transaction queries.'
		)

		await expect(readTransaction()).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})

	it('is rejected above the size limit of 100 kB', async () => {
		const output = '00'.repeat(9)
		const hex = `0100000000fde02e${output.repeat(12_000)}00000000`
		node.routes.getrawtransaction = createTransaction(hex, 90)
		const largeId = decodeUtxoTransaction({
			network: 'DASH',
			rawTx: hex
		}).id

		await expect(
			node.sendQuery('transaction', { id: largeId })
		).rejects.toMatchObject({ kind: 'malformed_reply' })
	})
})

describe('history', () => {
	/** Oldest first, 4 in a block, so that a page ends inside a block. They differ in lock time. */
	const entries = listIntegers(4, 63).map(index => {
		const hex = rawTx.slice(0, -2) + index.toString(16).padStart(2, '0')
		return {
			hex,
			height: index >> 2,
			txid: decodeUtxoTransaction({ network: 'DASH', rawTx: hex }).id
		}
	})
	const listIds = (end = Infinity) =>
		entries.filter(({ height }) => height <= end).map(({ txid }) => txid)

	beforeEach(() => {
		node.routes.getaddresstxids = ({ end }) => listIds(end)
		node.routes.getrawtransaction = txid => {
			const { hex, height } = entries.find(
				entry => entry.txid === txid
			) ?? { hex: rawTx, height: null }
			return createTransaction(hex, height)
		}
	})

	it('lists the pool and then every page', async () => {
		expect(await listHistoryIds(node, { address })).toEqual([
			id,
			...listIds().reverse()
		])
	})

	it("continues at the cursor's height when a reorganization has removed its transaction", async () => {
		expect(
			await listHistoryIds(node, {
				address,
				cursor: `3-${createHash(1)}`
			})
		).toEqual(listIds(3).reverse())
	})

	it('fails when the node lacks a confirmed transaction that it lists', async () => {
		node.routes.getrawtransaction = NOT_FOUND

		await expect(
			node.sendQuery('history', { address })
		).rejects.toMatchObject({ kind: 'malformed_reply' })
	})
})

describe('broadcast', () => {
	beforeEach(() => (node.routes.getrawtransaction = NOT_FOUND))

	it('succeeds for a mined duplicate', async () => {
		node.routes.sendrawtransaction = new RpcFailure(
			-27,
			'Transaction already in block chain'
		)

		await expect(node.broadcast(rawTx)).resolves.toBeUndefined()
	})

	it('reads a refusal from an HTTP 500 reply', async () => {
		node.routes.sendrawtransaction = new RpcFailure(
			-26,
			'tx-txlock-conflict'
		)

		await expect(node.broadcast(rawTx)).rejects.toMatchObject({
			kind: 'refused',
			message: 'tx-txlock-conflict'
		})
	})

	it('has an unknown outcome for an internal error', async () => {
		node.routes.sendrawtransaction = new RpcFailure(
			-32603,
			'Internal error'
		)

		await expect(node.broadcast(rawTx)).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})
})
