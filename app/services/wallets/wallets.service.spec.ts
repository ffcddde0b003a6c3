import {
	SUPPORTED_COINS,
	deriveCoinKey,
	exportPrivateKey
} from '@sealpost/core'

import {
	createNetworkPerTest,
	logInUser,
	toAddress
} from '@/services/transfers/test-support/wallet-user'

import {
	selectAddressRecordStatus,
	selectFundedCoins,
	selectIsAdamantSchemeOffered,
	selectScheme,
	selectWallet
} from '@/store/wallets/wallets.selector'
import { chooseScheme } from '@/store/wallets/wallets.slice'
import {
	refreshWallets,
	setCoinVisibility
} from '@/store/wallets/wallets.thunk'

import { createTestDevice } from '../../../dev/testing/create-test-device'

jest.mock('@sealpost/core', () => {
	const core = jest.requireActual('@sealpost/core')
	return { ...core, deriveCoinKey: jest.fn(core.deriveCoinKey) }
})

const network = createNetworkPerTest()
const logInEmpty = () => logInUser(network, network.createEmptyAccount('alice'))

describe('addresses', () => {
	it('lists all 12 coins at 0 for a new account, at its standard addresses', async () => {
		const alice = await logInEmpty()

		expect(SUPPORTED_COINS.map(alice.getWallet)).toMatchObject(
			SUPPORTED_COINS.map(coin => ({
				address: alice.account.getCoinAddress(coin),
				balance: { amount: '0' }
			}))
		)
	})

	it('derives no coin key at an unlock', async () => {
		const alice = await logInEmpty()
		await alice.device.lock()
		deriveCoinKey.mockClear()

		await alice.device.unlock()
		await network.waitUntil(() => alice.getWallet('BTC').address)

		expect(deriveCoinKey).not.toHaveBeenCalled()
	})

	it('ignores an address that was altered in the unencrypted storage', async () => {
		const { account, device, getWallet } = await logInEmpty()
		await network.advanceTime(100)
		device.kill()
		const { items } = device.standIns.keyValueStorage
		for (const [key, value] of items)
			items.set(
				key,
				value.replaceAll(account.getCoinAddress('BTC'), 'bc1qforged')
			)

		await network.awaitResult(device.runtime.start())
		await device.unlock()

		expect(await network.waitUntil(() => getWallet('BTC').address)).toBe(
			account.getCoinAddress('BTC')
		)
	})

	it('exports the key of each address', async () => {
		const { account, device } = await logInEmpty()

		const keys = await network.awaitResult(
			device.getSession().wallets.exportKeys()
		)

		const { address, privateKey } = account.getCoinKey('DOGE')
		expect(keys).toHaveLength(10)
		expect(keys).toContainEqual({
			network: 'DOGE',
			scheme: 'standard',
			address,
			privateKey: exportPrivateKey({ coin: 'DOGE', privateKey })
		})
	})
})

describe('balances', () => {
	it('has no balance, not 0, when the first read fails', async () => {
		for (const nodeNumber of [1, 2])
			network.chains.getNode('BTC', nodeNumber).setCondition('stopped')
		const device = await createTestDevice(network, {
			account: network.createEmptyAccount('alice')
		})

		await device.runThunk(refreshWallets())

		expect(selectWallet(device.getState(), 'BTC')).toMatchObject({
			balance: null,
			isOutdated: true
		})
	})

	it('does not count an unconfirmed incoming payment that a pending transfer offsets', async () => {
		const alice = await logInUser(
			network,
			network.createFundedAccount('alice', { balances: { BTC: '1' } })
		)
		const bob = network.createFundedAccount('bob', {
			balances: { BTC: '1' }
		})
		const draft = { coin: 'BTC', recipient: toAddress(bob, 'BTC') }
		network.chains.BTC.pauseMining()
		await alice.send({ ...draft, amountText: '0.6' })

		bob.sendCoins({
			coin: 'BTC',
			recipient: alice.account.getCoinAddress('BTC'),
			amount: 50_000_000n
		})
		await alice.device.runThunk(refreshWallets())

		expect(alice.getWallet('BTC').balance).toMatchObject({
			amount: (await alice.quote(draft)).availableAmount,
			incomingAmount: '50000000'
		})
	})

	it('keeps the last balance when a refresh fails', async () => {
		const alice = await logInUser(
			network,
			network.createFundedAccount('alice', { balances: { BTC: '1' } })
		)

		alice.device.setOnline(false)
		await alice.device.runThunk(refreshWallets())

		expect(alice.getWallet('BTC')).toMatchObject({
			balance: { amount: '100000000' },
			isOutdated: true
		})
	})

	it('syncs a hidden coin', async () => {
		const alice = await logInEmpty()
		alice.device.dispatch(setCoinVisibility('DOGE', false))

		network.chains.fundAddress(
			'DOGE',
			alice.account.getCoinAddress('DOGE'),
			700n
		)
		await network.advanceTime(5000)

		expect(alice.getWallet('DOGE').balance.amount).toBe('700')
	})

	it('reads a payment that arrived while offline', async () => {
		const alice = await logInEmpty()
		alice.device.setOnline(false)
		network.chains.fundAddress(
			'DAI',
			alice.account.getCoinAddress('DAI'),
			700n
		)
		await network.advanceTime(5000)

		alice.device.setOnline(true)
		await network.advanceTime(5000)

		expect(alice.getWallet('DAI').balance.amount).toBe('700')
	})

	it('sends no query for another coin than ADM while idle', async () => {
		const alice = await logInUser(
			network,
			network.createFundedAccount('alice')
		)
		await network.advanceTime(70_000)
		const countCoinQueries = () =>
			alice.listQueries().filter(({ coin }) => coin !== 'ADM').length
		const queryCount = countCoinQueries()

		await network.advanceTime(60_000)

		expect(countCoinQueries()).toBe(queryCount)
	})
})

describe('the scheme of the official apps', () => {
	const logInOfficial = options =>
		logInUser(
			network,
			network.createFundedAccount('alice', {
				scheme: 'adamant',
				balances: {},
				hasAddressRecords: false,
				...options
			})
		)

	it('is not offered to a new account', async () => {
		const { device } = await logInEmpty()

		await network.advanceTime(2000)

		expect(selectIsAdamantSchemeOffered(device.getState())).toBe(false)
	})

	it.each([
		['holds funds', { balances: { USDT: '5' } }],
		['matches the address records', { hasAddressRecords: true }]
	])('is offered, not chosen, when it %s', async (_name, options) => {
		const { device } = await logInOfficial(options)

		await network.waitUntil(() =>
			selectIsAdamantSchemeOffered(device.getState())
		)

		expect(selectScheme(device.getState())).toBe('standard')
	})

	it('keeps a notice about its funds after the offer is declined', async () => {
		const { device } = await logInOfficial({ balances: { BTC: '1' } })

		device.dispatch(chooseScheme('standard'))

		expect(selectIsAdamantSchemeOffered(device.getState())).toBe(false)
		expect(selectFundedCoins(device.getState(), 'adamant')).toEqual(['BTC'])
	})

	it('sends from its address once it is chosen', async () => {
		const alice = await logInOfficial({ balances: { BTC: '1' } })
		const bob = network.createEmptyAccount('bob')

		alice.device.dispatch(chooseScheme('adamant'))
		await alice.send({
			coin: 'BTC',
			recipient: toAddress(bob, 'BTC'),
			amountText: '0.5'
		})
		await network.advanceTime(5000)

		expect(bob.getBalance('BTC')).toBe(50_000_000n)
	})

	it('watches its published address while it is inactive', async () => {
		const { account, device } = await logInOfficial({
			hasAddressRecords: true
		})
		await network.waitUntil(
			() =>
				selectAddressRecordStatus(device.getState(), 'DASH') ===
				'different'
		)
		await network.advanceTime(1000)

		network.chains.fundAddress(
			'DASH',
			account.getCoinAddress('DASH'),
			5000n
		)
		await network.advanceTime(5000)

		expect(
			selectWallet(device.getState(), 'DASH', 'adamant').balance.amount
		).toBe('5000')
	})
})
