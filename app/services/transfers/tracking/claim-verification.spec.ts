import { ADDRESS_RECORD_KEYS } from '@sealpost/core'

import { signCoinTransfer } from '../../../../dev/accounts/sign-coin-transfer'
import {
	CLAIMANT_BALANCES,
	CLAIMED_AMOUNT,
	setUpClaimRecipient
} from '../test-support/transfer-scenarios'
import {
	createNetworkPerTest,
	isConfirmed,
	isSettled
} from '../test-support/wallet-user'

const network = createNetworkPerTest()

describe.each(['BTC', 'ETH', 'USDT'])('a claim of %s', coin => {
	it('fails when the amount differs by one base unit', async () => {
		const { alice, bob, payBob, sendClaim } =
			await setUpClaimRecipient(network)

		sendClaim(coin, payBob(coin), { amount: CLAIMED_AMOUNT + 1n })

		expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
			code: 'mismatch',
			mismatch: 'amount',
			actualAmount: String(CLAIMED_AMOUNT)
		})
	})

	it('fails when the transaction pays another recipient', async () => {
		const { alice, bob, sendClaim } = await setUpClaimRecipient(network)

		sendClaim(
			coin,
			alice.sendCoins({
				coin,
				recipient: network
					.createEmptyAccount('carol')
					.getCoinAddress(coin),
				amount: CLAIMED_AMOUNT
			})
		)

		expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
			code: 'mismatch',
			mismatch: 'recipient'
		})
	})

	it('fails when another sender paid', async () => {
		const { alice, bob, payBob, sendClaim } =
			await setUpClaimRecipient(network)

		sendClaim(
			coin,
			payBob(
				coin,
				network.createFundedAccount('carol', {
					balances: CLAIMANT_BALANCES
				})
			)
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
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)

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
		const { alice, bob, sendClaim } = await setUpClaimRecipient(network)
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
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
	network.chains.ETH.revertTransactions(1)

	sendClaim('USDT', payBob('USDT'))

	expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
		code: 'reverted'
	})
})

it('fails a token claim whose transaction has no log of the contract', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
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

it('gives a hash that two accounts claim to the earlier address record', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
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
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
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
	const { alice, bob, sendClaim } = await setUpClaimRecipient(network)
	alice.writeRecord(
		ADDRESS_RECORD_KEYS.BTC,
		bob.account.getCoinAddress('BTC')
	)
	const hash = bob.account.sendCoins({
		coin: 'BTC',
		recipient: alice.getCoinAddress('BTC'),
		amount: CLAIMED_AMOUNT
	})
	await network.advanceTime(5000)

	sendClaim('BTC', hash, { amount: bob.account.getBalance('BTC') })

	expect((await bob.waitForCard(alice, isSettled)).failure).toEqual({
		code: 'mismatch',
		mismatch: 'sender'
	})
})

it('reads the amount from the signed bytes, not from the report of the relay', async () => {
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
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
	const { alice, bob, payBob, sendClaim } = await setUpClaimRecipient(network)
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
