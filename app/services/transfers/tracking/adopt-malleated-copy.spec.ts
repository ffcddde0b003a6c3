import {
	alterFirstBroadcast,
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
	alterFirstBroadcast(network, 'DOGE', alterFields)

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
	const entry = createCopy()

	chain.pool.set(entry.id, { entry, isStalled: true, acceptedAtMs: 0 })
	chain.setBroadcastBehavior('accept')
	await alice.readHistory('DOGE')
	await network.advanceTime(SETTLING_TIME_MS)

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
		{ hash: copy.id }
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

it('announces at most three copies', async () => {
	const { alice, bob, chain } = await setUpAnnouncedTransfer()
	const copies = [1, 2, 3, 4].map(byteCount =>
		createCopy(fields =>
			prefixScripts(fields, new Uint8Array(byteCount).fill(OP_NOP))
		)
	)
	chain.setBroadcastBehavior('drop')
	chain.pauseMining()

	for (const copy of copies) {
		chain.confirmEntries([copy])
		await alice.readHistory('DOGE')
		await network.advanceTime(SETTLING_TIME_MS)
		chain.reorganizeBlocks(1, { isDiscarding: true })
		await network.advanceTime(SETTLING_TIME_MS)
	}

	const [, ...copyClaims] = bob.readMessages()
	expect(copyClaims.map(({ payload }) => payload.hash)).toEqual(
		copies.slice(0, 3).map(({ id }) => id)
	)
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
