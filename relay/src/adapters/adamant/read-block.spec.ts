import { calculateTransactionId } from '@sealpost/core'

import {
	createSuccess,
	getBody,
	getResponse,
	useRecordedNode
} from './test-support/recorded-node'

const node = useRecordedNode()
const getBlock = (height = 6) => node.adapter.getBlock(height, node.signal)

let header
let list

beforeEach(() => {
	node.routes['/blocks'] = getResponse('block_by_height')
	node.routes['/transactions'] = getResponse('transactions_by_block')
	header = node.routes['/blocks'].body.blocks[0]
	list = node.routes['/transactions'].body
})

it('reads a header and its transactions in two requests', async () => {
	expect(await getBlock()).toMatchObject({
		height: 6,
		hash: '7064899449483080225',
		previousHash: '10947924398871852812',
		transactions: list.transactions.map(({ id }) => ({
			id,
			height: 6,
			blockTimestamp: header.timestamp
		}))
	})
	expect(node.listUrls()).toEqual([
		'/api/blocks?height=6',
		'/api/transactions?blockId=7064899449483080225&returnAsset=1&limit=1000'
	])
})

it('keeps every signed field', async () => {
	const { transactions } = await getBlock()

	expect(transactions.map(calculateTransactionId)).toEqual(
		list.transactions.map(({ id }) => id)
	)
})

it('replaces an id that covers an omitted second signature', async () => {
	const [row] = list.transactions
	const deduplicationId = row.id
	row.id = calculateTransactionId({ ...row, signSignature: 'ab'.repeat(64) })

	expect((await getBlock()).transactions[0].id).toBe(deduplicationId)
})

it('reads an empty block in one request', async () => {
	header.numberOfTransactions = 0

	expect((await getBlock()).transactions).toEqual([])
	expect(node.listUrls()).toHaveLength(1)
})

it('reports no parent for the genesis block', async () => {
	Object.assign(header, {
		height: 1,
		previousBlock: null,
		numberOfTransactions: 0
	})

	expect((await getBlock(1)).previousHash).toBeNull()
})

it('is unavailable above the tip', async () => {
	node.routes['/blocks'] = createSuccess({ blocks: [] })

	await expect(getBlock(7)).rejects.toMatchObject({ kind: 'unavailable' })
})

it.each([
	['a header of another height', () => (header.height = 9)],
	['a later block without a parent', () => (header.previousBlock = null)],
	['a transaction of another block', () => (list.transactions[0].height = 9)],
	[
		'a repeated transaction',
		() => (list.transactions[0] = list.transactions[1])
	],
	[
		'fewer transactions than the header counts',
		() => Object.assign(list, { transactions: [], count: 0 })
	]
])('rejects %s', async (_, corruptReply) => {
	corruptReply()

	await expect(getBlock()).rejects.toMatchObject({ kind: 'malformed_reply' })
})

it.each([
	[
		'a ciphertext that is not hexadecimal',
		getBody('lookup_undecryptable_message').transaction
	],
	[
		'a recipient above 64 bits',
		getBody('lookup_recipient_above_uint64').transaction
	],
	[
		'no nonce',
		{ asset: { chat: { message: 'ab', own_message: null, type: 1 } } }
	],
	['a malformed asset', { asset: { chat: { message: 5 }, state: [] } }],
	['no asset', { asset: null }],
	['an amount above 2^53', { amount: 9_800_000_000_000_000 }],
	[
		'a type that the app does not know',
		{ type: 3, asset: { votes: ['+ab'] } }
	]
])('lists a block that holds a transaction with %s', async (_, fields) => {
	Object.assign(list.transactions[0], fields, { height: 6 })

	expect((await getBlock()).transactions).toHaveLength(4)
})
