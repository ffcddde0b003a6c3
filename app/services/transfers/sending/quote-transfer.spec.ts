import { bytesToHex } from '@noble/hashes/utils.js'
import { RawOldTx } from '@scure/btc-signer/script.js'
import {
	calculateRawTransactionId,
	decodeUtxoAddress,
	formatAmount
} from '@sealpost/core'

import { setUpForm } from '../test-support/transfer-scenarios'
import { createNetworkPerTest, toAddress } from '../test-support/wallet-user'

const network = createNetworkPerTest()

it('reports no error for a blank form', async () => {
	const { quoteDraft } = await setUpForm(network, 'BTC')

	expect(
		await quoteDraft({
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
	const { alice, bob, quoteDraft } = await setUpForm(network, 'BTC')

	const { fieldErrors } = await quoteDraft({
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

it.each(['BTC', 'ETH'])(
	'accepts a %s address in groups and over two lines',
	async coin => {
		const { bob, quoteDraft } = await setUpForm(network, coin)
		const address = bob.getCoinAddress(coin)
		const text = address.replace(/.{4}/g, '$& ').replace(' ', '\r\n')

		const quote = await quoteDraft({ recipient: { kind: 'address', text } })

		expect(quote.toAddress).toBe(address)
	}
)

it('does not join an ADM address with the number that follows it', async () => {
	const { quoteDraft } = await setUpForm(network, 'ADM')

	const { fieldErrors } = await quoteDraft({
		recipient: { kind: 'address', text: 'U1234567890123456 10' }
	})

	expect(fieldErrors.recipient.code).toBe('invalid_address')
})

describe.each(['ADM', 'BTC', 'ETH'])('%s', coin => {
	it('refuses the whole balance, since the fee is on top', async () => {
		const { quoteDraft } = await setUpForm(network, coin)

		expect(await quoteDraft({ amountText: '1' })).toMatchObject({
			id: null,
			fieldErrors: { amount: { code: 'insufficient_balance' } }
		})
	})

	it('gives a maximum whose total is the balance', async () => {
		const { quoteDraft } = await setUpForm(network, coin)
		const { maxAmount, availableAmount } = await quoteDraft({
			amountText: ''
		})

		expect(
			await quoteDraft({
				amountText: formatAmount({ amount: BigInt(maxAmount), coin })
			})
		).toMatchObject({ id: expect.any(String), total: availableAmount })
	})

	it('sends no request while the amount is retyped', async () => {
		const { alice, quoteDraft } = await setUpForm(network, coin)
		await network.advanceTime(1000)
		await quoteDraft()
		const queryCount = alice.listQueries().length

		for (const amountText of ['0.12', '0.123', '0.4'])
			await quoteDraft({ amountText })

		expect(alice.listQueries()).toHaveLength(queryCount)
	})
})

it('still sends the maximum of ETH after the base fee has risen by one block', async () => {
	const { alice, quoteDraft } = await setUpForm(network, 'ETH')
	const { maxAmount } = await quoteDraft({ amountText: '' })
	const chain = network.chains.ETH
	chain.setBaseFee((chain.getBaseFee() * 9n) / 8n)
	await alice.advanceIdleMinutes(1)

	expect(
		await quoteDraft({
			amountText: formatAmount({ amount: BigInt(maxAmount), coin: 'ETH' })
		})
	).toMatchObject({ id: expect.any(String), amount: maxAmount })
})

it('requires ETH for the fee of a token', async () => {
	const { quoteDraft } = await setUpForm(network, 'USDT')

	expect(await quoteDraft()).toMatchObject({
		feeCoin: 'ETH',
		total: '100000',
		fieldErrors: { amount: { code: 'insufficient_fee_balance' } }
	})
})

it('subtracts a pending token transfer from what is available', async () => {
	const { alice, draft, quoteDraft } = await setUpForm(network, 'USDT', {
		USDT: '1',
		ETH: '1'
	})
	network.chains.ETH.pauseMining()

	await alice.send({ ...draft, amountText: '0.7' })

	expect(await quoteDraft({ amountText: '0.4' })).toMatchObject({
		availableAmount: '300000',
		fieldErrors: { amount: { code: 'insufficient_balance' } }
	})
})

describe('an immature coinbase output', () => {
	async function setUpCoinbaseOutput() {
		const { alice, quoteDraft } = await setUpForm(network, 'BTC')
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
		return quoteDraft
	}

	it('is not spent', async () => {
		const quoteDraft = await setUpCoinbaseOutput()

		expect(await quoteDraft()).toMatchObject({
			id: null,
			fieldErrors: { amount: { code: 'insufficient_balance' } }
		})
	})

	it('is not part of the maximum that a refusal names', async () => {
		const quoteDraft = await setUpCoinbaseOutput()

		expect((await quoteDraft()).maxAmount).toBeNull()
	})
})

it('cannot be sent when the node refuses the gas estimate', async () => {
	const { alice, quoteDraft } = await setUpForm(network, 'ETH')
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

	expect(await quoteDraft()).toMatchObject({
		id: null,
		blocker: 'estimate_failed'
	})
})

it('cannot be sent offline', async () => {
	const { alice, quoteDraft } = await setUpForm(network, 'ADM')

	alice.device.setOnline(false)

	expect(await quoteDraft()).toMatchObject({
		id: null,
		blocker: 'network_unavailable'
	})
})
