import fc from 'fast-check'

import {
	ALICE,
	BOB,
	createFailure,
	createSuccess,
	getBody,
	getResponse,
	useRecordedNode
} from './test-support/recorded-node'

const TIP_HEIGHT = 1000
const CUSTOM_PAGE_SIZE = 30
const RECORDED_ROWS = [
	...getBody('transactions_stable_page_1').transactions,
	...getBody('transactions_stable_page_2').transactions
]

const node = useRecordedNode({ isCustom: true })
const readRange = params =>
	node.sendQuery('history_range', {
		address: ALICE,
		fromHeight: 0,
		...params
	})
const listTimestamps = rows => rows.map(({ timestamp }) => timestamp).sort()

beforeEach(() => {
	node.routes['/blocks/getHeight'] = createSuccess({ height: TIP_HEIGHT })
})

/** Like a real node, it orders the rows of one height differently in each reply. */
function serveRows(rows) {
	const shiftedRows = [...rows]
	node.routes['/transactions'] = query => {
		shiftedRows.reverse()
		const matchingRows = shiftedRows
			.filter(
				({ height }) =>
					height >= query['and:fromHeight'] &&
					height <= query['and:toHeight']
			)
			.sort((first, second) => second.height - first.height)
		return createSuccess({
			transactions: matchingRows.slice(0, query.limit),
			count: matchingRows.length
		})
	}
}

/** `blockSizes[0]` is the row count at height 1. Each row has a distinct timestamp. */
function createRows(blockSizes, message = 'ab') {
	return blockSizes.flatMap((rowCount, blockIndex) =>
		Array.from({ length: rowCount }, (_, rowIndex) => ({
			...getBody('transaction_by_id_with_asset').transaction,
			id: String((blockIndex + 1) * 1000 + rowIndex),
			timestamp: blockIndex * 1000 + rowIndex,
			height: blockIndex + 1,
			asset: { chat: { message, own_message: 'cd', type: 1 } }
		}))
	)
}

it('returns a short history whole and newest first', async () => {
	serveRows(RECORDED_ROWS)

	const { transactions, ...range } = await readRange()

	expect(transactions.map(({ height }) => height)).toEqual([
		9, 9, 9, 9, 9, 6, 6, 6, 6
	])
	expect(range).toEqual({
		fromHeight: 0,
		toHeight: TIP_HEIGHT,
		remainingCount: 0,
		height: TIP_HEIGHT
	})
})

it("reads the node's height first and closes the range at it", async () => {
	serveRows(RECORDED_ROWS)

	await readRange({ toHeight: TIP_HEIGHT + 1 })

	expect(node.listUrls()).toEqual([
		'/api/blocks/getHeight',
		`/api/transactions?inId=${ALICE}&and:fromHeight=1&and:toHeight=1000&orderBy=height%3Adesc&returnAsset=1&limit=30`
	])
})

it('returns nothing for a range above the tip', async () => {
	expect(await readRange({ fromHeight: TIP_HEIGHT + 1 })).toMatchObject({
		transactions: [],
		toHeight: TIP_HEIGHT,
		remainingCount: 0
	})
})

it('drops the lowest height of a truncated page', async () => {
	serveRows(createRows([20, 20]))

	const result = await readRange()

	expect(result).toMatchObject({ fromHeight: 2, remainingCount: 20 })
	expect(result.transactions).toHaveLength(20)
})

it('keeps a full page that completes the range', async () => {
	serveRows(createRows([10, CUSTOM_PAGE_SIZE - 10]))

	expect(await readRange()).toMatchObject({
		fromHeight: 0,
		remainingCount: 0
	})
})

it('returns the whole of a height that overfills a page', async () => {
	serveRows(createRows([1, CUSTOM_PAGE_SIZE + 5]))

	const result = await readRange()

	expect(result).toMatchObject({ fromHeight: 2, remainingCount: 1 })
	expect(result.transactions).toHaveLength(CUSTOM_PAGE_SIZE + 5)
})

it('ends a result of long messages at the last block within 256 KiB', async () => {
	serveRows(createRows([5, 5, 5, 5], 'a'.repeat(20_480)))

	expect(await readRange()).toMatchObject({
		fromHeight: 3,
		remainingCount: 10
	})
})

it('returns the newest block even when it exceeds 256 KiB', async () => {
	serveRows(createRows([1, 25], 'a'.repeat(20_480)))

	expect(await readRange()).toMatchObject({
		fromHeight: 2,
		remainingCount: 1
	})
})

it('yields every transaction once when a client pages to the start', async () => {
	const blockSizes = fc.array(fc.nat(CUSTOM_PAGE_SIZE + 5), { maxLength: 8 })
	const property = fc.asyncProperty(
		blockSizes,
		fc.constantFrom(2, 12_000),
		async (sizes, messageLength) => {
			const rows = createRows(sizes, 'a'.repeat(messageLength))
			serveRows(rows)

			let page = await readRange()
			const transactions = [...page.transactions]
			while (page.fromHeight > 0) {
				page = await readRange({ toHeight: page.fromHeight - 1 })
				transactions.push(...page.transactions)
			}

			expect(listTimestamps(transactions)).toEqual(listTimestamps(rows))
		}
	)

	await fc.assert(property, { seed: 20_170_902, numRuns: 30 })
})

it('accepts a count in the string form of an older node', async () => {
	node.routes['/transactions'] = createSuccess({
		transactions: createRows([2]),
		count: '2'
	})

	expect((await readRange()).transactions).toHaveLength(2)
})

it.each([
	[
		'rows of another account',
		{ address: 'U4735296788995789000' },
		{ ...getBody('transactions_filters_default_to_or'), count: 1 }
	],
	[
		'rows below the range',
		{ fromHeight: 2 },
		{ transactions: createRows([1]), count: 1 }
	],
	[
		'rows above the range',
		{ toHeight: 1 },
		{ transactions: createRows([0, 1]), count: 1 }
	],
	[
		'rows in ascending order',
		{ address: BOB },
		{ transactions: createRows([1, 1]), count: 2 }
	],
	[
		'fewer rows than it counts',
		{},
		{ transactions: createRows([1]), count: 2 }
	]
])('rejects a reply with %s', async (_, params, body) => {
	node.routes['/transactions'] = createSuccess(body)

	await expect(readRange(params)).rejects.toMatchObject({
		kind: 'malformed_reply'
	})
})

it.each([
	[
		'a database error',
		createFailure('Failed to get transactions: Transactions#list error')
	],
	['HTTP 500', getResponse('transaction_by_id_return_unconfirmed')]
])('reports %s instead of an empty history', async (_, response) => {
	node.routes['/transactions'] = response

	await expect(readRange()).rejects.toMatchObject({ kind: 'unavailable' })
})
