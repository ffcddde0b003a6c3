import {
	decodeEthereumTransaction,
	decodeUtxoTransaction
} from '@sealpost/core'

import {
	sendTransferAgain,
	submitTransfer
} from '@/store/transfers/transfers.thunk'

import { TEST_PIN } from '../../../../dev/development.config'
import { setUpSender } from '../test-support/transfer-scenarios'
import {
	createNetworkPerTest,
	toAddress,
	toBaseUnits,
	toPartner
} from '../test-support/wallet-user'

const network = createNetworkPerTest()

it('signs nothing with a wrong PIN', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'BTC')
	const { id } = await alice.quote(draft)

	await expect(
		alice.device.runThunk(submitTransfer(id, '000000'))
	).rejects.toMatchObject({ name: 'AccountError' })

	expect(chain.receivedBroadcasts).toEqual([])
})

it('pays the reviewed fee although the rate has changed since', async () => {
	const { alice, chain, draft, amount } = await setUpSender(network, 'BTC')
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
		const { alice, bob, draft, amount } = await setUpSender(network, coin)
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
		const { alice, draft } = await setUpSender(network, coin)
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

it('still sends ETH after a relay has overstated the nonce of a transfer', async () => {
	const { alice, draft } = await setUpSender(network, 'ETH')
	alice.forgeResults({ nonce: () => ({ latest: 100, pending: 100 }) })
	await alice.send(draft)
	alice.forgeResults({})

	const { getTransfer } = await alice.send({ ...draft, amountText: '3' })
	await network.advanceTime(20_000)

	expect(getTransfer().status).toBe('confirmed')
})

it('gives ETH and a token consecutive nonces, also when the relay omits the first', async () => {
	const { alice, bob, chain, draft } = await setUpSender(network, 'USDT', {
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
	const { alice, chain, draft } = await setUpSender(network, 'DASH')
	chain.setBroadcastBehavior('drop')

	await alice.send(draft)

	expect(await alice.quote(draft)).toMatchObject({
		id: null,
		availableAmount: '0'
	})
})

it('spends the change of a pending transfer', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'DASH')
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

it('expires a quote whose gas limit no longer covers the estimate', async () => {
	const { alice, draft } = await setUpSender(network, 'ETH')
	const { id } = await alice.quote(draft)

	alice.forgeResults({
		gas_fee: result => ({ ...result, gasEstimate: '204600' })
	})

	await expect(alice.submit(id)).rejects.toMatchObject({
		code: 'quote_expired'
	})
})

it('sends a rejected ADM transfer again only on request', async () => {
	const { alice, bob, chain, draft, amount } = await setUpSender(
		network,
		'ADM'
	)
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
	const { alice, bob, chain, draft } = await setUpSender(network, 'ADM')
	chain.setBroadcastBehavior('reject', 1)
	const { getTransfer, transferId } = await alice.send(draft)
	await network.waitUntil(() => getTransfer().canSendAgain)
	await alice.send({ ...draft, recipient: toPartner(bob), amountText: '8' })

	await expect(
		alice.device.runThunk(sendTransferAgain(transferId, TEST_PIN))
	).rejects.toMatchObject({ code: 'quote_expired' })
})
