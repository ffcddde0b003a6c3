import { ADDRESS_RECORD_KEYS, COINS } from '@sealpost/core'

import {
	selectAddressPublication,
	selectAddressRecordStatus
} from '@/store/wallets/wallets.selector'
import {
	publishAddresses,
	refreshAddressRecords
} from '@/store/wallets/wallets.thunk'

import { CHAT_BALANCES, setUpChat } from '../test-support/transfer-scenarios'
import { createNetworkPerTest, toPartner } from '../test-support/wallet-user'

const network = createNetworkPerTest()

describe('preconditions', () => {
	it('requires the public key of the partner', async () => {
		const { alice, draft } = await setUpChat(network)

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
		const { alice, draft } = await setUpChat(network)
		const carol = network.createFundedAccount('carol', {
			balances: {},
			hasAddressRecords: false
		})

		expect(
			await alice.quote({ ...draft, recipient: toPartner(carol) })
		).toMatchObject({ id: null, blocker: 'partner_address_missing' })
	})

	it('ignores an address record that the relay substituted', async () => {
		const { alice, draft } = await setUpChat(network)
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
		const { alice, bob, draft } = await setUpChat(network)
		bob.writeRecord(ADDRESS_RECORD_KEYS.ETH, COINS.USDT.contract)
		await network.advanceTime(5000)

		expect(await alice.quote({ ...draft, coin: 'ETH' })).toMatchObject({
			blocker: 'partner_address_missing'
		})
	})

	it('does not pay an address that the partner has overwritten with an unusable value', async () => {
		const { alice, bob, draft } = await setUpChat(network)
		bob.writeRecord(ADDRESS_RECORD_KEYS.BTC, 'none')
		await network.advanceTime(5000)

		expect(await alice.quote(draft)).toMatchObject({
			blocker: 'partner_address_missing'
		})
	})

	it('warns when the partner has changed the address', async () => {
		const { alice, bob, draft } = await setUpChat(network)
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
		const { alice, draft } = await setUpChat(network, {
			balances: { BTC: '1' }
		})

		expect(await alice.quote(draft)).toMatchObject({
			id: null,
			claimFee: '100000',
			blocker: 'insufficient_message_fee'
		})
	})

	it('warns that the official apps cannot show LSK', async () => {
		const { alice, draft } = await setUpChat(network, {
			balances: { ...CHAT_BALANCES, LSK: '5' }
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
		const { alice, draft } = await setUpChat(network, {
			hasAddressRecords: false
		})

		expect(await alice.quote(draft)).toMatchObject({
			id: null,
			blocker: 'own_address_unpublished'
		})
		expect(network.chains.ADM.receivedBroadcasts).toEqual([])
	})

	it('states the fee of the missing records', async () => {
		const { alice } = await setUpChat(network, { hasAddressRecords: false })

		await alice.device.runThunk(refreshAddressRecords())

		expect(selectAddressPublication(alice.device.getState())).toEqual({
			networks: ['BTC', 'ETH', 'DOGE', 'DASH'],
			fee: '400000'
		})
	})

	it('blocks a transfer until the record is 2 blocks deep', async () => {
		const { alice, draft } = await setUpChat(network, {
			hasAddressRecords: false
		})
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
		const { alice } = await setUpChat(network, { hasAddressRecords: false })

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
