import { bytesToHex } from '@noble/hashes/utils.js'
import { ADDRESS_RECORD_KEYS, COINS, SUPPORTED_COINS } from '@sealpost/core'

import {
	selectAddressPublication,
	selectAddressRecordStatus
} from '@/store/wallets/wallets.selector'
import {
	publishAddresses,
	refreshAddressRecords
} from '@/store/wallets/wallets.thunk'

import {
	createNetworkPerTest,
	isConfirmed,
	logInUser,
	toAddress,
	toBaseUnits,
	toPartner
} from './test-support/wallet-user'

const network = createNetworkPerTest()
const balances = { ADM: '10', BTC: '1', ETH: '1' }

async function setUpChat(options = {}) {
	const alice = await logInUser(
		network,
		network.createFundedAccount('alice', { balances, ...options })
	)
	const bob = network.createFundedAccount('bob', { balances: { ADM: '1' } })
	return {
		alice,
		bob,
		draft: { coin: 'BTC', recipient: toPartner(bob), amountText: '0.1' }
	}
}

it.each(SUPPORTED_COINS)(
	'confirms a transfer of %s on both sides',
	async coin => {
		const alice = await logInUser(
			network,
			network.createFundedAccount('alice', {
				balances: { ADM: '10', ETH: '10', [coin]: '10' }
			})
		)
		const bob = await logInUser(
			network,
			network.createFundedAccount('bob', { balances: {} })
		)

		await alice.send({
			coin,
			recipient: toPartner(bob.account),
			amountText: '2',
			comment: 'for lunch'
		})

		const expected = {
			coin,
			amount: String(toBaseUnits('2', coin)),
			comment: 'for lunch',
			confirmationCount: COINS[coin].confirmationThreshold
		}
		expect(await alice.waitForCard(bob.account, isConfirmed)).toMatchObject(
			{ ...expected, direction: 'out' }
		)
		expect(await bob.waitForCard(alice.account, isConfirmed)).toMatchObject(
			{ ...expected, direction: 'in' }
		)
		expect(bob.getWallet(coin).balance.amount).toBe(expected.amount)
	}
)

it('lists a claimed payment once in the wallet, as the same transfer that the chat shows', async () => {
	const { alice, bob, draft } = await setUpChat()
	const recipient = await logInUser(network, bob)

	await alice.send(draft)
	const card = await recipient.waitForCard(alice.account, isConfirmed)

	expect(await recipient.readHistory('BTC')).toEqual([card])
})

it('lowers the ADM balance by the amount and the fee', async () => {
	const { alice, bob } = await setUpChat()

	await alice.send({
		coin: 'ADM',
		recipient: toPartner(bob),
		amountText: '0.5'
	})
	await alice.waitForCard(bob, isConfirmed)

	expect(alice.getWallet('ADM').balance.amount).toBe('900000000')
})

it('restores a sent card on another device', async () => {
	const { alice, bob, draft } = await setUpChat()
	await alice.send(draft)
	await network.advanceTime(10_000)

	const secondDevice = await logInUser(network, alice.account)

	expect(await secondDevice.waitForCard(bob, isConfirmed)).toMatchObject({
		direction: 'out',
		toAddress: bob.getCoinAddress('BTC')
	})
})

it('sends ADM with a greeting to a key from a QR code', async () => {
	const { alice } = await setUpChat()
	const newcomer = network.createEmptyAccount('newcomer')

	await alice.send({
		coin: 'ADM',
		recipient: {
			...toPartner(newcomer),
			publicKey: bytesToHex(newcomer.publicKey)
		},
		amountText: '1',
		comment: 'Welcome'
	})
	await alice.waitForCard(newcomer, isConfirmed)

	expect(newcomer.readMessages()).toMatchObject([
		{ amount: 100_000_000n, payload: { text: 'Welcome' } }
	])
})

it('keeps the comment on the device when the ADM recipient has no public key', async () => {
	const { alice } = await setUpChat()
	const draft = {
		coin: 'ADM',
		recipient: toAddress(network.createEmptyAccount('newcomer'), 'ADM'),
		amountText: '1',
		comment: 'rent'
	}
	const quote = await alice.quote(draft)

	const { getTransfer } = await alice.send(draft)
	await network.waitUntil(() => isConfirmed(getTransfer()))

	expect(quote).toMatchObject({
		isCommentSent: false,
		warnings: ['unknown_address', 'comment_not_delivered']
	})
	expect(getTransfer().comment).toBe('rent')
})

describe('preconditions', () => {
	it('requires the public key of the partner', async () => {
		const { alice, draft } = await setUpChat()

		const quote = await alice.quote({
			...draft,
			recipient: toPartner(network.createEmptyAccount('newcomer'))
		})

		expect(quote).toMatchObject({
			id: null,
			blocker: 'partner_key_missing'
		})
	})

	it('requires an address record of the partner', async () => {
		const { alice, draft } = await setUpChat()
		const carol = network.createFundedAccount('carol', {
			balances: {},
			hasAddressRecords: false
		})

		expect(
			await alice.quote({ ...draft, recipient: toPartner(carol) })
		).toMatchObject({ id: null, blocker: 'partner_address_missing' })
	})

	it('ignores an address record that the relay substituted', async () => {
		const { alice, draft } = await setUpChat()
		const value = network
			.createEmptyAccount('mallory')
			.getCoinAddress('BTC')
		alice.forgeResults({
			state_records: page => ({
				...page,
				transactions: page.transactions.map(record => ({
					...record,
					asset: { state: { ...record.asset.state, value } }
				}))
			})
		})

		expect(await alice.quote(draft)).toMatchObject({
			toAddress: null,
			blocker: 'partner_address_missing'
		})
	})

	it('refuses a record that names a token contract', async () => {
		const { alice, bob, draft } = await setUpChat()
		bob.writeRecord(ADDRESS_RECORD_KEYS.ETH, COINS.USDT.contract)
		await network.advanceTime(5000)

		expect(await alice.quote({ ...draft, coin: 'ETH' })).toMatchObject({
			blocker: 'partner_address_missing'
		})
	})

	it('does not pay an address that the partner has overwritten with an unusable value', async () => {
		const { alice, bob, draft } = await setUpChat()
		bob.writeRecord(ADDRESS_RECORD_KEYS.BTC, 'none')
		await network.advanceTime(5000)

		expect(await alice.quote(draft)).toMatchObject({
			blocker: 'partner_address_missing'
		})
	})

	it('warns when the partner has changed the address', async () => {
		const { alice, bob, draft } = await setUpChat()
		const newAddress = network
			.createEmptyAccount('other')
			.getCoinAddress('BTC')
		bob.writeRecord(ADDRESS_RECORD_KEYS.BTC, newAddress)
		await network.advanceTime(5000)

		expect(await alice.quote(draft)).toMatchObject({
			toAddress: newAddress,
			warnings: ['partner_address_changed']
		})
	})

	it('requires ADM for the claim', async () => {
		const { alice, draft } = await setUpChat({ balances: { BTC: '1' } })

		expect(await alice.quote(draft)).toMatchObject({
			id: null,
			claimFee: '100000',
			blocker: 'insufficient_message_fee'
		})
	})

	it('warns that the official apps cannot show LSK', async () => {
		const { alice, draft } = await setUpChat({
			balances: { ...balances, LSK: '5' }
		})

		expect((await alice.quote({ ...draft, coin: 'LSK' })).warnings).toEqual(
			['coin_unknown_to_official_apps']
		)
	})
})

describe('own address records', () => {
	const getStatus = user =>
		selectAddressRecordStatus(user.device.getState(), 'BTC')

	it('publishes nothing by itself', async () => {
		const { alice, draft } = await setUpChat({ hasAddressRecords: false })

		expect(await alice.quote(draft)).toMatchObject({
			id: null,
			blocker: 'own_address_unpublished'
		})
		expect(network.chains.ADM.receivedBroadcasts).toEqual([])
	})

	it('states the fee of the missing records', async () => {
		const { alice } = await setUpChat({ hasAddressRecords: false })

		await alice.device.runThunk(refreshAddressRecords())

		expect(selectAddressPublication(alice.device.getState())).toEqual({
			networks: ['BTC', 'ETH', 'DOGE', 'DASH'],
			fee: '400000'
		})
	})

	it('blocks a transfer until the record is 2 blocks deep', async () => {
		const { alice, draft } = await setUpChat({ hasAddressRecords: false })
		network.chains.ADM.pauseMining()
		await alice.device.runThunk(publishAddresses(['BTC']))
		await network.waitUntil(() => network.chains.ADM.pool.size === 1)

		network.chains.ADM.mineBlocks(2)
		await network.advanceTime(10_000)
		const shallowQuote = await alice.quote(draft)
		network.chains.ADM.mineBlocks(1)
		await network.waitUntil(() => getStatus(alice) === 'published')

		expect(shallowQuote.blocker).toBe('own_address_confirming')
		expect((await alice.quote(draft)).blocker).toBeNull()
	})

	it('pays for a record once when it is requested twice', async () => {
		const { alice } = await setUpChat({ hasAddressRecords: false })

		await network.awaitResult(
			Promise.all([
				alice.device.dispatch(publishAddresses(['BTC'])),
				alice.device.dispatch(publishAddresses(['BTC']))
			])
		)
		await network.waitUntil(() => getStatus(alice) === 'published')

		expect(alice.account.getBalance('ADM')).toBe(999_900_000n)
	})
})

describe('the claim', () => {
	it.each(['reject', 'drop'])(
		'waits while the nodes %s the coin transaction',
		async behavior => {
			const { alice, bob, draft } = await setUpChat()
			network.chains.BTC.setBroadcastBehavior(behavior)

			await alice.send(draft)
			await network.advanceTime(20_000)

			expect(bob.readMessages()).toEqual([])
		}
	)

	it('is sent once when a rejected transfer is repeated', async () => {
		const { alice, bob, draft } = await setUpChat()
		network.chains.BTC.setBroadcastBehavior('reject', 1)

		await alice.send(draft)
		await alice.send(draft)
		await network.advanceTime(20_000)

		expect(bob.readMessages()).toHaveLength(1)
		expect(await alice.readCards(bob)).toMatchObject([
			{ status: 'confirmed' }
		])
	})

	it('is discarded when a conflicting transfer confirms', async () => {
		const { alice, bob, draft } = await setUpChat()
		network.chains.BTC.setBroadcastBehavior('reject', 1)

		await alice.send(draft)
		await alice.send({ ...draft, amountText: '0.2' })
		await network.advanceTime(20_000)

		expect(await alice.readCards(bob)).toMatchObject([
			{ amount: '20000000', status: 'confirmed' }
		])
		expect(alice.getWallet('ADM').balance.amount).toBe('999900000')
	})
})

describe('a deposit to an exchanger', () => {
	async function setUpExchanger() {
		const { alice, bob, draft } = await setUpChat()
		await network.awaitResult(
			alice.device
				.getSession()
				.messaging.setBotKind(bob.address, 'exchanger')
		)
		return { alice, bob, draft }
	}

	it.each(['deposit', ' "Deposit". '])(
		'refuses the comment %j',
		async comment => {
			const { alice, draft } = await setUpExchanger()

			expect(await alice.quote({ ...draft, comment })).toMatchObject({
				id: null,
				fieldErrors: { comment: { code: 'reserved_comment' } }
			})
		}
	)

	it('cannot be replaced', async () => {
		const { alice, draft } = await setUpExchanger()

		const { getTransfer } = await alice.send({ ...draft, comment: 'ADM' })

		expect(getTransfer()).toMatchObject({
			status: 'pending',
			isReplaceable: false
		})
	})

	it('announces the target ticker in a claim that is no reply', async () => {
		const { alice, bob, draft } = await setUpExchanger()

		const { getTransfer } = await alice.send({ ...draft, comment: 'ADM' })
		const [message] = await network.waitUntil(
			() => bob.readMessages().length > 0 && bob.readMessages()
		)

		expect(message.payload).toEqual({
			kind: 'transfer_claim',
			coin: 'BTC',
			amount: '10000000',
			hash: getTransfer().hash,
			comment: 'ADM'
		})
	})
})
