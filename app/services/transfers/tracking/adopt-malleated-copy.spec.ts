import { quoteReplacement } from '@/store/transfers/transfers.thunk'
import { chooseScheme } from '@/store/wallets/wallets.slice'

import {
	alterBroadcast,
	malleateScripts,
	prefixScripts
} from '../test-support/alter-broadcast'
import { setUpSender } from '../test-support/transfer-scenarios'
import {
	createNetworkPerTest,
	isConfirmed,
	isSettled,
	logInUser,
	toPartner
} from '../test-support/wallet-user'

const SETTLING_TIME_MS = 20_000
const OP_NOP = 0x61

const network = createNetworkPerTest()

const createCopy = (alterFields = malleateScripts) =>
	alterBroadcast(network, 'DOGE', alterFields)

const createCopies = copyCount =>
	Array.from({ length: copyCount }, (_, index) =>
		createCopy(fields =>
			prefixScripts(fields, new Uint8Array(index + 1).fill(OP_NOP))
		)
	)

/** Leaves only `entry` in the pool, and lets the app of `user` find it. */
async function replacePool(user, entry) {
	const { pool } = network.chains.DOGE
	pool.clear()
	pool.set(entry.id, { entry, isStalled: true, acceptedAtMs: 0 })
	await user.readHistory('DOGE')
	await network.advanceTime(SETTLING_TIME_MS)
}

/** Alice pays 2 DOGE in her chat with Bob; the pool then loses the announced transaction. */
async function setUpAnnouncedTransfer(balances = { ADM: '10', DOGE: '10' }) {
	const { alice, bob, chain, draft } = await setUpSender(
		network,
		'DOGE',
		balances
	)
	chain.setBroadcastBehavior('stall')
	const { getTransfer } = await alice.send({
		...draft,
		recipient: toPartner(bob)
	})
	await network.waitUntil(() => bob.readMessages().length === 1)
	chain.discardPool()
	return { alice, bob, chain, getTransfer }
}

async function readOutgoingTransfers(user) {
	const history = await user.readHistory('DOGE')
	return history.filter(({ direction }) => direction === 'out')
}

it('lists a transfer once, as confirmed, when a malleated copy of it is mined', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'DOGE')
	chain.setBroadcastBehavior('drop')
	const { transferId } = await alice.send(draft)

	chain.confirmEntries([createCopy()])
	chain.setBroadcastBehavior('accept')
	await network.advanceTime(SETTLING_TIME_MS)

	expect(await readOutgoingTransfers(alice)).toMatchObject([
		{ id: transferId, status: 'confirmed' }
	])
})

it('lists a transfer once, as pending, while the pool has a malleated copy of it', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'DOGE')
	chain.setBroadcastBehavior('drop')
	const { transferId } = await alice.send(draft)
	chain.setBroadcastBehavior('accept')

	await replacePool(alice, createCopy())

	expect(await readOutgoingTransfers(alice)).toMatchObject([
		{ id: transferId, status: 'pending' }
	])
})

it("confirms the partner's card when a copy of the announced transaction is mined", async () => {
	const { alice, bob, chain } = await setUpAnnouncedTransfer()
	const copy = createCopy()

	chain.confirmEntries([copy])
	const recipient = await logInUser(network, bob)
	await recipient.waitForCard(alice.account, isConfirmed)

	expect(await recipient.readCards(alice.account)).toMatchObject([
		{ hash: copy.id, replacement: null }
	])
})

it('confirms the transfer when no ADM is left to announce the copy', async () => {
	const { chain, getTransfer } = await setUpAnnouncedTransfer({
		ADM: '0.001',
		DOGE: '10'
	})

	chain.confirmEntries([createCopy()])
	await network.waitUntil(() => isSettled(getTransfer()))

	expect(getTransfer().status).toBe('confirmed')
})

it('follows a second copy that replaces the first in the pool', async () => {
	const { alice, chain, getTransfer } = await setUpAnnouncedTransfer()
	const copies = createCopies(2)
	chain.setBroadcastBehavior('accept')

	for (const copy of copies) await replacePool(alice, copy)

	expect(getTransfer()).toMatchObject({
		status: 'pending',
		hash: copies[1].id
	})
})

describe('after three copies in the pool and a fourth in a block', () => {
	async function setUpFourCopies() {
		const transfer = await setUpAnnouncedTransfer()
		const { alice, chain } = transfer
		const copies = createCopies(4)
		for (const copy of copies.slice(0, 3)) await replacePool(alice, copy)
		chain.discardPool()
		chain.confirmEntries([copies[3]])
		await network.advanceTime(SETTLING_TIME_MS)
		return { ...transfer, copies }
	}

	it('confirms the transfer', async () => {
		const { getTransfer } = await setUpFourCopies()

		expect(getTransfer().status).toBe('confirmed')
	})

	it('has announced only three', async () => {
		const { bob, copies } = await setUpFourCopies()

		const [, ...copyClaims] = bob.readMessages()
		expect(copyClaims.map(({ payload }) => payload.hash)).toEqual(
			copies.slice(0, 3).map(({ id }) => id)
		)
	})
})

it('shows the partner one card when a copy of a rejected speed-up is mined', async () => {
	// Only a legacy transaction is malleable.
	const alice = await logInUser(
		network,
		network.createFundedAccount('alice', {
			balances: { ADM: '10', BTC: '10' },
			scheme: 'adamant'
		})
	)
	alice.device.dispatch(chooseScheme('adamant'))
	await alice.waitUntilSynced()
	const bob = network.createFundedAccount('bob', { balances: {} })
	const chain = network.chains.BTC
	chain.setBroadcastBehavior('stall')
	const { transferId } = await alice.send({
		coin: 'BTC',
		recipient: toPartner(bob),
		amountText: '2'
	})
	chain.setBroadcastBehavior('reject')
	const { id } = await alice.device.runThunk(
		quoteReplacement(transferId, 'speed_up')
	)
	await alice.submit(id)

	chain.confirmEntries([alterBroadcast(network, 'BTC', malleateScripts, 1)])
	const recipient = await logInUser(network, bob)
	await recipient.waitForCard(alice.account, isConfirmed)

	expect(await recipient.readCards(alice.account)).toHaveLength(1)
})

it('is paid out by an exchanger when a copy of the deposit is mined', async () => {
	const { exchanger } = network.startBots()
	const { alice, chain } = await setUpSender(network, 'DOGE', {
		ADM: '10',
		DOGE: '1000'
	})
	chain.setBroadcastBehavior('drop')
	await alice.send({
		coin: 'DOGE',
		recipient: toPartner(exchanger),
		amountText: '200',
		comment: 'ADM'
	})

	chain.confirmEntries([createCopy()])

	const payout = await alice.waitForCard(
		exchanger,
		({ direction }) => direction === 'in'
	)
	expect(payout.coin).toBe('ADM')
})
