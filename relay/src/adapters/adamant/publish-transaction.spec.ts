import {
	createFailure,
	createSuccess,
	getRecording,
	getResponse,
	useRecordedNode
} from './test-support/recorded-node'

const { transaction } = getRecording('send_basic_message').request.body

const node = useRecordedNode()

function broadcastWithResponse(response, fields = transaction) {
	node.routes['/transactions/process'] = response
	return node.adapter.broadcastTransaction(
		JSON.stringify(fields),
		node.signal
	)
}

it('posts only the fields of a signed transaction', async () => {
	await broadcastWithResponse(getResponse('send_basic_message'), {
		...transaction,
		signatures: []
	})

	expect(node.stub.requests.map(({ body }) => JSON.parse(body))).toEqual([
		{ transaction }
	])
})

it.each(['reject_duplicate_in_pool', 'reject_duplicate_confirmed'])(
	'treats %s as success',
	async name => {
		await expect(
			broadcastWithResponse(getResponse(name))
		).resolves.toBeUndefined()
	}
)

it.each([
	'reject_no_funds',
	'reject_bad_signature',
	'reject_timestamp_in_future',
	'reject_timestamp_too_old',
	'reject_zero_amount_transfer',
	'reject_chat_type_4',
	'reject_state_key_21_characters',
	'reject_state_value_with_outer_whitespace'
])("reports %s as a refusal with the node's reason", async name => {
	const response = getResponse(name)

	await expect(broadcastWithResponse(response)).rejects.toMatchObject({
		kind: 'refused',
		message: response.body.error
	})
})

it.each([
	'reject_duplicate_confirmed_after_timestamp_window',
	'reject_no_funds'
])('treats %s as success when the node has the transaction', async name => {
	node.routes['/transactions/get'] = getResponse(
		'transaction_by_id_with_asset'
	)

	await expect(
		broadcastWithResponse(getResponse(name))
	).resolves.toBeUndefined()
})

it('leaves the outcome open when the lookup after a refusal fails', async () => {
	node.routes['/transactions/get'] = getResponse('rate_limited_publish')

	await expect(
		broadcastWithResponse(getResponse('reject_timestamp_too_old'))
	).rejects.toMatchObject({ kind: 'unavailable' })
})

it.each(['Transaction pool is full', 'Transaction#countById error'])(
	'leaves the outcome open after "%s"',
	async error => {
		await expect(
			broadcastWithResponse(createFailure(error))
		).rejects.toMatchObject({ kind: 'unavailable' })
	}
)

it("passes on the node's Retry-After", async () => {
	await expect(
		broadcastWithResponse(getResponse('rate_limited_publish'))
	).rejects.toMatchObject({ kind: 'rate_limited', retryAfterMs: 3000 })
})

it('rejects an acceptance of another id', async () => {
	await expect(
		broadcastWithResponse(createSuccess({ transactionId: '1' }))
	).rejects.toMatchObject({ kind: 'malformed_reply' })
})
