import { bytesToHex } from '@noble/hashes/utils.js'
import { COINS, SUPPORTED_COINS } from '@sealpost/core'

import { setUpChat } from './test-support/transfer-scenarios'
import {
	createNetworkPerTest,
	isConfirmed,
	logInUser,
	toAddress,
	toBaseUnits,
	toPartner
} from './test-support/wallet-user'

const network = createNetworkPerTest()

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
	const { alice, bob, draft } = await setUpChat(network)
	const recipient = await logInUser(network, bob)

	await alice.send(draft)
	const card = await recipient.waitForCard(alice.account, isConfirmed)

	expect(await recipient.readHistory('BTC')).toEqual([card])
})

it('lowers the ADM balance by the amount and the fee', async () => {
	const { alice, bob } = await setUpChat(network)

	await alice.send({
		coin: 'ADM',
		recipient: toPartner(bob),
		amountText: '0.5'
	})
	await alice.waitForCard(bob, isConfirmed)

	expect(alice.getWallet('ADM').balance.amount).toBe('900000000')
})

it('restores a sent card on another device', async () => {
	const { alice, bob, draft } = await setUpChat(network)
	await alice.send(draft)
	await network.advanceTime(10_000)

	const secondDevice = await logInUser(network, alice.account)

	expect(await secondDevice.waitForCard(bob, isConfirmed)).toMatchObject({
		direction: 'out',
		toAddress: bob.getCoinAddress('BTC')
	})
})

it('sends ADM with a greeting to a key from a QR code', async () => {
	const { alice } = await setUpChat(network)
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
	const { alice } = await setUpChat(network)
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

describe('the claim', () => {
	it.each(['reject', 'drop'])(
		'waits while the nodes %s the coin transaction',
		async behavior => {
			const { alice, bob, draft } = await setUpChat(network)
			network.chains.BTC.setBroadcastBehavior(behavior)

			await alice.send(draft)
			await network.advanceTime(20_000)

			expect(bob.readMessages()).toEqual([])
		}
	)

	it('is sent once when a rejected transfer is repeated', async () => {
		const { alice, bob, draft } = await setUpChat(network)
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
		const { alice, bob, draft } = await setUpChat(network)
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
		const { alice, bob, draft } = await setUpChat(network)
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
