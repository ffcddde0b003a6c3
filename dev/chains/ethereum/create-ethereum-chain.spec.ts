import { createTransferCall, signEthereumTransaction } from '@sealpost/core'

import {
	type TestNetwork,
	createTestNetwork
} from '../../testing/create-test-network'

const GWEI = 1_000_000_000n
const ONE_ETH = 10n ** 18n
/** The base fee plus the priority fee of `broadcastTransfer`. */
const GAS_PRICE = 3n * GWEI

let network: TestNetwork
let alice, bob

beforeEach(async () => {
	network = await createTestNetwork({ relayCount: 0 })
	alice = network.createFundedAccount('alice', {
		balances: { ETH: '1', USDT: '1' },
		hasAddressRecords: false
	})
	bob = network.createEmptyAccount('bob')
})
afterEach(() => network.stop())

function broadcastTransfer({
	coin = 'ETH',
	amount = 100n,
	nonce = 0,
	feePercentage = 100n
} = {}) {
	const { id, rawTx } = signEthereumTransaction({
		call: createTransferCall({
			coin,
			recipient: bob.getCoinAddress(coin),
			amount
		}),
		fee: {
			gasLimit: 60_000n,
			maxFeePerGas: (5n * GWEI * feePercentage) / 100n,
			maxPriorityFeePerGas: (GWEI * feePercentage) / 100n
		},
		nonce,
		privateKey: alice.getCoinKey(coin).privateKey
	})
	network.chains.ETH.receiveBroadcast(rawTx)
	return id
}

it('moves a token and charges the used gas in ETH', () => {
	broadcastTransfer({ coin: 'USDT' })

	network.chains.ETH.mineBlocks()

	expect([bob.getBalance('USDT'), alice.getBalance('ETH')]).toEqual([
		100n,
		ONE_ETH - 52_000n * GAS_PRICE
	])
})

it('reverts a token transfer above the balance and still charges the fee', () => {
	broadcastTransfer({ coin: 'USDT', amount: 1_000_001n })

	network.chains.ETH.mineBlocks()

	expect([bob.getBalance('USDT'), alice.getBalance('ETH')]).toEqual([
		0n,
		ONE_ETH - 52_000n * GAS_PRICE
	])
})

it('refuses a value that leaves nothing for the fee', () => {
	expect(() => broadcastTransfer({ amount: ONE_ETH })).toThrow(
		'insufficient funds'
	)
})

it('keeps a transaction after a nonce gap in the pool', () => {
	const id = broadcastTransfer({ nonce: 1 })

	network.chains.ETH.mineBlocks()

	expect([...network.chains.ETH.pool.keys()]).toEqual([id])
})

it('refuses a nonce that a block has used', () => {
	broadcastTransfer()
	network.chains.ETH.mineBlocks()

	expect(() => broadcastTransfer({ amount: 200n })).toThrow('nonce too low')
})

it('replaces a transaction for 10% more in both fee fields', () => {
	broadcastTransfer()

	const id = broadcastTransfer({ feePercentage: 110n })

	expect([...network.chains.ETH.pool.keys()]).toEqual([id])
})

it('refuses a replacement with 9% more', () => {
	broadcastTransfer()

	expect(() => broadcastTransfer({ feePercentage: 109n })).toThrow(
		'replacement transaction underpriced'
	)
})
