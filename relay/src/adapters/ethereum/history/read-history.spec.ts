import { listIntegers } from '../../coins/iterate'
import {
	RpcFailure,
	StatusReply,
	listHistoryIds
} from '../../coins/test-support/stub-node'
import {
	ALICE,
	BOB,
	ROUTER,
	TIP_HEIGHT,
	createTransferLog,
	getBlockTime,
	useStubChain
} from '../test-support/stub-chain'

const node = useStubChain()
const listIds = (coin = 'ETH') => listHistoryIds(node, { address: ALICE, coin })
const addPayout = (height, log = {}) =>
	node.addTransaction({ height, to: ROUTER, logs: [createTransferLog(log)] })

function limitLogRange(maxBlockCount) {
	const getLogs = node.routes.eth_getLogs
	node.routes.eth_getLogs = filter =>
		filter.toBlock - filter.fromBlock < maxBlockCount
			? getLogs(filter)
			: new RpcFailure(-32005, 'block range is too wide')
}

describe('paging', () => {
	it('merges sent and received payments, newest first', async () => {
		const ids = listIntegers(1, 70).map(height =>
			node.addTransaction(
				height % 5 === 0 ? { height, from: ALICE, to: BOB } : { height }
			)
		)

		expect(await listIds()).toEqual(ids.reverse())
	})

	it('lists a payment to the own address once', async () => {
		const id = node.addTransaction({ from: ALICE })

		expect(await listIds()).toEqual([id])
	})

	it('lists a block that exceeds a page completely', async () => {
		const ids = [50, ...Array(60).fill(60)].map(height =>
			node.addTransaction({ height })
		)

		expect((await listIds()).sort()).toEqual(ids)
	})

	it('continues on a node without the indexer', async () => {
		const ids = listIntegers(1, 30).map(height =>
			node.addTokenTransfer({ height })
		)
		const { nextCursor } = await node.sendQuery(
			'history',
			{ address: ALICE },
			'USDT'
		)
		delete node.routes['/max_block']

		expect(
			await listHistoryIds(node, {
				address: ALICE,
				coin: 'USDT',
				cursor: nextCursor
			})
		).toEqual(ids.slice(0, 5).reverse())
	})

	it('fails on a node that has not reached the cursor', async () => {
		await expect(
			node.sendQuery('history', {
				address: ALICE,
				cursor: String(TIP_HEIGHT + 1)
			})
		).rejects.toMatchObject({ kind: 'unavailable' })
	})

	it.each(['', '-1', '5&select=*', '0x10'])(
		'refuses the cursor %j without a request',
		async cursor => {
			await expect(
				node.sendQuery('history', { address: ALICE, cursor })
			).rejects.toMatchObject({ kind: 'refused' })
			expect(node.stub.requests).toEqual([])
		}
	)
})

describe('indexer rows', () => {
	const serveRow = txhash =>
		(node.routes['/ethtxs'] = [
			{ time: getBlockTime(90), block: 90, txhash }
		])

	it('take their status from the receipt', async () => {
		node.addTokenTransfer({ status: '0x0', logs: [] })

		const { transactions } = await node.sendQuery(
			'history',
			{ address: ALICE },
			'USDT'
		)

		expect(transactions).toMatchObject([{ isSuccessful: false }])
	})

	it('are omitted when a reorganization has removed the transaction', async () => {
		node.addTransaction({ isRemoved: true })

		expect(await listIds()).toEqual([])
	})

	it('are omitted when the transaction does not involve the address', async () => {
		serveRow(node.addTransaction({ to: ROUTER }))

		expect(await listIds()).toEqual([])
	})

	it("are read from their block when they predate the node's transaction index", async () => {
		const id = node.addTransaction()
		node.addTransaction({ to: ROUTER })
		node.routes.eth_getTransactionByHash = null

		expect(await listIds()).toEqual([id])
	})

	it('can have the older hash prefix', async () => {
		const id = node.addTransaction()
		serveRow(id.replace('0x', '\\x'))

		expect(await listIds()).toEqual([id])
	})

	it('are not replaced by an empty history after a statement timeout', async () => {
		node.routes['/ethtxs'] = new StatusReply(500, {
			code: '57014',
			message: 'canceling statement due to statement timeout'
		})

		await expect(listIds()).rejects.toMatchObject({ kind: 'unavailable' })
	})
})

describe('a lagging indexer', () => {
	it('is completed from the latest blocks for ETH', async () => {
		node.indexedHeight = TIP_HEIGHT - 12
		const ids = [TIP_HEIGHT, TIP_HEIGHT - 11, TIP_HEIGHT - 12].map(height =>
			node.addTransaction({ height })
		)

		expect(await listIds()).toEqual(ids)
	})

	it('causes one read of each latest block for all addresses', async () => {
		node.indexedHeight = TIP_HEIGHT - 2
		const getBlock = jest.spyOn(node.routes, 'eth_getBlockByNumber')

		await listIds()
		await listHistoryIds(node, { address: BOB })

		expect(
			getBlock.mock.calls.filter(([, hasBodies]) => hasBodies)
		).toHaveLength(2)
	})

	it('fails an ETH history beyond 12 blocks', async () => {
		node.indexedHeight = TIP_HEIGHT - 13

		await expect(listIds()).rejects.toMatchObject({ kind: 'unavailable' })
	})

	it('is completed from logs for a token', async () => {
		node.indexedHeight = TIP_HEIGHT - 50_000
		const id = node.addTokenTransfer({ height: node.indexedHeight + 1 })

		expect(await listIds('USDT')).toEqual([id])
	})

	it('fails a token history beyond the recent logs', async () => {
		node.indexedHeight = TIP_HEIGHT - 50_001

		await expect(listIds('USDT')).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})
})

describe('token logs', () => {
	it('add a recent payout made through a contract', async () => {
		const ids = [addPayout(TIP_HEIGHT - 20_000), node.addTokenTransfer()]

		expect(await listIds('USDT')).toEqual(ids)
	})

	it('are read in smaller ranges when the node limits them', async () => {
		limitLogRange(1000)
		const id = addPayout(TIP_HEIGHT - 4000)

		expect(await listIds('USDT')).toEqual([id])
	})

	it('omit transfers of 0', async () => {
		addPayout(TIP_HEIGHT, { from: ALICE, to: BOB, amount: 0 })

		expect(await listIds('USDT')).toEqual([])
	})
})

describe('without the indexer', () => {
	beforeEach(() => delete node.routes['/max_block'])

	it('reads the whole token history from logs', async () => {
		const ids = [addPayout(2), node.addTokenTransfer({ height: 1 })]

		expect(await listIds('USDT')).toEqual(ids)
	})

	it('fails a token history when the node limits the log range', async () => {
		limitLogRange(10_000)

		await expect(listIds('USDT')).rejects.toMatchObject({
			kind: 'unavailable'
		})
	})

	it('fails an ETH history', async () => {
		await expect(listIds()).rejects.toMatchObject({ kind: 'unavailable' })
	})
})
