import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { RawOldTx } from '@scure/btc-signer/script.js'
import {
	decodeEthereumTransaction,
	decodeUtxoTransaction
} from '@sealpost/core'

import {
	recheckTransfer,
	sendTransferAgain,
	submitTransfer
} from '@/store/transfers/transfers.thunk'

import { TEST_PIN } from '../../../../dev/development.config'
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

async function setUpSender(coin, balances = { ADM: '10', [coin]: '10' }) {
	const alice = await logInUser(
		network,
		network.createFundedAccount('alice', { balances })
	)
	const bob = network.createFundedAccount('bob', { balances: {} })
	const chain = network.chains[coin] ?? network.chains.ETH
	return {
		alice,
		bob,
		chain,
		draft: { coin, recipient: toAddress(bob, coin), amountText: '2' },
		amount: toBaseUnits('2', coin)
	}
}

it('signs nothing with a wrong PIN', async () => {
	const { alice, chain, draft } = await setUpSender('BTC')
	const { id } = await alice.quote(draft)

	await expect(
		alice.device.runThunk(submitTransfer(id, '000000'))
	).rejects.toMatchObject({ name: 'AccountError' })

	expect(chain.receivedBroadcasts).toEqual([])
})

it('pays the reviewed fee although the rate has changed since', async () => {
	const { alice, chain, draft, amount } = await setUpSender('BTC')
	const { id, fee } = await alice.quote(draft)
	chain.setFeeRate(500_000n)

	await alice.submit(id)
	await network.advanceTime(5000)

	expect(alice.account.getBalance('BTC')).toBe(
		toBaseUnits('10', 'BTC') - amount - BigInt(fee)
	)
})

describe.each(['ADM', 'BTC', 'ETH'])('%s', coin => {
	it('is sent once on a double tap', async () => {
		const { alice, bob, draft, amount } = await setUpSender(coin)
		const { id } = await alice.quote(draft)

		const results = await network.awaitResult(
			Promise.all(
				[1, 2].map(() =>
					alice.device.dispatch(submitTransfer(id, TEST_PIN))
				)
			)
		)
		await network.advanceTime(10_000)

		expect(results[0]).toEqual(results[1])
		expect(bob.getBalance(coin)).toBe(amount)
	})

	it('refuses a second quote of the form once the first is sent', async () => {
		const { alice, draft } = await setUpSender(coin)
		const [first, second] = [
			await alice.quote(draft),
			await alice.quote(draft)
		]

		await alice.submit(first.id)

		await expect(alice.submit(second.id)).rejects.toMatchObject({
			code: 'quote_expired'
		})
	})
})

describe.each(['BTC', 'ETH'])('never paying %s twice', coin => {
	it('broadcasts nothing when the commit fails', async () => {
		const { alice, chain, draft } = await setUpSender(coin)
		const { id } = await alice.quote(draft)
		alice.device.standIns.databaseStorage.failOperations('write')

		await expect(alice.submit(id)).rejects.toThrow()

		expect(chain.receivedBroadcasts).toEqual([])
	})

	it('sends the same bytes and then the claim after a kill before the broadcast', async () => {
		const { alice, bob, chain, draft, amount } = await setUpSender(coin)
		const { id } = await alice.quote({
			...draft,
			recipient: toPartner(bob)
		})
		let lostRawTx
		alice.device.link.interceptFrames(({ text }, deliver) => {
			const frame = JSON.parse(text)
			if (frame.type === 'broadcast') lostRawTx = frame.rawTx
			else deliver(text)
		})
		void alice.device.dispatch(submitTransfer(id, TEST_PIN))
		await network.waitUntil(() => lostRawTx)

		alice.device.link.interceptFrames(null)
		await alice.device.restart()
		await network.waitUntil(() => bob.readMessages().length === 1)

		expect(chain.receivedBroadcasts).toEqual([lostRawTx])
		expect(bob.getBalance(coin)).toBe(amount)
	})

	it('rebroadcasts a dropped transaction until a node has it', async () => {
		const { alice, chain, draft } = await setUpSender(coin)
		chain.setBroadcastBehavior('drop', 2)

		const { getTransfer } = await alice.send(draft)
		await network.waitUntil(() => isConfirmed(getTransfer()))

		expect(chain.receivedBroadcasts).toHaveLength(3)
		expect(new Set(chain.receivedBroadcasts).size).toBe(1)
	})

	it('does not report a rejection of a transaction that the node has', async () => {
		const { alice, chain, draft } = await setUpSender(coin)
		chain.setBroadcastBehavior('reject_yet_mine')

		expect((await alice.send(draft)).isRejected).toBe(false)
	})

	it('confirms a rejected transfer that is mined later', async () => {
		const { alice, chain, draft } = await setUpSender(coin)
		chain.setBroadcastBehavior('reject')
		const { getTransfer } = await alice.send(draft)
		const { failure } = getTransfer()

		chain.submitTransaction(chain.receivedBroadcasts[0])
		await network.waitUntil(() => isConfirmed(getTransfer()))

		expect(failure).toEqual({ code: 'rejected' })
	})

	it('makes the next transfer conflict with a rejected one', async () => {
		const { alice, bob, chain, draft } = await setUpSender(coin)
		chain.setBroadcastBehavior('reject', 1)
		const first = await alice.send(draft)
		// Without the rule, coin selection would prefer this larger output.
		network.chains.fundAddress(
			coin,
			alice.account.getCoinAddress(coin),
			toBaseUnits('50', coin)
		)
		await network.advanceTime(2000)

		await alice.send({ ...draft, amountText: '3' })
		await network.waitUntil(
			() => first.getTransfer().failure.code === 'conflict'
		)

		expect(() =>
			chain.submitTransaction(chain.receivedBroadcasts[0])
		).toThrow()
		expect(bob.getBalance(coin)).toBe(toBaseUnits('3', coin))
	})

	it('expires the retry of a rejected transfer that appears during the review', async () => {
		const { alice, chain, draft } = await setUpSender(coin)
		chain.setBroadcastBehavior('reject', 1)
		await alice.send(draft)
		const { id } = await alice.quote(draft)

		chain.submitTransaction(chain.receivedBroadcasts[0])

		await expect(alice.submit(id)).rejects.toMatchObject({
			code: 'quote_expired'
		})
	})

	it('expires a quote whose funds another device has used', async () => {
		const { alice, bob, draft } = await setUpSender(coin)
		const { id } = await alice.quote(draft)

		alice.account.sendCoins({
			coin,
			recipient: bob.getCoinAddress(coin),
			amount: 10_000n
		})
		await network.advanceTime(4000)

		await expect(alice.submit(id)).rejects.toMatchObject({
			code: 'quote_expired'
		})
	})

	it('fails a transfer when a conflicting one of another device confirms', async () => {
		const { alice, bob, chain, draft } = await setUpSender(coin)
		chain.setBroadcastBehavior('drop')
		const { getTransfer } = await alice.send(draft)

		alice.account.sendCoins({
			coin,
			recipient: bob.getCoinAddress(coin),
			amount: 10_000n
		})
		await network.waitUntil(
			() =>
				isSettled(getTransfer()) &&
				getTransfer().failure.code !== 'rejected'
		)

		expect(getTransfer().failure).toEqual({ code: 'conflict' })
	})
})

it('keeps a stalled transfer pending however long it waits', async () => {
	const { alice, chain, draft } = await setUpSender('DOGE')
	chain.setBroadcastBehavior('stall')
	const { getTransfer } = await alice.send(draft)

	await alice.advanceIdleMinutes(12)

	expect(getTransfer().status).toBe('pending')
})

it('warns when a relay reports the nonce of a rejected transfer as used', async () => {
	const { alice, chain, draft } = await setUpSender('ETH')
	chain.setBroadcastBehavior('reject')
	await alice.send(draft)

	alice.forgeResults({ nonce: () => ({ latest: 1, pending: 1 }) })

	expect((await alice.quote(draft)).warnings).toEqual([
		'earlier_transfer_may_arrive'
	])
})

it('warns when a relay invents a transaction that spends the input of a pending transfer', async () => {
	const { alice, chain, draft } = await setUpSender('DOGE')
	chain.setBroadcastBehavior('drop')
	const { getTransfer } = await alice.send(draft)
	const signedTransaction = RawOldTx.decode(
		hexToBytes(chain.receivedBroadcasts[0])
	)
	const forgedTransaction = RawOldTx.encode({
		...signedTransaction,
		lockTime: 1,
		outputs: signedTransaction.outputs.slice(1)
	})

	chain.confirmEntries([
		chain.rules.admitEntry(
			chain.rules.parseTransaction(bytesToHex(forgedTransaction))
		)
	])
	await network.waitUntil(() => getTransfer().failure?.code === 'conflict')
	await network.advanceTime(3000)

	expect((await alice.quote(draft)).warnings).toContain(
		'earlier_transfer_may_arrive'
	)
})

it('warns while a reorganization can undo the revert of a transfer', async () => {
	const { alice, chain, draft } = await setUpSender('ETH')
	chain.pauseMining()
	chain.revertTransactions(1)
	const { getTransfer } = await alice.send(draft)

	chain.mineBlocks(1)
	await network.waitUntil(() => isSettled(getTransfer()))

	expect((await alice.quote(draft)).warnings).toEqual([
		'earlier_transfer_may_arrive'
	])
})

it('still sends ETH after a relay has overstated the nonce of a transfer', async () => {
	const { alice, draft } = await setUpSender('ETH')
	alice.forgeResults({ nonce: () => ({ latest: 100, pending: 100 }) })
	await alice.send(draft)
	alice.forgeResults({})

	const { getTransfer } = await alice.send({ ...draft, amountText: '3' })
	await network.advanceTime(20_000)

	expect(getTransfer().status).toBe('confirmed')
})

it('fails a reverted transfer and does not send it again', async () => {
	const { alice, chain, draft } = await setUpSender('USDT', {
		USDT: '10',
		ETH: '1'
	})
	chain.revertTransactions(1)

	const { getTransfer } = await alice.send(draft)
	await network.advanceTime(20_000)

	expect(getTransfer().failure).toEqual({ code: 'reverted' })
	expect(chain.receivedBroadcasts).toHaveLength(1)
})

it('gives ETH and a token consecutive nonces, also when the relay omits the first', async () => {
	const { alice, bob, chain, draft } = await setUpSender('USDT', {
		USDT: '10',
		ETH: '10'
	})
	chain.pauseMining()
	alice.forgeResults({ nonce: () => ({ latest: 0, pending: 0 }) })

	await alice.send(draft)
	await alice.send({
		...draft,
		coin: 'ETH',
		recipient: toAddress(bob, 'ETH')
	})

	expect(
		chain.receivedBroadcasts.map(
			rawTx => decodeEthereumTransaction(rawTx).nonce
		)
	).toEqual([0, 1])
})

it('does not spend an output that a pending transfer reserves', async () => {
	const { alice, chain, draft } = await setUpSender('DASH')
	chain.setBroadcastBehavior('drop')

	await alice.send(draft)

	expect(await alice.quote(draft)).toMatchObject({
		id: null,
		availableAmount: '0'
	})
})

it('spends the change of a pending transfer', async () => {
	const { alice, chain, draft } = await setUpSender('DASH')
	chain.pauseMining()

	const { getTransfer } = await alice.send(draft)
	await alice.send(draft)

	expect(
		decodeUtxoTransaction({
			network: 'DASH',
			rawTx: chain.receivedBroadcasts[1]
		}).inputs
	).toMatchObject([{ transactionId: getTransfer().hash, outputIndex: 1 }])
})

it('rebroadcasts a lost transaction before the one that spends its change', async () => {
	const { alice, bob, chain, draft, amount } = await setUpSender('DASH')
	chain.pauseMining()
	await alice.send(draft)
	await network.advanceTime(1000)
	await alice.send(draft)

	chain.discardPool()
	await alice.device.restart()
	chain.resumeMining()
	await network.advanceTime(10_000)

	expect(bob.getBalance('DASH')).toBe(2n * amount)
})

it('ignores a relay that answers a lookup with another transaction', async () => {
	const { alice, draft } = await setUpSender('BTC')
	alice.forgeResults({
		transaction: result => ({
			...result,
			transaction: result.transaction && {
				...result.transaction,
				id: 'f'.repeat(64)
			}
		})
	})

	const { getTransfer } = await alice.send(draft)
	await network.advanceTime(10_000)

	expect(getTransfer().status).toBe('pending')
})

it('keeps a transfer confirmed when a lagging node lacks it', async () => {
	const { alice, chain, draft } = await setUpSender('BTC')
	const { getTransfer } = await alice.send(draft)
	await network.waitUntil(() => isConfirmed(getTransfer()))
	alice.forgeResults({
		transaction: () => ({
			transaction: null,
			height: getTransfer().height - 1
		})
	})

	alice.device.link.dropSockets()
	await network.advanceTime(5000)

	expect(getTransfer().status).toBe('confirmed')
	expect(chain.receivedBroadcasts).toHaveLength(1)
})

it('keeps a final transfer confirmed when the node no longer indexes it', async () => {
	const { alice, draft } = await setUpSender('BTC')
	const { getTransfer, transferId } = await alice.send(draft)
	await network.advanceTime(15_000)
	alice.forgeResults({
		transaction: result => ({ ...result, transaction: null })
	})

	await alice.device.runThunk(recheckTransfer(transferId))

	expect(getTransfer().status).toBe('confirmed')
})

it('expires a quote whose gas limit no longer covers the estimate', async () => {
	const { alice, draft } = await setUpSender('ETH')
	const { id } = await alice.quote(draft)

	alice.forgeResults({
		gas_fee: result => ({ ...result, gasEstimate: '204600' })
	})

	await expect(alice.submit(id)).rejects.toMatchObject({
		code: 'quote_expired'
	})
})

it('confirms a transfer although every push is lost', async () => {
	const { alice, draft } = await setUpSender('ETH')
	alice.device.link.interceptFrames(({ text }, deliver) => {
		if (!['tx', 'block'].includes(JSON.parse(text).type)) deliver(text)
	})

	const { getTransfer } = await alice.send(draft)
	await network.advanceTime(20_000)

	expect(getTransfer().status).toBe('confirmed')
})

it('sends a rejected ADM transfer again only on request', async () => {
	const { alice, bob, chain, draft, amount } = await setUpSender('ADM')
	chain.setBroadcastBehavior('reject', 1)
	const { getTransfer, transferId } = await alice.send({
		...draft,
		recipient: toPartner(bob)
	})
	await network.waitUntil(() => getTransfer().canSendAgain)
	const balanceBefore = bob.getBalance('ADM')

	await alice.device.runThunk(sendTransferAgain(transferId, TEST_PIN))
	await network.advanceTime(10_000)

	expect([balanceBefore, bob.getBalance('ADM')]).toEqual([0n, amount])
})

it('names the changed balance when an ADM transfer can no longer be sent again', async () => {
	const { alice, bob, chain, draft } = await setUpSender('ADM')
	chain.setBroadcastBehavior('reject', 1)
	const { getTransfer, transferId } = await alice.send(draft)
	await network.waitUntil(() => getTransfer().canSendAgain)
	await alice.send({ ...draft, recipient: toPartner(bob), amountText: '8' })

	await expect(
		alice.device.runThunk(sendTransferAgain(transferId, TEST_PIN))
	).rejects.toMatchObject({ code: 'quote_expired' })
})
