import { formatAmount } from '@sealpost/core'

import { quoteReplacement } from '@/store/transfers/transfers.thunk'

import {
	createNetworkPerTest,
	isConfirmed,
	isSettled,
	logInUser,
	toAddress,
	toBaseUnits,
	toPartner
} from '../test-support/wallet-user'

const network = createNetworkPerTest()

async function setUpStalledTransfer(coin) {
	const alice = await logInUser(
		network,
		network.createFundedAccount('alice', {
			balances: { ADM: '1', ETH: '10', [coin]: '10' }
		})
	)
	const bob = network.createFundedAccount('bob', { balances: {} })
	const chain = network.chains[coin] ?? network.chains.ETH
	const draft = { coin, recipient: toPartner(bob), amountText: '2' }
	chain.setBroadcastBehavior('stall', 1)
	const { transferId, getTransfer } = await alice.send(draft)
	const quoteStalledTransfer = kind =>
		alice.device.runThunk(quoteReplacement(transferId, kind))
	return {
		alice,
		bob,
		chain,
		draft,
		getTransfer,
		quoteStalledTransfer,
		submitReplacement: async kind =>
			alice.submit((await quoteStalledTransfer(kind)).id)
	}
}

describe.each(['BTC', 'ETH', 'USDT'])('a pending transfer of %s', coin => {
	it('counts once for the recipient after a speed-up', async () => {
		const { alice, bob, getTransfer, submitReplacement } =
			await setUpStalledTransfer(coin)
		const recipient = await logInUser(network, bob)
		await recipient.waitForCard(
			alice.account,
			card => card.walletAddress !== null
		)

		await submitReplacement('speed_up')
		const card = await recipient.waitForCard(alice.account, isConfirmed)

		expect(card).toMatchObject({
			hash: getTransfer().hash,
			replacement: 'speed_up'
		})
		expect(await recipient.readCards(alice.account)).toEqual([card])
		expect(await recipient.readHistory(coin)).toEqual([card])
	})

	it('is paid once by the sender after a speed-up', async () => {
		const { alice, bob, getTransfer, submitReplacement } =
			await setUpStalledTransfer(coin)

		await submitReplacement('speed_up')
		await alice.waitForCard(bob, isConfirmed)

		expect(
			(await alice.readHistory(coin)).filter(
				({ direction }) => direction === 'out'
			)
		).toEqual([getTransfer()])
		expect(bob.getBalance(coin)).toBe(toBaseUnits('2', coin))
	})

	it('is cancelled on both sides', async () => {
		const { alice, bob, submitReplacement } =
			await setUpStalledTransfer(coin)
		const recipient = await logInUser(network, bob)

		await submitReplacement('cancel')

		expect((await alice.waitForCard(bob, isSettled)).failure).toEqual({
			code: 'cancelled'
		})
		expect(
			(
				await recipient.waitForCard(
					alice.account,
					card => card.failure?.code === 'cancelled'
				)
			).walletAddress
		).toBeNull()
		expect(bob.getBalance(coin)).toBe(0n)
	})
})

it('confirms the card with the original when the cancellation comes too late', async () => {
	const { chain, getTransfer, submitReplacement } =
		await setUpStalledTransfer('BTC')
	const originalHash = getTransfer().hash
	chain.setBroadcastBehavior('drop')

	await submitReplacement('cancel')
	chain.releaseTransactions()
	await network.waitUntil(() => isSettled(getTransfer()))

	expect(getTransfer()).toMatchObject({
		status: 'confirmed',
		hash: originalHash,
		replacement: null
	})
})

it('keeps the original pending when its replacement is rejected', async () => {
	const { chain, getTransfer, submitReplacement } =
		await setUpStalledTransfer('ETH')
	const { hash, fee } = getTransfer()
	chain.setBroadcastBehavior('reject')

	const { isRejected } = await submitReplacement('speed_up')

	expect(isRejected).toBe(true)
	expect(getTransfer()).toMatchObject({
		status: 'pending',
		hash,
		fee,
		isReplaceable: true
	})
})

it('repeats the cancellation, not the payment, when a node loses both and rejects it once', async () => {
	const { chain, getTransfer, submitReplacement } =
		await setUpStalledTransfer('ETH')
	chain.setBroadcastBehavior('stall', 1)
	await submitReplacement('cancel')

	chain.pool.clear()
	chain.setBroadcastBehavior('reject', 1)
	await network.waitUntil(() => isSettled(getTransfer()))

	expect(getTransfer().failure).toEqual({ code: 'cancelled' })
})

it('does not restore the payment when a cancellation is sped up', async () => {
	const { chain, quoteStalledTransfer, submitReplacement } =
		await setUpStalledTransfer('ETH')
	chain.setBroadcastBehavior('stall')

	await submitReplacement('cancel')

	expect((await quoteStalledTransfer('speed_up')).kind).toBe('cancel')
})

it('refuses a transfer whose change a later one spends', async () => {
	const { alice, draft, quoteStalledTransfer } =
		await setUpStalledTransfer('BTC')

	await alice.send(draft)

	await expect(quoteStalledTransfer('speed_up')).rejects.toMatchObject({
		code: 'has_descendants'
	})
})

it('refuses a transfer whose change another device spends', async () => {
	const { alice, bob, quoteStalledTransfer } =
		await setUpStalledTransfer('BTC')

	alice.account.sendCoins({
		coin: 'BTC',
		recipient: bob.getCoinAddress('BTC'),
		amount: 10_000n
	})

	await expect(quoteStalledTransfer('cancel')).rejects.toMatchObject({
		code: 'has_descendants'
	})
})

it('refuses a transfer that was mined during the review', async () => {
	const { alice, chain, quoteStalledTransfer } =
		await setUpStalledTransfer('BTC')
	const { id } = await quoteStalledTransfer('cancel')

	chain.releaseTransactions()
	chain.mineBlocks()

	await expect(alice.submit(id)).rejects.toMatchObject({
		code: 'not_replaceable'
	})
})

it('refuses a transfer to a partner who is marked as an exchanger later', async () => {
	const { alice, bob, quoteStalledTransfer } =
		await setUpStalledTransfer('BTC')

	await network.awaitResult(
		alice.device.getSession().messaging.setBotKind(bob.address, 'exchanger')
	)

	await expect(quoteStalledTransfer('speed_up')).rejects.toMatchObject({
		code: 'not_replaceable'
	})
})

describe('a speed-up that adds an input and reaches no pool', () => {
	async function setUpAddedInput() {
		const alice = await logInUser(
			network,
			network.createFundedAccount('alice', { balances: { BTC: '1' } })
		)
		const bob = network.createFundedAccount('bob', { balances: {} })
		const chain = network.chains.BTC
		const draft = { coin: 'BTC', recipient: toAddress(bob, 'BTC') }
		const { maxAmount } = await alice.quote(draft)
		chain.setBroadcastBehavior('stall', 1)
		const { transferId, getTransfer } = await alice.send({
			...draft,
			amountText: formatAmount({ amount: BigInt(maxAmount), coin: 'BTC' })
		})
		chain.fundAddress(alice.account.getCoinAddress('BTC'), 500_000n)
		await network.advanceTime(2000)
		const { id } = await alice.device.runThunk(
			quoteReplacement(transferId, 'speed_up')
		)
		chain.setBroadcastBehavior('drop')
		await alice.submit(id)
		return { alice, bob, chain, draft, getTransfer }
	}

	it('releases that input when the original is mined', async () => {
		const { alice, chain, draft, getTransfer } = await setUpAddedInput()

		chain.pauseMining()
		chain.releaseTransactions()
		chain.mineBlocks(1)
		await network.waitUntil(() => isConfirmed(getTransfer()))

		expect((await alice.quote(draft)).availableAmount).toBe('500000')
	})

	it('leaves the original pending when another device spends only that input', async () => {
		const { alice, bob, getTransfer } = await setUpAddedInput()

		alice.account.sendCoins({
			coin: 'BTC',
			recipient: bob.getCoinAddress('BTC'),
			amount: 10_000n
		})
		await network.advanceTime(10_000)

		expect(getTransfer().status).toBe('pending')
	})
})
