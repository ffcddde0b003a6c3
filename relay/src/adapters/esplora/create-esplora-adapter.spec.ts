import { LosslessNumber } from 'lossless-json'

import { listIntegers } from '../coins/iterate'
import {
	StatusReply,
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
	getPayment,
	getScriptHex
} from '../utxo/test-support/utxo-vectors'

const GENESIS_HASH =
	'000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f'
const payment = getPayment('BTC')
const { id, rawTx, sender: address } = payment
const HISTORY_PATH = `/address/${address}/txs`
const NOT_FOUND = new StatusReply(404, 'Transaction not found')

const createStatus = height =>
	height === null
		? { confirmed: false }
		: {
				confirmed: true,
				block_height: height,
				block_hash: BLOCK_HASH,
				block_time: BLOCK_TIME
			}
const createOutput = output => ({
	scriptpubkey: getScriptHex('BTC', output.address),
	scriptpubkey_address: output.address,
	value: output.amount
})
const createTransaction = (txid, height) => ({
	txid,
	fee: Number(payment.fee),
	vin: payment.inputs.map(input => ({
		txid: input.transactionId,
		vout: input.outputIndex,
		is_coinbase: false,
		prevout: createOutput(input)
	})),
	vout: payment.outputs.map(createOutput),
	status: createStatus(height)
})

const node = useStubNode('BTC', () => ({
	'/blocks/tip/height': '100',
	'/block-height/0': GENESIS_HASH,
	'/block-height/90': BLOCK_HASH,
	'/block-height/101': new StatusReply(404, 'Block not found'),
	[`/block/${BLOCK_HASH}/raw`]: Buffer.from(
		createRawBlock([COINBASE_TRANSACTION, rawTx]),
		'hex'
	),
	[`/address/${address}`]: {
		chain_stats: {
			funded_txo_sum: 2n ** 53n + 5001n,
			spent_txo_sum: 2n ** 53n
		},
		mempool_stats: { funded_txo_sum: 1000, spent_txo_sum: 5001 }
	},
	[`/address/${address}/utxo`]: [
		{ txid: id, vout: 1, value: 700, status: createStatus(90) },
		{ txid: createHash(1), vout: 0, value: 800, status: createStatus(null) }
	],
	[`${HISTORY_PATH}/mempool`]: [createTransaction(createHash(999), null)],
	[`${HISTORY_PATH}/chain`]: [createTransaction(id, 90)],
	[`/tx/${id}`]: createTransaction(id, 90),
	[`/tx/${id}/hex`]: rawTx,
	'/fee-estimates': { 1: 9, 2: new LosslessNumber('3.1005'), 3: 2 },
	'/tx': id
}))
const countRequests = url =>
	node.stub.requests.filter(request => request.url === url).length

describeUtxoAdapterContract(node, payment, {
	serveOtherGenesisHash() {
		node.routes['/block-height/0'] = createHash(1)
	},
	removePayment() {
		node.routes[`/tx/${id}`] = NOT_FOUND
	},
	cursorAboveTip: `101-${id}`,
	extraOperations: { fee_rate: () => node.sendQuery('fee_rate') }
})
describeRawBlockContract(node, payment)

describe('status', () => {
	it('reads the genesis hash once while the node stays online', async () => {
		await node.getStatus()
		await node.getStatus()

		expect(countRequests('/block-height/0')).toBe(1)
	})

	it('checks the genesis hash again after an outage', async () => {
		await node.getStatus()
		node.routes['/blocks/tip/height'] = new StatusReply(503, '')
		await expect(node.getStatus()).rejects.toMatchObject({
			kind: 'unavailable'
		})
		Object.assign(node.routes, {
			'/blocks/tip/height': '100',
			'/block-height/0': createHash(1)
		})

		await expect(node.getStatus()).rejects.toMatchObject({
			kind: 'wrong_network'
		})
	})
})

describe('address reads', () => {
	it('calculates the balance from sums above 2^53', async () => {
		expect(await node.sendQuery('balance', { address })).toEqual({
			confirmed: '5001',
			unconfirmed: '1000',
			height: 100
		})
	})

	it('repeats a read during which a block arrives', async () => {
		const heights = ['100', '101', '101']
		node.routes['/blocks/tip/height'] = () => heights.shift()

		const { height } = await node.sendQuery('balance', { address })

		expect([height, countRequests(`/address/${address}`)]).toEqual([101, 2])
	})

	it('lists confirmed and pool outputs', async () => {
		expect(
			(await node.sendQuery('unspent_outputs', { address })).outputs
		).toEqual([
			{ transactionId: id, outputIndex: 1, amount: '700', height: 90 },
			{
				transactionId: createHash(1),
				outputIndex: 0,
				amount: '800',
				height: null
			}
		])
	})
})

describe('transaction', () => {
	it('has no inputs and no fee for a coinbase', async () => {
		node.routes[`/tx/${id}`].vin = [
			{
				txid: createHash(0),
				vout: 2 ** 32 - 1,
				is_coinbase: true,
				prevout: null
			}
		]

		expect(
			(await node.sendQuery('transaction', { id })).transaction
		).toMatchObject({ inputs: [], fee: null })
	})

	it("is not null for a proxy's 404", async () => {
		delete node.routes[`/tx/${id}`]

		await expect(
			node.sendQuery('transaction', { id })
		).rejects.toMatchObject({ kind: 'unavailable' })
	})

	it('is rejected when the bytes have another id', async () => {
		node.routes[`/tx/${id}/hex`] = COINBASE_TRANSACTION

		await expect(
			node.sendQuery('raw_transaction', { id })
		).rejects.toMatchObject({ kind: 'malformed_reply' })
	})
})

describe('history', () => {
	const confirmedIds = listIntegers(1, 30).reverse().map(createHash)

	beforeEach(() => {
		const transactions = confirmedIds.map((txid, index) =>
			createTransaction(txid, 30 - index)
		)
		node.routes[`${HISTORY_PATH}/chain`] = transactions.slice(0, 25)
		for (const [index, { txid, status }] of transactions.entries()) {
			node.routes[`/tx/${txid}/status`] = status
			node.routes[`${HISTORY_PATH}/chain/${txid}`] = transactions.slice(
				index + 1,
				index + 26
			)
		}
	})

	it('lists the pool and then every page', async () => {
		expect(await listHistoryIds(node, { address })).toEqual([
			createHash(999),
			...confirmedIds
		])
	})

	it("restarts when a reorganization has removed the cursor's transaction", async () => {
		node.routes[`/tx/${id}/status`] = createStatus(null)

		expect(
			await listHistoryIds(node, { address, cursor: `20-${id}` })
		).toEqual(confirmedIds)
	})

	it.each(['', '../../blocks', `5-${id}/../x`, `5-${id}?x=1`, `5-${id}\n`])(
		'refuses the cursor %j',
		async cursor => {
			await expect(
				node.sendQuery('history', { address, cursor })
			).rejects.toMatchObject({ kind: 'refused' })
		}
	)
})

describe('fee rate', () => {
	it('is the 2-block estimate per kilobyte, rounded up', async () => {
		expect(await node.sendQuery('fee_rate')).toEqual({
			satoshisPerKilobyte: '3101'
		})
	})

	it('uses a neighbouring target when the node lacks that estimate', async () => {
		delete node.routes['/fee-estimates'][2]

		expect(await node.sendQuery('fee_rate')).toEqual({
			satoshisPerKilobyte: '9000'
		})
	})

	it('fails without an estimate', async () => {
		node.routes['/fee-estimates'] = {}

		await expect(node.sendQuery('fee_rate')).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})
})

describe('broadcast', () => {
	const rejectWith = text => (node.routes['/tx'] = new StatusReply(400, text))

	beforeEach(() => (node.routes[`/tx/${id}/hex`] = NOT_FOUND))

	it('posts the hexadecimal text', async () => {
		await node.broadcast(rawTx)

		expect(node.stub.requests).toMatchObject([
			{ method: 'POST', url: '/tx', body: rawTx }
		])
	})

	it.each([
		'sendrawtransaction RPC error -27: Transaction outputs already in utxo set',
		'sendrawtransaction RPC error: {"code":-26,"message":"txn-already-in-mempool"}'
	])('succeeds for the duplicate %s', async text => {
		rejectWith(text)

		await expect(node.broadcast(rawTx)).resolves.toBeUndefined()
	})

	it('succeeds for a mined transaction that is refused for its spent inputs', async () => {
		rejectWith(
			'sendrawtransaction RPC error -25: bad-txns-inputs-missingorspent'
		)
		node.routes[`/tx/${id}/hex`] = rawTx

		await expect(node.broadcast(rawTx)).resolves.toBeUndefined()
	})

	it.each([
		'sendrawtransaction RPC error -26: dust',
		'sendrawtransaction RPC error: {"code":-26,"message":"dust"}'
	])('is refused with %s', async message => {
		rejectWith(message)

		await expect(node.broadcast(rawTx)).rejects.toMatchObject({
			kind: 'refused',
			message
		})
	})

	it.each([
		'sendrawtransaction RPC error -28: Loading block index',
		'Connection error'
	])('has an unknown outcome for %s', async text => {
		rejectWith(text)

		await expect(node.broadcast(rawTx)).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})

	it('has an unknown outcome when the lookup after a refusal is rate limited', async () => {
		rejectWith('sendrawtransaction RPC error -26: dust')
		node.routes[`/tx/${id}/hex`] = new StatusReply(429, '')

		await expect(node.broadcast(rawTx)).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})

	it('has an unknown outcome when the node returns another id', async () => {
		node.routes['/tx'] = createHash(1)

		await expect(node.broadcast(rawTx)).rejects.toMatchObject({
			kind: 'malformed_reply'
		})
	})
})
