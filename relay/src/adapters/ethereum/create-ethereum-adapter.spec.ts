import vectors from '../../../../core/fixtures/coins.json'
import { describeCorruptReplies } from '../coins/test-support/corrupt-replies'
import { RpcFailure } from '../coins/test-support/stub-node'

import {
	ALICE,
	BOB,
	ROUTER,
	TIP_HEIGHT,
	USDT,
	createTransferLog,
	createWord,
	getBlockTime,
	useStubChain
} from './test-support/stub-chain'

const { hash: signedId, raw: rawTx } = vectors.transactions.ethereum[0].expected
const GAS_PARAMS = { from: ALICE, to: BOB, value: '1', data: '0x' }
const USDT_TRANSFER = { contract: USDT, from: BOB, to: ALICE, amount: '5' }

const node = useStubChain()
const readTransaction = async id =>
	(await node.sendQuery('transaction', { id })).transaction
let tokenTransferId

beforeEach(() => {
	tokenTransferId = node.addTokenTransfer({ height: 80 })
	Object.assign(node.routes, {
		eth_call: createWord(42),
		eth_getTransactionCount: (_, tag) => (tag === 'latest' ? '0x3' : '0x4'),
		eth_feeHistory: {
			baseFeePerGas: ['0x1', '0x2', '0x3', '0x64'],
			reward: [['0xa'], ['0x64'], ['0x9']]
		},
		eth_estimateGas: '0x5208',
		eth_sendRawTransaction: signedId
	})
})

it('rejects another chain id', async () => {
	node.routes.eth_chainId = '0xaa36a7'

	await expect(node.getStatus()).rejects.toMatchObject({
		kind: 'wrong_network'
	})
})

describe('balance', () => {
	it('is exact above 2^53', async () => {
		node.routes.eth_getBalance = '0xde0b6b3a7640001'

		expect(await node.sendQuery('balance', { address: ALICE })).toEqual({
			confirmed: '1000000000000000001',
			unconfirmed: '1000000000000000001',
			height: TIP_HEIGHT
		})
	})

	it('is an error when balanceOf returns no data', async () => {
		node.routes.eth_call = '0x'

		await expect(
			node.sendQuery('balance', { address: ALICE }, 'USDT')
		).rejects.toMatchObject({ kind: 'malformed_reply' })
	})

	it('is an error when the node lacks the state', async () => {
		node.routes.eth_getBalance = new RpcFailure(-32000, 'missing trie node')

		await expect(
			node.sendQuery('balance', { address: ALICE })
		).rejects.toMatchObject({ kind: 'unavailable' })
	})
})

describe('gas fee', () => {
	it('has the next base fee and the median priority fee', async () => {
		expect(await node.sendQuery('gas_fee', GAS_PARAMS)).toEqual({
			baseFeePerGas: '100',
			priorityFeePerGas: '10',
			gasEstimate: '21000'
		})
	})

	it.each([
		[3, 'execution reverted', 'refused'],
		[-32000, 'invalid opcode: INVALID', 'refused'],
		[-32000, 'insufficient funds for transfer', 'refused'],
		[-32005, 'limit exceeded', 'unavailable']
	])('treats the estimate error %i %s as %s', async (code, message, kind) => {
		node.routes.eth_estimateGas = new RpcFailure(code, message)

		await expect(
			node.sendQuery('gas_fee', GAS_PARAMS)
		).rejects.toMatchObject({ kind })
	})
})

describe('transaction', () => {
	it('has its block, paid fee and EIP-55 addresses', async () => {
		const id = node.addTransaction()

		expect(await readTransaction(id)).toEqual({
			family: 'ethereum',
			id,
			height: 90,
			blockHash: createWord(90),
			blockTimeMs: getBlockTime(90) * 1000,
			fee: '42000',
			from: BOB,
			to: ALICE,
			value: '1000000000000000001',
			nonce: 7,
			isSuccessful: true,
			tokenTransfers: []
		})
	})

	it('lists a token payout made through a contract', async () => {
		const id = node.addTransaction({
			to: ROUTER,
			logs: [createTransferLog()]
		})

		expect((await readTransaction(id)).tokenTransfers).toEqual([
			USDT_TRANSFER
		])
	})

	it.each([
		['an unsupported contract', ROUTER],
		["the Amsterdam fork's system address", `0x${'ff'.repeat(19)}fe`]
	])('ignores a Transfer log of %s', async (_, contract) => {
		const id = node.addTransaction({
			logs: [createTransferLog({ contract })]
		})

		expect((await readTransaction(id)).tokenTransfers).toEqual([])
	})

	it('lists no transfer for a successful call without a log', async () => {
		const id = node.addTokenTransfer({ logs: [] })

		expect((await readTransaction(id)).tokenTransfers).toEqual([])
	})

	it('is rejected when its receipt is from another block', async () => {
		const receipt = node.routes.eth_getTransactionReceipt(tokenTransferId)
		node.routes.eth_getTransactionReceipt = {
			...receipt,
			blockHash: createWord(81)
		}

		await expect(readTransaction(tokenTransferId)).rejects.toMatchObject({
			kind: 'malformed_reply'
		})
	})

	it('is not null while the node builds its index', async () => {
		node.routes.eth_getTransactionByHash = new RpcFailure(
			-32000,
			'transaction indexing is in progress'
		)

		await expect(readTransaction(tokenTransferId)).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})
})

describe('broadcast', () => {
	const rejectWith = message =>
		(node.routes.eth_sendRawTransaction = new RpcFailure(-32000, message))

	it.each(['already known', 'AlreadyKnown', 'Known transaction'])(
		'succeeds for %s',
		async message => {
			rejectWith(message)

			await expect(node.broadcast(rawTx)).resolves.toBeUndefined()
		}
	)

	it.each([
		'nonce too low: next nonce 1, tx nonce 0',
		'replacement transaction underpriced',
		'insufficient funds for gas * price + value'
	])('is refused with %s', async message => {
		rejectWith(message)

		await expect(node.broadcast(rawTx)).rejects.toMatchObject({
			kind: 'refused',
			message
		})
	})

	it.each(['request timed out', 'unknown transaction type'])(
		'has an unknown outcome for %s',
		async message => {
			rejectWith(message)

			await expect(node.broadcast(rawTx)).rejects.toMatchObject({
				kind: 'unavailable'
			})
		}
	)

	it('has an unknown outcome when the lookup after a refusal fails', async () => {
		rejectWith('nonce too low')
		delete node.routes.eth_getTransactionByHash

		await expect(node.broadcast(rawTx)).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})
})

describe('block', () => {
	it('is read in two requests', async () => {
		const creationId = node.addTransaction({ height: 80, to: null })

		expect(await node.getBlock(80)).toMatchObject({
			hash: createWord(80),
			previousHash: createWord(79),
			transactions: [
				{ id: tokenTransferId, tokenTransfers: [USDT_TRANSFER] },
				{ id: creationId, to: null }
			]
		})
		expect(node.stub.requests).toHaveLength(2)
	})

	it('is rejected when a receipt is missing', async () => {
		node.routes.eth_getBlockReceipts = []

		await expect(node.getBlock(80)).rejects.toMatchObject({
			kind: 'malformed_reply'
		})
	})

	it('is unavailable above the tip', async () => {
		await expect(node.getBlock(TIP_HEIGHT + 1)).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})
})

describeCorruptReplies(node, {
	status: () => node.getStatus(),
	block: () => node.getBlock(80),
	broadcast: () => node.broadcast(rawTx),
	balance: () => node.sendQuery('balance', { address: ALICE }, 'USDT'),
	nonce: () => node.sendQuery('nonce', { address: ALICE }),
	gas_fee: () => node.sendQuery('gas_fee', GAS_PARAMS),
	history: () => node.sendQuery('history', { address: ALICE }, 'USDT'),
	transaction: () => node.sendQuery('transaction', { id: tokenTransferId })
})
