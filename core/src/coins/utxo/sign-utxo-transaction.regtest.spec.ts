import { Address, OutScript } from '@scure/btc-signer'

import vectors from '../../../fixtures/coins.json'
import { startLitecoind } from '../test-support/start-litecoind'
import { deriveTestKey, getRecipient } from '../test-support/test-wallet'

import { decodeUtxoTransaction } from './decode-utxo-transaction'
import { planUtxoReplacement } from './plan-utxo-replacement'
import { planUtxoTransfer } from './plan-utxo-transfer'
import { signUtxoTransaction } from './sign-utxo-transaction'
import { decodeUtxoAddress } from './utxo-address'
import { verifyUnspentOutput } from './verify-unspent-output'

const network = 'BTC'
const REGTEST = {
	bech32: 'rltc',
	pubKeyHash: 0x6f,
	scriptHash: 0xc4,
	wif: 0xef
}
const MIN_FEE_RATE = 1000n
const COINBASE_MATURITY = 100

let node

beforeAll(async () => {
	node = await startLitecoind()
})
afterAll(() => node?.stopNode())

/** Mines `blockCount` blocks to `address` and returns their hashes. */
function mineBlocks(blockCount, address) {
	const { script } = decodeUtxoAddress(network, address)
	const regtestAddress = Address(REGTEST).encode(OutScript.decode(script))
	return node.callMethod('generatetoaddress', blockCount, regtestAddress)
}

/** A wallet with `outputCount` coinbase outputs, the newest of which has just matured. */
async function createWallet(scheme, outputCount = 1) {
	const { address: ownAddress, privateKey } = deriveTestKey(network, scheme)
	const previousTransactions = new Map()
	const unspentOutputs = []
	for (const blockHash of await mineBlocks(outputCount, ownAddress)) {
		const { height, tx } = await node.callMethod('getblock', blockHash, 2)
		const { txid: transactionId, hex: rawTx } = tx[0]
		const transaction = decodeUtxoTransaction({ network, rawTx })
		const [{ amount }] = transaction.outputs
		const output = { transactionId, outputIndex: 0, amount, height }
		previousTransactions.set(transactionId, rawTx)
		unspentOutputs.push(
			verifyUnspentOutput({ network, ownAddress, output, transaction })
		)
	}
	await mineBlocks(COINBASE_MATURITY - 1, getRecipient(network))
	const state = {
		network,
		ownAddress,
		unspentOutputs,
		tipHeight: await node.callMethod('getblockcount'),
		satoshisPerKilobyte: MIN_FEE_RATE
	}

	async function broadcastPlan(plan) {
		const { id, rawTx } = signUtxoTransaction({
			plan,
			previousTransactions,
			privateKey
		})
		await node.callMethod('sendrawtransaction', rawTx)
		return id
	}
	return { state, broadcastPlan }
}

describe.each([
	['P2WPKH', 'standard'],
	['P2PKH', 'adamant']
])('litecoind with %s inputs', (_, scheme) => {
	// The block reward halves every 150 blocks, so the amount is small.
	const transfer = { recipient: getRecipient(network), amount: 1000n }

	it.each(['p2pkh', 'p2sh', 'p2wpkh', 'p2wsh', 'p2tr'])(
		'accepts a transfer to %s at the minimum fee rate and charges the planned fee',
		async type => {
			const { state, broadcastPlan } = await createWallet(scheme)
			const { normalized: recipient } = vectors.addresses.BTC.valid.find(
				entry => entry.type === type
			)
			const plan = planUtxoTransfer({ ...state, recipient, amount: 546n })

			const id = await broadcastPlan(plan)

			const { ancestorfees } = await node.callMethod(
				'getmempoolentry',
				id
			)
			expect(BigInt(ancestorfees)).toBe(plan.fee)
		}
	)

	it('mines a transfer of the maximum amount from several inputs', async () => {
		const { state, broadcastPlan } = await createWallet(scheme, 3)
		const plan = planUtxoTransfer({
			...state,
			...transfer,
			amount: 'maximum'
		})

		const id = await broadcastPlan(plan)
		const [blockHash] = await mineBlocks(1, transfer.recipient)

		expect(plan.inputs).toHaveLength(3)
		expect((await node.callMethod('getblock', blockHash)).tx).toContain(id)
	})

	it.each(['speed_up', 'cancel'])(
		'evicts the original for a %s replacement',
		async kind => {
			const { state, broadcastPlan } = await createWallet(scheme)
			const original = planUtxoTransfer({ ...state, ...transfer })
			await broadcastPlan(original)

			const id = await broadcastPlan(
				planUtxoReplacement({ ...state, kind, original })
			)

			expect(await node.callMethod('getrawmempool')).toEqual([id])
		}
	)

	it('refuses a conflicting transaction that does not raise the fee', async () => {
		const { state, broadcastPlan } = await createWallet(scheme)
		await broadcastPlan(planUtxoTransfer({ ...state, ...transfer }))
		const conflict = planUtxoTransfer({
			...state,
			...transfer,
			amount: 999n
		})

		await expect(broadcastPlan(conflict)).rejects.toThrow(
			'insufficient fee'
		)
	})
})
