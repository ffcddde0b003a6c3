import { bytesToHex } from '@noble/hashes/utils.js'
import { RawOldTx } from '@scure/btc-signer/script.js'
import {
	calculateRawTransactionId,
	decodeUtxoAddress,
	formatAmount,
	toChecksumAddress
} from '@sealpost/core'

import {
	createNetworkPerTest,
	logInUser,
	toAddress
} from '../test-support/wallet-user'

const network = createNetworkPerTest()
const GWEI = 1_000_000_000n

async function setUpForm(coin, balances = { [coin]: '1' }) {
	const alice = await logInUser(
		network,
		network.createFundedAccount('alice', { balances })
	)
	const bob = network.createFundedAccount('bob', { balances: {} })
	const draft = { coin, recipient: toAddress(bob, coin), amountText: '0.1' }
	return {
		alice,
		bob,
		draft,
		quote: (fields = {}) => alice.quote({ ...draft, ...fields })
	}
}

it('reports no error for a blank form', async () => {
	const { quote } = await setUpForm('BTC')

	expect(
		await quote({
			recipient: { kind: 'address', text: '' },
			amountText: ''
		})
	).toMatchObject({
		id: null,
		fieldErrors: {},
		blocker: null,
		availableAmount: '100000000'
	})
})

it('reports each invalid field at once', async () => {
	const { alice, bob, quote } = await setUpForm('BTC')

	const { fieldErrors } = await quote({
		recipient: toAddress(bob, 'ETH'),
		amountText: '0.123456789',
		comment: `my words: ${alice.account.passphrase}`
	})

	expect(fieldErrors).toEqual({
		recipient: { code: 'invalid_address', details: { network: 'ETH' } },
		amount: { code: 'too_many_decimals', details: { decimals: 8 } },
		comment: { code: 'contains_passphrase', details: {} }
	})
})

describe.each(['ADM', 'BTC', 'ETH'])('%s', coin => {
	it('refuses the whole balance, since the fee is on top', async () => {
		const { quote } = await setUpForm(coin)

		expect(await quote({ amountText: '1' })).toMatchObject({
			id: null,
			fieldErrors: { amount: { code: 'insufficient_balance' } }
		})
	})

	it('gives a maximum whose total is the balance', async () => {
		const { quote } = await setUpForm(coin)
		const { maxAmount, availableAmount } = await quote({ amountText: '' })

		expect(
			await quote({
				amountText: formatAmount({ amount: BigInt(maxAmount), coin })
			})
		).toMatchObject({ id: expect.any(String), total: availableAmount })
	})

	it('sends no request while the amount is retyped', async () => {
		const { alice, quote } = await setUpForm(coin)
		await network.advanceTime(1000)
		await quote()
		const queryCount = alice.listQueries().length

		for (const amountText of ['0.12', '0.123', '0.4'])
			await quote({ amountText })

		expect(alice.listQueries()).toHaveLength(queryCount)
	})
})

it('still sends the maximum of ETH after the base fee has risen by one block', async () => {
	const { alice, quote } = await setUpForm('ETH')
	const { maxAmount } = await quote({ amountText: '' })
	const chain = network.chains.ETH
	chain.setBaseFee((chain.getBaseFee() * 9n) / 8n)
	await alice.advanceIdleMinutes(1)

	expect(
		await quote({
			amountText: formatAmount({ amount: BigInt(maxAmount), coin: 'ETH' })
		})
	).toMatchObject({ id: expect.any(String), amount: maxAmount })
})

it('requires ETH for the fee of a token', async () => {
	const { quote } = await setUpForm('USDT')

	expect(await quote()).toMatchObject({
		feeCoin: 'ETH',
		total: '100000',
		fieldErrors: { amount: { code: 'insufficient_fee_balance' } }
	})
})

it('subtracts a pending token transfer from what is available', async () => {
	const { alice, draft, quote } = await setUpForm('USDT', {
		USDT: '1',
		ETH: '1'
	})
	network.chains.ETH.pauseMining()

	await alice.send({ ...draft, amountText: '0.7' })

	expect(await quote({ amountText: '0.4' })).toMatchObject({
		availableAmount: '300000',
		fieldErrors: { amount: { code: 'insufficient_balance' } }
	})
})

describe('an immature coinbase output', () => {
	async function setUpCoinbaseOutput() {
		const { alice, quote } = await setUpForm('BTC')
		const { script } = decodeUtxoAddress(
			'BTC',
			alice.account.getCoinAddress('BTC')
		)
		const input = {
			txid: new Uint8Array(32),
			index: 0xffffffff,
			finalScriptSig: new Uint8Array(4),
			sequence: 0
		}
		const rawTx = bytesToHex(
			RawOldTx.encode({
				version: 1,
				lockTime: 0,
				inputs: [input],
				outputs: [{ script, amount: 300_000_000n }]
			})
		)
		const transactionId = calculateRawTransactionId({ coin: 'BTC', rawTx })
		alice.forgeResults({
			unspent_outputs: ({ height }) => ({
				height,
				outputs: [
					{
						transactionId,
						outputIndex: 0,
						amount: '300000000',
						height
					}
				]
			}),
			raw_transaction: () => ({ rawTx })
		})
		return quote
	}

	it('is not spent', async () => {
		const quote = await setUpCoinbaseOutput()

		expect(await quote()).toMatchObject({
			id: null,
			fieldErrors: { amount: { code: 'insufficient_balance' } }
		})
	})

	it('is not part of the maximum that a refusal names', async () => {
		const quote = await setUpCoinbaseOutput()

		expect((await quote()).maxAmount).toBeNull()
	})
})

it('cannot be sent when the node refuses the gas estimate', async () => {
	const { alice, quote } = await setUpForm('ETH')
	alice.device.link.interceptFrames(({ text }, deliver) => {
		const { requestId, value } = JSON.parse(text)
		deliver(
			value?.gasEstimate
				? JSON.stringify({
						type: 'error',
						requestId,
						code: 'node_refused',
						message: 'execution reverted'
					})
				: text
		)
	})

	expect(await quote()).toMatchObject({
		id: null,
		blocker: 'estimate_failed'
	})
})

it('cannot be sent offline', async () => {
	const { alice, quote } = await setUpForm('ADM')

	alice.device.setOnline(false)

	expect(await quote()).toMatchObject({
		id: null,
		blocker: 'network_unavailable'
	})
})

describe('warnings', () => {
	it('warns about the own address but allows it', async () => {
		const { alice, quote } = await setUpForm('ETH')

		expect(
			await quote({ recipient: toAddress(alice.account, 'ETH') })
		).toMatchObject({ id: expect.any(String), warnings: ['own_address'] })
	})

	it('warns about an address that resembles an earlier recipient', async () => {
		const { alice, bob, draft, quote } = await setUpForm('ETH')
		const address = bob.getCoinAddress('ETH')
		await alice.send(draft)

		const text = toChecksumAddress(
			address.slice(0, 6) + '1'.repeat(32) + address.slice(-4)
		)

		expect(
			(await quote({ recipient: { kind: 'address', text } })).warnings
		).toEqual(['similar_address'])
	})

	it('warns about a repeat of a pending payment', async () => {
		const { alice, draft, quote } = await setUpForm('ETH')

		await alice.send(draft)

		expect((await quote()).warnings).toEqual(['repeated_payment'])
	})

	it('warns when the fee is large relative to the amount', async () => {
		const { quote } = await setUpForm('BTC')

		expect((await quote({ amountText: '0.000006' })).warnings).toEqual([
			'high_fee'
		])
	})

	it('warns above 25 gwei', async () => {
		const { quote } = await setUpForm('USDT', { USDT: '1', ETH: '1' })
		network.chains.ETH.setBaseFee(13n * GWEI)

		expect((await quote()).warnings).toEqual(['high_fee'])
	})
})

describe('a faulty relay', () => {
	it.each(['BTC', 'DOGE'])('cannot understate an input of %s', async coin => {
		const { alice, quote } = await setUpForm(coin, { [coin]: '100' })
		alice.forgeResults({
			unspent_outputs: result => ({
				...result,
				outputs: result.outputs.map(output => ({
					...output,
					amount: '5000000000'
				}))
			})
		})

		expect(await quote({ amountText: '2' })).toMatchObject({
			id: null,
			blocker: 'invalid_relay_data'
		})
	})

	it('cannot double the balance by repeating an output', async () => {
		const { alice, quote } = await setUpForm('BTC')
		alice.forgeResults({
			unspent_outputs: result => ({
				...result,
				outputs: [...result.outputs, ...result.outputs]
			})
		})

		expect(await quote({ amountText: '1.5' })).toMatchObject({
			availableAmount: '100000000',
			fieldErrors: { amount: { code: 'insufficient_balance' } }
		})
	})

	it('cannot raise the BTC fee rate above 1,000 sat/vB', async () => {
		const { alice, quote } = await setUpForm('BTC')
		alice.forgeResults({
			fee_rate: () => ({ satoshisPerKilobyte: '1000001' })
		})

		expect(await quote()).toMatchObject({
			id: null,
			blocker: 'fee_out_of_bounds'
		})
	})

	it('cannot lower the BTC fee rate below 1 sat/vB', async () => {
		const { alice, quote } = await setUpForm('BTC')
		alice.forgeResults({ fee_rate: () => ({ satoshisPerKilobyte: '0' }) })

		expect((await quote()).fee).toBe('141')
	})

	it('cannot raise the gas limit above 1,000,000', async () => {
		const { alice, quote } = await setUpForm('ETH')
		alice.forgeResults({
			gas_fee: result => ({ ...result, gasEstimate: '900000' })
		})

		expect(await quote()).toMatchObject({
			id: null,
			blocker: 'fee_out_of_bounds'
		})
	})

	it('cannot make a transfer wait behind an invented pending nonce', async () => {
		const { alice, quote } = await setUpForm('ETH')
		alice.forgeResults({
			nonce: ({ latest }) => ({ latest, pending: latest + 3 })
		})

		expect(await quote()).toMatchObject({
			id: null,
			blocker: 'foreign_pending_transaction'
		})
	})
})
