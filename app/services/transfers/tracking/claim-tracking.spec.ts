import { CHAT_TYPE } from '@sealpost/core'

import { recheckTransfer } from '@/store/transfers/transfers.thunk'

import { signCoinTransfer } from '../../../../dev/accounts/sign-coin-transfer'
import { createAdmEntry } from '../../../../dev/chains/adm/adm-entry'
import {
	CLAIMANT_BALANCES,
	CLAIMED_AMOUNT,
	setUpClaimRecipient
} from '../test-support/transfer-scenarios'
import {
	createNetworkPerTest,
	isConfirmed,
	isSettled,
	logInUser
} from '../test-support/wallet-user'

const network = createNetworkPerTest()

it('stays pending below the confirmation threshold', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
	network.chains.ETH.pauseMining()
	sendClaim('ETH', payBob('ETH'))

	network.chains.ETH.mineBlocks(11)

	expect(
		await bob.waitForCard(alice, card => card.confirmationCount === 11)
	).toMatchObject({ status: 'pending' })
})

it('shows one card when a partner repeats a hash', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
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

it('returns a confirmed claim to pending after a reorganization', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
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
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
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
				chatType: CHAT_TYPE.rich,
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
		const alice = network.createFundedAccount('alice', {
			balances: CLAIMANT_BALANCES
		})
		const account = network.createFundedAccount('bob', { balances: {} })
		const signed = signCoinTransfer(network.chains, {
			coin: 'BTC',
			key: alice.getCoinKey('BTC'),
			recipient: account.getCoinAddress('BTC'),
			amount: CLAIMED_AMOUNT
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
		const alice = network.createFundedAccount('alice', {
			balances: CLAIMANT_BALANCES
		})
		const account = network.createFundedAccount('bob', { balances: {} })
		const claim = {
			kind: 'transfer_claim',
			coin: 'BTC',
			amount: String(CLAIMED_AMOUNT),
			comment: '',
			hash: 'a'.repeat(64)
		}
		const cardMessageId = alice.sendPayload(account, claim)
		await network.advanceTime(5000)
		const hash = alice.sendCoins({
			coin: 'BTC',
			recipient: account.getCoinAddress('BTC'),
			amount: CLAIMED_AMOUNT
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
