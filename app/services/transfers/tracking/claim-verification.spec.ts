import { ADDRESS_RECORD_KEYS } from '@sealpost/core'

import { recheckTransfer } from '@/store/transfers/transfers.thunk'

import { signCoinTransfer } from '../../../../dev/accounts/sign-coin-transfer'
import { createAdmEntry } from '../../../../dev/chains/adm/adm-entry'
import {
	createNetworkPerTest,
	isConfirmed,
	isSettled,
	logInUser
} from '../test-support/wallet-user'

const network = createNetworkPerTest()
const balances = { ADM: '10', BTC: '1', ETH: '1', USDT: '10', USDC: '10' }
const AMOUNT = 1_000_000n

async function setUpParties() {
	const alice = network.createFundedAccount('alice', { balances })
	const bob = await logInUser(
		network,
		network.createFundedAccount('bob', { balances: { ADM: '1', BTC: '1' } })
	)
	const payBob = (coin, sender = alice) =>
		sender.sendCoins({
			coin,
			recipient: bob.account.getCoinAddress(coin),
			amount: AMOUNT
		})
	const sendClaim = (
		coin,
		hash,
		{ amount = AMOUNT, sender = alice, ...fields } = {}
	) =>
		sender.sendPayload(bob.account, {
			kind: 'transfer_claim',
			coin,
			amount: String(amount),
			hash,
			comment: '',
			...fields
		})
	return { alice, bob, payBob, sendClaim }
}

describe.each(['BTC', 'ETH', 'USDT'])('a claim of %s', coin => {
	it('fails when the amount differs by one base unit', async () => {
		const { alice, bob, payBob, sendClaim } = await setUpParties()

		sendClaim(coin, payBob(coin), { amount: AMOUNT + 1n })

		expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
			code: 'mismatch',
			mismatch: 'amount',
			actualAmount: String(AMOUNT)
		})
	})

	it('fails when the transaction pays another recipient', async () => {
		const { alice, bob, sendClaim } = await setUpParties()

		sendClaim(
			coin,
			alice.sendCoins({
				coin,
				recipient: network
					.createEmptyAccount('carol')
					.getCoinAddress(coin),
				amount: AMOUNT
			})
		)

		expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
			code: 'mismatch',
			mismatch: 'recipient'
		})
	})

	it('fails when another sender paid', async () => {
		const { alice, bob, payBob, sendClaim } = await setUpParties()

		sendClaim(
			coin,
			payBob(coin, network.createFundedAccount('carol', { balances }))
		)

		expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
			code: 'mismatch',
			mismatch: 'sender'
		})
	})
})

it.each([
	['USDT', 'USDC'],
	['USDT', 'ETH'],
	['ETH', 'USDT']
])('fails a claim of %s for a payment of %s', async (claimedCoin, paidCoin) => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()

	sendClaim(claimedCoin, payBob(paidCoin))

	expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
		code: 'mismatch',
		mismatch: 'coin'
	})
})

// The exchanger pays `Number(amount).toFixed(decimals)`.
it.each([
	['ETH', 100_000_000_000_000_000n, 100_000_000_000_000_006n],
	['ETH', 300_000_000_000_000_000n, 299_999_999_999_999_989n],
	['USDT', 2_345_678n, 2_345_679n]
])(
	'confirms a claim of %s %s that a floating-point client paid as %s',
	async (coin, claimedAmount, paidAmount) => {
		const { alice, bob, sendClaim } = await setUpParties()
		const hash = alice.sendCoins({
			coin,
			recipient: bob.account.getCoinAddress(coin),
			amount: paidAmount
		})

		sendClaim(coin, hash, { amount: claimedAmount })

		expect((await bob.waitForCard(alice, isSettled)).failure).toBeNull()
	}
)

it('fails a claim whose transaction reverted', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	network.chains.ETH.revertTransactions(1)

	sendClaim('USDT', payBob('USDT'))

	expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
		code: 'reverted'
	})
})

it('fails a token claim whose transaction has no log of the contract', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	bob.forgeResults({
		transaction: result => ({
			...result,
			transaction: result.transaction && {
				...result.transaction,
				tokenTransfers: []
			}
		})
	})

	sendClaim('USDT', payBob('USDT'))

	expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
		code: 'reverted'
	})
})

it('stays pending below the confirmation threshold', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	network.chains.ETH.pauseMining()
	sendClaim('ETH', payBob('ETH'))

	network.chains.ETH.mineBlocks(11)

	expect(
		await bob.waitForCard(alice, card => card.confirmationCount === 11)
	).toMatchObject({ status: 'pending' })
})

it('shows one card when a partner repeats a hash', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	const hash = payBob('BTC')
	sendClaim('BTC', hash)
	await bob.waitForCard(alice, isConfirmed)

	sendClaim('BTC', hash)
	await network.advanceTime(10_000)

	expect(await bob.readCards(alice)).toMatchObject([
		{
			status: 'confirmed',
			messageIds: [expect.any(String), expect.any(String)]
		}
	])
})

it('gives a hash that two accounts claim to the earlier address record', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	const mallory = network.createFundedAccount('mallory', {
		balances: { ADM: '1' },
		hasAddressRecords: false
	})
	mallory.writeRecord(ADDRESS_RECORD_KEYS.BTC, alice.getCoinAddress('BTC'))
	await network.advanceTime(5000)
	const hash = payBob('BTC')
	sendClaim('BTC', hash, { sender: mallory })
	await network.advanceTime(5000)

	sendClaim('BTC', hash)
	await bob.waitForCard(alice, isConfirmed)

	expect(await bob.readCards(mallory)).toMatchObject([
		{ status: 'failed', failure: { mismatch: 'duplicate' } }
	])
})

it('fails a claim whose sender address was published after the transaction', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	const mallory = network.createFundedAccount('mallory', {
		balances: { ADM: '1' },
		hasAddressRecords: false
	})
	const hash = payBob('ETH')
	await network.advanceTime(20_000)

	mallory.writeRecord(ADDRESS_RECORD_KEYS.ETH, alice.getCoinAddress('ETH'))
	await network.advanceTime(5000)
	sendClaim('ETH', hash, { sender: mallory })

	expect((await bob.waitForCard(mallory, isSettled)).failure).toEqual({
		code: 'mismatch',
		mismatch: 'sender'
	})
})

it('fails a claim of the change of an own transaction', async () => {
	const { alice, bob, sendClaim } = await setUpParties()
	alice.writeRecord(
		ADDRESS_RECORD_KEYS.BTC,
		bob.account.getCoinAddress('BTC')
	)
	const hash = bob.account.sendCoins({
		coin: 'BTC',
		recipient: alice.getCoinAddress('BTC'),
		amount: AMOUNT
	})
	await network.advanceTime(5000)

	sendClaim('BTC', hash, { amount: bob.account.getBalance('BTC') })

	expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
		code: 'mismatch',
		mismatch: 'sender'
	})
})

it('reads the amount from the signed bytes, not from the report of the relay', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	bob.forgeResults({
		transaction: result => ({
			...result,
			transaction: result.transaction && {
				...result.transaction,
				value: '9000000'
			}
		})
	})

	sendClaim('ETH', payBob('ETH'), { amount: 9_000_000n })

	expect((await bob.waitForCard(alice, isSettled)).failure).toMatchObject({
		mismatch: 'amount'
	})
})

it('stays pending while the bytes from the relay do not hash to the claimed id', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	const { rawTx } = signCoinTransfer(network.chains, {
		coin: 'ETH',
		key: alice.getCoinKey('ETH'),
		recipient: bob.account.getCoinAddress('ETH'),
		amount: 9_000_000n
	})
	bob.forgeResults({ raw_transaction: () => ({ rawTx }) })

	sendClaim('ETH', payBob('ETH'), { amount: 9_000_000n })
	await network.advanceTime(20_000)

	expect(await bob.readCards(alice)).toMatchObject([
		{ status: 'pending', walletAddress: null }
	])
})

it('returns a confirmed claim to pending after a reorganization', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	network.chains.BTC.pauseMining()
	sendClaim('BTC', payBob('BTC'))
	network.chains.BTC.mineBlocks()
	await bob.waitForCard(alice, isConfirmed)

	network.chains.BTC.reorganizeBlocks(1, { isDiscarding: true })

	expect(
		await bob.waitForCard(alice, card => card.status === 'pending')
	).toMatchObject({ height: null, confirmationCount: 0 })
})

it('warns when the claim is much later than its block', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpParties()
	const hash = payBob('ETH')
	await network.advanceTime(4000)
	await bob.advanceIdleMinutes(21)

	sendClaim('ETH', hash)

	expect(await bob.waitForCard(alice, isConfirmed)).toMatchObject({
		hasTimeWarning: true
	})
})

describe('old claims', () => {
	const FOUR_HOURS_MS = 4 * 3600_000

	function seedOldClaims(alice, bob, hashes) {
		const { chains } = network
		chains.runAtTime(Date.now() - FOUR_HOURS_MS, () => {
			const createClaim = hash => ({
				chatType: 2,
				plaintext: JSON.stringify({
					type: 'btc_transaction',
					amount: '0.01',
					hash
				})
			})
			chains.ADM.confirmEntries(
				hashes.map(hash =>
					createAdmEntry(alice.signMessage(bob, createClaim(hash)))
				)
			)
		})
	}

	async function restoreUnseenClaim() {
		const alice = network.createFundedAccount('alice', { balances })
		const account = network.createFundedAccount('bob', { balances: {} })
		const signed = signCoinTransfer(network.chains, {
			coin: 'BTC',
			key: alice.getCoinKey('BTC'),
			recipient: account.getCoinAddress('BTC'),
			amount: AMOUNT
		})
		seedOldClaims(alice, account, [signed.id])
		const bob = await logInUser(network, account)
		return {
			alice,
			bob,
			signed,
			card: await bob.waitForCard(alice, isSettled)
		}
	}

	it('stops polling a hash that is unseen for 3 hours', async () => {
		const { bob, card } = await restoreUnseenClaim()
		const queryCount = bob.listQueries('transaction').length

		await bob.advanceIdleMinutes(6)

		expect(card.failure).toEqual({ code: 'not_found' })
		expect(bob.listQueries('transaction')).toHaveLength(queryCount)
	})

	it('looks for a hash that was not found again on request', async () => {
		const { alice, bob, signed, card } = await restoreUnseenClaim()
		network.chains.BTC.pauseMining()
		network.chains.BTC.submitTransaction(signed.rawTx)

		await bob.device.runThunk(recheckTransfer(card.id))

		expect(await bob.readCards(alice)).toMatchObject([
			{ status: 'pending' }
		])
	})

	it('verifies the claims of a restore at one a second', async () => {
		const alice = network.createFundedAccount('alice', {
			balances: { ADM: '1' }
		})
		const account = network.createFundedAccount('bob', { balances: {} })
		const hashes = Array.from({ length: 30 }, (_value, index) =>
			String(index).padStart(64, '0')
		)
		seedOldClaims(alice, account, hashes)
		const bob = await logInUser(network, account)

		await network.advanceTime(10_000)
		const earlyCount = bob.listQueries('transaction').length
		await network.advanceTime(25_000)

		expect(earlyCount).toBeLessThanOrEqual(12)
		expect(bob.listQueries('transaction')).toHaveLength(30)
	})

	it('settles one card when a restore delivers the replacement before the original', async () => {
		const alice = network.createFundedAccount('alice', { balances })
		const account = network.createFundedAccount('bob', { balances: {} })
		const claim = {
			kind: 'transfer_claim',
			coin: 'BTC',
			amount: String(AMOUNT),
			comment: '',
			hash: 'a'.repeat(64)
		}
		const cardMessageId = alice.sendPayload(account, claim)
		await network.advanceTime(5000)
		const hash = alice.sendCoins({
			coin: 'BTC',
			recipient: account.getCoinAddress('BTC'),
			amount: AMOUNT
		})
		alice.sendPayload(account, { ...claim, hash, replacesHash: claim.hash })
		await network.advanceTime(5000)

		const bob = await logInUser(network, account)
		await bob.waitForCard(alice, isConfirmed)

		expect(await bob.readCards(alice)).toMatchObject([
			{
				hash,
				replacement: 'speed_up',
				messageIds: [cardMessageId, expect.any(String)]
			}
		])
	})
})
