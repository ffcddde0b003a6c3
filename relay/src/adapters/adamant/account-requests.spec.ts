import {
	ALICE,
	BOB,
	MESSAGE_ID,
	createFailure,
	createSuccess,
	getBody,
	getRecording,
	getResponse,
	useRecordedNode
} from './test-support/recorded-node'

const node = useRecordedNode()

describe('balance', () => {
	const readBalance = response => {
		node.routes['/accounts/getBalance'] = response
		return node.sendQuery('balance', { address: ALICE })
	}

	it.each([
		['balance_active', '9699400000'],
		['balance_unknown', '0']
	])('reads %s', async (name, amount) => {
		expect(await readBalance(getResponse(name))).toEqual({
			confirmed: amount,
			unconfirmed: amount,
			height: 2
		})
	})

	it('reports an error instead of a zero balance', async () => {
		await expect(
			readBalance(createFailure('Account#getAll error'))
		).rejects.toMatchObject({ kind: 'unavailable' })
	})
})

describe('public_key', () => {
	const readPublicKey = (name, address) => {
		node.routes['/accounts'] = getResponse(name)
		return node.sendQuery('public_key', { address })
	}

	it('returns the key of an active account', async () => {
		expect(await readPublicKey('account_active', ALICE)).toEqual({
			publicKey: getBody('account_active').account.publicKey,
			isKnownAccount: true
		})
	})

	it('knows a funded account without a key', async () => {
		expect(
			await readPublicKey('account_funded_without_public_key', BOB)
		).toEqual({ publicKey: null, isKnownAccount: true })
	})

	it('does not know an unused address', async () => {
		expect(await readPublicKey('account_unknown', ALICE)).toEqual({
			publicKey: null,
			isKnownAccount: false
		})
	})

	it('reports an invalid address as a refusal', async () => {
		await expect(
			readPublicKey('account_invalid_address', 'X123')
		).rejects.toMatchObject({ kind: 'refused' })
	})

	it('rejects a reply about another account', async () => {
		await expect(
			readPublicKey('account_active', BOB)
		).rejects.toMatchObject({ kind: 'malformed_reply' })
	})
})

describe('registerPublicKey', () => {
	const { request, response } = getRecording('account_register')

	beforeEach(() => {
		node.routes['/accounts/new'] = response
	})

	it('posts the key', async () => {
		await node.adapter.registerPublicKey(
			request.body.publicKey,
			node.signal
		)

		expect(node.stub.requests).toMatchObject([
			{
				method: 'POST',
				url: request.path,
				body: JSON.stringify(request.body)
			}
		])
	})

	it('rejects when the node holds another key', async () => {
		await expect(
			node.adapter.registerPublicKey('00'.repeat(32), node.signal)
		).rejects.toMatchObject({ kind: 'malformed_reply' })
	})
})

describe('pool_transactions', () => {
	const message = getBody('unconfirmed_by_id').transaction

	async function listPoolIds(address, transactions) {
		node.routes['/transactions/unconfirmed'] = createSuccess({
			transactions
		})
		const result = await node.sendQuery('pool_transactions', { address })
		return result.transactions.map(({ id }) => id)
	}

	it.each([
		['the sender', ALICE, [MESSAGE_ID]],
		['the recipient', BOB, [MESSAGE_ID]],
		['nobody else', 'U123456', []]
	])('lists a transaction for %s', async (_, address, expectedIds) => {
		expect(await listPoolIds(address, [message])).toEqual(expectedIds)
	})

	it('matches a recipient in lower case', async () => {
		expect(
			await listPoolIds(BOB, [
				{ ...message, recipientId: BOB.toLowerCase() }
			])
		).toEqual([MESSAGE_ID])
	})

	it('skips a malformed transaction', async () => {
		expect(
			await listPoolIds(BOB, [{ ...message, timestamp: 0.5 }, message])
		).toEqual([MESSAGE_ID])
	})
})

describe('state_records', () => {
	const readRecords = (response, params) => {
		node.routes['/states/get'] = response
		return node.sendQuery('state_records', {
			address: ALICE,
			key: 'eth:address',
			...params
		})
	}

	it('lists the records of one key, newest first', async () => {
		const { transactions } = await readRecords(getResponse('states_by_key'))

		expect(transactions.map(({ height }) => height)).toEqual([9, 6])
		expect(node.listUrls()).toContain(
			`/api/states/get?senderId=${ALICE}&key=eth%3Aaddress&orderBy=timestamp%3Adesc&limit=100`
		)
	})

	it('lists nothing for an unused key', async () => {
		expect(await readRecords(getResponse('states_empty'))).toEqual({
			transactions: [],
			height: 2
		})
	})

	it('keeps the newest records that fit 256 KiB', async () => {
		const [record] = getBody('states_by_key').transactions
		record.asset.state.value = 'a'.repeat(20_480)
		const records = Array.from({ length: 20 }, (_, index) => ({
			...record,
			id: String(index),
			timestamp: 100 - index
		}))

		const { transactions } = await readRecords(
			createSuccess({ transactions: records, count: 20 })
		)

		expect(transactions).toMatchObject(
			records.slice(0, 12).map(({ timestamp }) => ({ timestamp }))
		)
	})

	it.each([
		['sender', { address: BOB }],
		['key', { key: 'btc:address' }]
	])('rejects records of another %s', async (_, params) => {
		await expect(
			readRecords(getResponse('states_by_key'), params)
		).rejects.toMatchObject({ kind: 'malformed_reply' })
	})
})
