import { toChecksumAddress } from '@sealpost/core'

import { setUpForm } from '../test-support/transfer-scenarios'
import { createNetworkPerTest, toAddress } from '../test-support/wallet-user'

const network = createNetworkPerTest()
const GWEI = 1_000_000_000n

describe('warnings', () => {
	it('warns about the own address but allows it', async () => {
		const { alice, quoteDraft } = await setUpForm(network, 'ETH')

		expect(
			await quoteDraft({ recipient: toAddress(alice.account, 'ETH') })
		).toMatchObject({ id: expect.any(String), warnings: ['own_address'] })
	})

	it('warns about an address that resembles an earlier recipient', async () => {
		const { alice, bob, draft, quoteDraft } = await setUpForm(
			network,
			'ETH'
		)
		const address = bob.getCoinAddress('ETH')
		await alice.send(draft)

		const text = toChecksumAddress(
			address.slice(0, 6) + '1'.repeat(32) + address.slice(-4)
		)

		expect(
			(await quoteDraft({ recipient: { kind: 'address', text } }))
				.warnings
		).toEqual(['similar_address'])
	})

	it('warns about a repeat of a pending payment', async () => {
		const { alice, draft, quoteDraft } = await setUpForm(network, 'ETH')

		await alice.send(draft)

		expect((await quoteDraft()).warnings).toEqual(['repeated_payment'])
	})

	it.each([
		[99_999, ['no_message_balance']],
		[100_000, []]
	])(
		'when %i base units of ADM remain, warns with %j',
		async (remainder, warnings) => {
			const { quoteDraft } = await setUpForm(network, 'ADM')
			const { maxAmount } = await quoteDraft()
			const amountText = String((Number(maxAmount) - remainder) / 1e8)

			expect((await quoteDraft({ amountText })).warnings).toEqual(
				warnings
			)
		}
	)

	it('warns when the fee is large relative to the amount', async () => {
		const { quoteDraft } = await setUpForm(network, 'BTC')

		expect((await quoteDraft({ amountText: '0.000006' })).warnings).toEqual(
			['high_fee']
		)
	})

	it('warns above 25 gwei', async () => {
		const { quoteDraft } = await setUpForm(network, 'USDT', {
			USDT: '1',
			ETH: '1'
		})
		network.chains.ETH.setBaseFee(13n * GWEI)

		expect((await quoteDraft()).warnings).toEqual(['high_fee'])
	})
})

describe('a faulty relay', () => {
	it.each(['BTC', 'DOGE'])('cannot understate an input of %s', async coin => {
		const { alice, quoteDraft } = await setUpForm(network, coin, {
			[coin]: '100'
		})
		alice.forgeResults({
			unspent_outputs: result => ({
				...result,
				outputs: result.outputs.map(output => ({
					...output,
					amount: '5000000000'
				}))
			})
		})

		expect(await quoteDraft({ amountText: '2' })).toMatchObject({
			id: null,
			blocker: 'invalid_relay_data'
		})
	})

	it('cannot double the balance by repeating an output', async () => {
		const { alice, quoteDraft } = await setUpForm(network, 'BTC')
		alice.forgeResults({
			unspent_outputs: result => ({
				...result,
				outputs: [...result.outputs, ...result.outputs]
			})
		})

		expect(await quoteDraft({ amountText: '1.5' })).toMatchObject({
			availableAmount: '100000000',
			fieldErrors: { amount: { code: 'insufficient_balance' } }
		})
	})

	it('cannot raise the BTC fee rate above 1,000 sat/vB', async () => {
		const { alice, quoteDraft } = await setUpForm(network, 'BTC')
		alice.forgeResults({
			fee_rate: () => ({ satoshisPerKilobyte: '1000001' })
		})

		expect(await quoteDraft()).toMatchObject({
			id: null,
			blocker: 'fee_out_of_bounds'
		})
	})

	it('cannot lower the BTC fee rate below 1 sat/vB', async () => {
		const { alice, quoteDraft } = await setUpForm(network, 'BTC')
		alice.forgeResults({ fee_rate: () => ({ satoshisPerKilobyte: '0' }) })

		expect((await quoteDraft()).fee).toBe('141')
	})

	it('cannot raise the gas limit above 1,000,000', async () => {
		const { alice, quoteDraft } = await setUpForm(network, 'ETH')
		alice.forgeResults({
			gas_fee: result => ({ ...result, gasEstimate: '900000' })
		})

		expect(await quoteDraft()).toMatchObject({
			id: null,
			blocker: 'fee_out_of_bounds'
		})
	})

	it('cannot make a transfer wait behind an invented pending nonce', async () => {
		const { alice, quoteDraft } = await setUpForm(network, 'ETH')
		alice.forgeResults({
			nonce: ({ latest }) => ({ latest, pending: latest + 3 })
		})

		expect(await quoteDraft()).toMatchObject({
			id: null,
			blocker: 'foreign_pending_transaction'
		})
	})
})
