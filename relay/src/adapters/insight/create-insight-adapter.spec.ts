import { formatAmount } from '@sealpost/core'
import { LosslessNumber } from 'lossless-json'

import { listIntegers } from '../coins/iterate'
import {
	StatusReply,
	createHash,
	listHistoryIds,
	useStubNode
} from '../coins/test-support/stub-node'
import { describeUtxoAdapterContract } from '../utxo/test-support/utxo-adapter-contract'
import {
	BLOCK_HASH,
	BLOCK_TIME,
	PREVIOUS_HASH,
	describeMinedPayment,
	getPayment,
	getScriptHex
} from '../utxo/test-support/utxo-vectors'

const GENESIS_HASH =
	'1a91e3dace36e2be3bf030a65679fe821aa1d6ef92e7c9902eb318182c355691'
const TIP_HEIGHT = 100
const payment = getPayment('DOGE')
const { id, rawTx, sender: address } = payment
const HISTORY_PATH = `/api/addrs/${address}/txs`
const NOT_FOUND = new StatusReply(404, 'Not found')

/** The form of the older versions, which has no height: the adapter derives it from `confirmations`. */
const createTransaction = (txid, height) => ({
	txid,
	vin: payment.inputs.map(input => ({
		txid: input.transactionId,
		vout: input.outputIndex,
		addr: input.address,
		valueSat: input.amount
	})),
	vout: payment.outputs.map(({ address: recipient, amount }, n) => ({
		n,
		value: formatAmount({ amount, coin: 'DOGE' }),
		scriptPubKey: {
			hex: getScriptHex('DOGE', recipient),
			addresses: [recipient]
		}
	})),
	...(height !== null && {
		blockhash: BLOCK_HASH,
		confirmations: TIP_HEIGHT - height + 1,
		time: BLOCK_TIME
	})
})
const createHistoryRoute =
	rows =>
	({ from, to }) => ({
		totalItems: rows.length,
		from: +from,
		to: +to,
		items: rows.slice(+from, +to)
	})

const node = useStubNode('DOGE', () => ({
	'/api/status': { info: { blocks: TIP_HEIGHT, version: 1140900 } },
	'/api/block-index/0': { blockHash: GENESIS_HASH },
	'/api/block-index/90': { blockHash: BLOCK_HASH },
	[`/api/block/${BLOCK_HASH}`]: {
		height: 90,
		previousblockhash: PREVIOUS_HASH,
		time: BLOCK_TIME,
		tx: [id]
	},
	'/api/txs': { pagesTotal: 1, txs: [createTransaction(id, 90)] },
	[`/api/addr/${address}/balance`]: 2n ** 53n + 1n,
	[`/api/addr/${address}/unconfirmedBalance`]: '"-2"',
	[`/api/addr/${address}/utxo`]: [
		{
			txid: id,
			vout: 1,
			amount: new LosslessNumber('1.1'),
			confirmations: 11
		},
		{ txid: createHash(1), vout: 0, amount: new LosslessNumber('1e-8') }
	],
	[HISTORY_PATH]: createHistoryRoute([createTransaction(id, 90)]),
	[`/api/tx/${id}`]: createTransaction(id, 90),
	[`/api/rawtx/${id}`]: { rawtx: rawTx },
	'/api/tx/send': { txid: id }
}))
const readTransaction = async () =>
	(await node.sendQuery('transaction', { id })).transaction

describeUtxoAdapterContract(node, payment, {
	serveOtherGenesisHash() {
		node.routes['/api/block-index/0'] = { blockHash: createHash(1) }
	},
	removePayment() {
		node.routes[`/api/tx/${id}`] = NOT_FOUND
	},
	cursorAboveTip: '5-101'
})

describe('address reads', () => {
	it('reports a balance above 2^53 exactly', async () => {
		expect(await node.sendQuery('balance', { address })).toMatchObject({
			confirmed: '9007199254740993',
			unconfirmed: '9007199254740991'
		})
	})

	it('converts the coin amounts and confirmations of outputs', async () => {
		expect(
			(await node.sendQuery('unspent_outputs', { address })).outputs
		).toEqual([
			{
				transactionId: id,
				outputIndex: 1,
				amount: '110000000',
				height: 90
			},
			{
				transactionId: createHash(1),
				outputIndex: 0,
				amount: '1',
				height: null
			}
		])
	})

	it('reads an amount that Insight has rounded from its transaction', async () => {
		const [{ transactionId, previousTransaction }] = payment.inputs
		node.routes[`/api/addr/${address}/utxo`] = [
			{
				txid: transactionId,
				vout: 0,
				amount: 100_000_000,
				confirmations: 1
			}
		]
		node.routes[`/api/rawtx/${transactionId}`] = {
			rawtx: previousTransaction
		}

		expect(
			(await node.sendQuery('unspent_outputs', { address })).outputs[0]
				.amount
		).toBe('10000000000000001')
	})
})

describe('transaction', () => {
	it('has the height that a newer version reports', async () => {
		node.routes[`/api/tx/${id}`].blockheight = 89

		expect((await readTransaction()).height).toBe(89)
	})

	it('is pending when its block has left the main chain', async () => {
		node.routes[`/api/tx/${id}`].confirmations = 0

		expect(await readTransaction()).toMatchObject({
			height: null,
			blockHash: null
		})
	})

	it('has no inputs for a coinbase', async () => {
		node.routes[`/api/tx/${id}`].vin = [{ coinbase: '03ab', n: 0 }]

		expect((await readTransaction()).inputs).toEqual([])
	})
})

describe('history', () => {
	const rows = listIntegers(1, 60)
		.reverse()
		.map(height => createTransaction(createHash(height), height))
	const ids = rows.map(({ txid }) => txid)
	const createDroppedRows = count =>
		listIntegers(1, count).map(index => ({
			txid: createHash(1000 + index),
			possibleDoubleSpend: true
		}))
	const serveRows = servedRows =>
		(node.routes[HISTORY_PATH] = createHistoryRoute(servedRows))

	/** The distinct ids when the first page comes from `rows` and the others from `laterRows`. */
	async function listIdsAcrossChange(laterRows) {
		serveRows(rows)
		const { transactions, nextCursor } = await node.sendQuery('history', {
			address
		})
		serveRows(laterRows)
		const laterIds = await listHistoryIds(node, {
			address,
			cursor: nextCursor
		})
		return [
			...new Set([
				...transactions.map(transaction => transaction.id),
				...laterIds
			])
		]
	}

	it('lists every page', async () => {
		expect(await listIdsAcrossChange(rows)).toEqual(ids)
	})

	it('keeps its position when new transactions arrive', async () => {
		const newRows = listIntegers(61, 90).map(height =>
			createTransaction(createHash(height), height)
		)

		expect(await listIdsAcrossChange([...newRows, ...rows])).toEqual(ids)
	})

	it('skips nothing on a node that keeps more dropped rows', async () => {
		expect(
			await listIdsAcrossChange([...rows, ...createDroppedRows(30)])
		).toEqual(ids)
	})

	it('advances past dropped rows at the end of a page', async () => {
		serveRows([
			...rows.slice(0, 15),
			...createDroppedRows(30),
			...rows.slice(15)
		])

		expect([...new Set(await listHistoryIds(node, { address }))]).toEqual(
			ids
		)
	})

	it('omits rows without a transaction', async () => {
		serveRows([null, {}, ...createDroppedRows(1), rows[0]])

		expect(await listHistoryIds(node, { address })).toEqual([ids[0]])
	})

	it.each(['', '-1-5', '5-5&to=9999', '1e9-5'])(
		'refuses the cursor %j',
		async cursor => {
			await expect(
				node.sendQuery('history', { address, cursor })
			).rejects.toMatchObject({ kind: 'refused' })
		}
	)
})

describe('broadcast', () => {
	const rejectWith = text =>
		(node.routes['/api/tx/send'] = new StatusReply(400, text))

	beforeEach(() => (node.routes[`/api/rawtx/${id}`] = NOT_FOUND))

	it('posts the bytes as JSON', async () => {
		await node.broadcast(rawTx)

		expect(JSON.parse(node.stub.requests[0].body)).toEqual({ rawtx: rawTx })
	})

	it.each([
		'transaction already in block chain. Code:-27',
		'Transaction rejected by network (code -26). Reason: 257: txn-already-known'
	])('succeeds for %s', async text => {
		rejectWith(text)

		await expect(node.broadcast(rawTx)).resolves.toBeUndefined()
	})

	it.each([
		'64: dust. Code:-26',
		'Transaction rejected by network (code -26). Reason: 64: dust'
	])('is refused with %s', async message => {
		rejectWith(message)

		await expect(node.broadcast(rawTx)).rejects.toMatchObject({
			kind: 'refused',
			message
		})
	})
})

describe('block', () => {
	const ids = listIntegers(1, 25).map(createHash)

	beforeEach(() => {
		node.routes[`/api/block/${BLOCK_HASH}`].tx = ids
		node.routes['/api/txs'] = ({ pageNum = 0 }) => ({
			pagesTotal: 3,
			txs: ids
				.slice(pageNum * 10, pageNum * 10 + 10)
				.map(txid => createTransaction(txid, 90))
		})
	})

	it('joins the pages of its transactions', async () => {
		expect(await node.getBlock(90)).toEqual({
			height: 90,
			hash: BLOCK_HASH,
			previousHash: PREVIOUS_HASH,
			transactions: ids.map(txid =>
				describeMinedPayment({ ...payment, id: txid }, 90)
			)
		})
	})

	it('is rejected when the pages lack a transaction', async () => {
		node.routes[`/api/block/${BLOCK_HASH}`].tx = [...ids, id]

		await expect(node.getBlock(90)).rejects.toMatchObject({
			kind: 'malformed_reply'
		})
	})
})
