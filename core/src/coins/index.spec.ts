import vectors from '../../fixtures/coins.json'

// Hermes has no `crypto`, and noble probes for it when a module loads.
describe('without a global crypto object', () => {
	const cryptoDescriptor = Object.getOwnPropertyDescriptor(
		globalThis,
		'crypto'
	)
	let coins
	let testWallet

	beforeAll(async () => {
		Object.defineProperty(globalThis, 'crypto', {
			value: undefined,
			configurable: true
		})
		coins = await import('.')
		testWallet = await import('./test-support/test-wallet')
	})
	afterAll(() =>
		Object.defineProperty(globalThis, 'crypto', cryptoDescriptor)
	)

	it('has no source of random bytes', async () => {
		const { randomBytes } = await import('@noble/hashes/utils.js')

		expect(() => randomBytes(1)).toThrow('crypto.getRandomValues')
	})

	it.each(['standard', 'adamant'])(
		'signs a BTC transaction with the %s key',
		scheme => {
			const { address, privateKey } = testWallet.deriveTestKey(
				'BTC',
				scheme
			)
			const funding = testWallet.createFunding('BTC', address, [100_000n])
			const plan = coins.planUtxoTransfer({
				network: 'BTC',
				ownAddress: address,
				recipient: address,
				amount: 'maximum',
				unspentOutputs: funding.unspentOutputs,
				tipHeight: 1,
				satoshisPerKilobyte: 1000n
			})

			const { rawTx } = coins.signUtxoTransaction({
				...funding,
				plan,
				privateKey
			})

			const { inputs } = coins.decodeUtxoTransaction({
				network: 'BTC',
				rawTx
			})
			expect(inputs[0].address).toBe(address)
		}
	)

	it('signs an Ethereum transaction and recovers its sender', () => {
		const { address, privateKey } = testWallet.deriveTestKey(
			'ETH',
			'standard'
		)
		const { recipient } = vectors.transactions.ethereum[0]

		const { rawTx } = coins.signEthereumTransaction({
			call: coins.createTransferCall({
				coin: 'ETH',
				recipient,
				amount: 1n
			}),
			fee: {
				gasLimit: 21_000n,
				maxFeePerGas: 2n,
				maxPriorityFeePerGas: 1n
			},
			nonce: 0,
			privateKey
		})

		expect(coins.decodeEthereumTransaction(rawTx).from).toBe(address)
	})
})
