import {
	MESSAGE_ID,
	createFailure,
	getResponse,
	useRecordedNode
} from './test-support/recorded-node'

const node = useRecordedNode()
const findTransaction = async (id = MESSAGE_ID) =>
	(await node.sendQuery('transaction', { id })).transaction

it.each([
	['/transactions/queued/get', 'queued_by_id', null],
	['/transactions/unconfirmed/get', 'unconfirmed_by_id', null],
	['/transactions/get', 'transaction_by_id_with_asset', 6]
])('finds a transaction at %s', async (path, recordingName, height) => {
	node.routes[path] = getResponse(recordingName)

	expect(await findTransaction()).toMatchObject({
		id: MESSAGE_ID,
		height,
		asset: node.routes[path].body.transaction.asset
	})
})

it('asks the stages in their order before it answers null', async () => {
	expect(await findTransaction()).toBeNull()
	expect(node.listUrls()).toEqual([
		'/api/blocks/getHeight',
		`/api/transactions/queued/get?id=${MESSAGE_ID}`,
		`/api/transactions/unconfirmed/get?id=${MESSAGE_ID}`,
		`/api/transactions/get?id=${MESSAGE_ID}&returnAsset=1`
	])
})

it('does not answer null when one stage fails', async () => {
	node.routes['/transactions/unconfirmed/get'] = createFailure(
		'Blockchain is loading'
	)

	await expect(findTransaction()).rejects.toMatchObject({
		kind: 'unavailable'
	})
})

it('rejects a reply with another id', async () => {
	node.routes['/transactions/get'] = getResponse(
		'transaction_by_id_with_asset'
	)

	await expect(findTransaction('1')).rejects.toMatchObject({
		kind: 'malformed_reply'
	})
})
