import {
	selectHasOlderHistory,
	selectHistoryStatus
} from '@/store/transfers/transfers.selector'
import { loadOlderHistory } from '@/store/transfers/transfers.thunk'
import { watchWallet } from '@/store/wallets/wallets.thunk'

import { signCoinTransfer } from '../../../../dev/accounts/sign-coin-transfer'
import {
	createNetworkPerTest,
	isConfirmed,
	logInUser
} from '../test-support/wallet-user'

const network = createNetworkPerTest()

/** Mines payments of 1,001, 1,002, ... base units, one a minute, the last one `ageMinutes` ago. */
function mineDeposits(account, { firstIndex = 1, count, ageMinutes }) {
	for (let index = 0; index < count; index++) {
		const timeMs = Date.now() - (ageMinutes + count - index) * 60_000
		network.chains.runAtTime(timeMs, () =>
			network.chains.fundAddress(
				'BTC',
				account.getCoinAddress('BTC'),
				BigInt(1000 + firstIndex + index)
			)
		)
	}
}

const listDepositAmounts = count =>
	Array.from({ length: count }, (_value, index) =>
		String(1000 + count - index)
	)

async function readWholeHistory(user) {
	await user.readHistory('BTC')
	while (selectHasOlderHistory(user.device.getState(), 'BTC'))
		await user.device.runThunk(loadOlderHistory('BTC'))
	return user.getHistory('BTC').map(({ amount }) => amount)
}

async function logInWithDeposits(count) {
	const account = network.createFundedAccount('bob', { balances: {} })
	mineDeposits(account, { count, ageMinutes: 500 })
	return logInUser(network, account)
}

it('loads the first page only', async () => {
	const bob = await logInWithDeposits(60)

	expect(await bob.readHistory('BTC')).toHaveLength(20)
	expect(
		bob.listQueries('history').filter(({ params }) => params.cursor)
	).toEqual([])
})

it('pages through the whole history, newest first', async () => {
	expect(await readWholeHistory(await logInWithDeposits(60))).toEqual(
		listDepositAmounts(60)
	)
})

it('leaves no gap after a long absence', async () => {
	const bob = await logInWithDeposits(30)
	await bob.readHistory('BTC')
	await bob.device.lock()
	mineDeposits(bob.account, { firstIndex: 31, count: 70, ageMinutes: 100 })

	await bob.device.unlock()
	await bob.waitUntilSynced()

	expect(await readWholeHistory(bob)).toEqual(listDepositAmounts(100))
})

it('leaves no gap when the catch-up is interrupted', async () => {
	const bob = await logInWithDeposits(30)
	await bob.readHistory('BTC')
	await bob.device.lock()
	mineDeposits(bob.account, { firstIndex: 31, count: 70, ageMinutes: 100 })
	bob.forgeResults({
		history: (page, { cursor }) => (cursor ? 'malformed' : page)
	})
	await bob.device.unlock()
	await bob.waitUntilSynced()
	await bob.readHistory('BTC')

	bob.forgeResults({})

	expect(await readWholeHistory(bob)).toEqual(listDepositAmounts(100))
})

it('shows the stored rows offline', async () => {
	const bob = await logInWithDeposits(3)
	await network.advanceTime(1000)

	bob.device.setOnline(false)
	await bob.device.restart()

	expect(await bob.readHistory('BTC')).toHaveLength(3)
	expect(selectHistoryStatus(bob.device.getState(), 'BTC')).toBe('error')
})

describe('an incoming payment', () => {
	async function setUpOpenWallet(coin) {
		const alice = network.createFundedAccount('alice', {
			balances: { ETH: '1', [coin]: '1' }
		})
		const bob = await logInUser(
			network,
			network.createFundedAccount('bob', { balances: {} })
		)
		await bob.readHistory(coin)
		const payBob = (amount = 10_000n) =>
			alice.sendCoins({
				coin,
				recipient: bob.account.getCoinAddress(coin),
				amount
			})
		return { alice, bob, payBob }
	}

	it('appears from a push', async () => {
		const { alice, bob, payBob } = await setUpOpenWallet('USDT')

		payBob()
		await network.waitUntil(() => bob.getHistory('USDT').some(isConfirmed))

		expect(bob.getHistory('USDT')).toMatchObject([
			{
				direction: 'in',
				amount: '10000',
				fromAddress: alice.getCoinAddress('USDT')
			}
		])
	})

	it('is found in the pool while the wallet is open, and is not yet part of the balance', async () => {
		const { bob, payBob } = await setUpOpenWallet('BTC')
		network.chains.BTC.pauseMining()
		bob.device.dispatch(watchWallet('BTC'))

		payBob()
		await network.waitUntil(() => bob.getHistory('BTC').length === 1)

		expect(bob.getHistory('BTC')).toMatchObject([{ status: 'pending' }])
		expect(bob.getWallet('BTC').balance).toMatchObject({
			amount: '0',
			incomingAmount: '10000'
		})
	})

	it('is hidden when its amount is zero', async () => {
		const { bob, payBob } = await setUpOpenWallet('USDT')

		payBob(0n)
		await network.advanceTime(5000)

		expect(await bob.readHistory('USDT')).toEqual([])
	})

	it('returns to pending after a reorganization', async () => {
		const { bob, payBob } = await setUpOpenWallet('BTC')
		network.chains.BTC.pauseMining()
		payBob()
		network.chains.BTC.mineBlocks()
		await network.waitUntil(() => bob.getHistory('BTC').some(isConfirmed))

		network.chains.BTC.reorganizeBlocks(1)
		await network.advanceTime(5000)

		expect(bob.getHistory('BTC')).toMatchObject([
			{ status: 'pending', height: null }
		])
	})

	it('counts once when its sender replaces it', async () => {
		const { alice, bob, payBob } = await setUpOpenWallet('BTC')
		const { BTC } = network.chains
		BTC.pauseMining()
		const replacement = signCoinTransfer(network.chains, {
			coin: 'BTC',
			key: alice.getCoinKey('BTC'),
			recipient: bob.account.getCoinAddress('BTC'),
			amount: 9000n
		})
		payBob()
		await bob.readHistory('BTC')

		BTC.discardPool()
		BTC.submitTransaction(replacement.rawTx)
		BTC.mineBlocks()
		await network.advanceTime(5000)

		expect(bob.getHistory('BTC')).toMatchObject([
			{ hash: replacement.id, status: 'confirmed' }
		])
	})
})

it('reads the balance again when a page lists a transaction that had no push', async () => {
	const alice = await logInUser(network, network.createEmptyAccount('alice'))
	await network.advanceTime(2000)
	alice.device.link.interceptFrames(({ text }, deliver) => {
		if (JSON.parse(text).type !== 'tx') deliver(text)
	})
	network.chains.fundAddress('ETH', alice.account.getCoinAddress('ETH'), 5n)

	await alice.readHistory('ETH')

	expect(alice.getWallet('ETH').balance.amount).toBe('5')
})

it('stops following a relay that returns only empty pages', async () => {
	const bob = await logInWithDeposits(1)
	await bob.readHistory('BTC')
	let pageCount = 0
	// The node would refuse a forged cursor, so it is removed from each request.
	bob.device.link.interceptFrames(({ text }, deliver) => {
		const frame = JSON.parse(text)
		if (frame.method === 'history') delete frame.params.cursor
		if (frame.value?.nextCursor !== undefined) {
			frame.value.transactions = []
			frame.value.nextCursor =
				++pageCount < 100 ? String(pageCount) : null
		}
		deliver(JSON.stringify(frame))
	})

	await expect(
		network.awaitResult(bob.device.getSession().wallets.loadHistory('BTC'))
	).rejects.toMatchObject({ code: 'invalid_relay_data' })
})
