import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js'
import { RawTx } from '@scure/btc-signer/script.js'
import { type UtxoNetwork, calculateRawTransactionId } from '@sealpost/core'

import { setUpSender } from '../test-support/transfer-scenarios'
import { createNetworkPerTest } from '../test-support/wallet-user'

type TransactionFields = ReturnType<typeof RawTx.decode>

const OP_PUSHDATA1 = 0x4c
const SETTLING_TIME_MS = 20_000

const network = createNetworkPerTest()

/** The stand-in verifies no signature, so its block shows what a relay can invent. */
function mineAlteredBroadcast(
	coin: UtxoNetwork,
	alterFields: (fields: TransactionFields) => TransactionFields
): void {
	const chain = network.chains[coin]
	const [rawTx] = chain.receivedBroadcasts
	const alteredRawTx = bytesToHex(
		RawTx.encode(alterFields(RawTx.decode(hexToBytes(rawTx))))
	)
	const id = calculateRawTransactionId({ coin, rawTx: alteredRawTx })
	const original = chain.rules.admitEntry(chain.rules.parseTransaction(rawTx))
	chain.confirmEntries([{ ...original, id, rawTx: alteredRawTx }])
}

const removePayment = (fields: TransactionFields): TransactionFields => ({
	...fields,
	outputs: fields.outputs.slice(1)
})

/** A longer push changes the id, and leaves every signature valid. */
const malleateScripts = (fields: TransactionFields): TransactionFields => ({
	...fields,
	inputs: fields.inputs.map(input => ({
		...input,
		finalScriptSig: concatBytes(
			Uint8Array.of(OP_PUSHDATA1),
			input.finalScriptSig
		)
	}))
})

describe.each(['BTC', 'DOGE', 'DASH'] as const)('a transfer of %s', coin => {
	it('stays pending when a conflicting transaction has an invalid signature', async () => {
		const { alice, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('drop')
		const { getTransfer } = await alice.send(draft)

		mineAlteredBroadcast(coin, removePayment)
		await network.advanceTime(SETTLING_TIME_MS)

		expect(getTransfer().status).toBe('pending')
	})

	it('fails when another device signed the conflicting transaction', async () => {
		const { alice, bob, chain, draft } = await setUpSender(network, coin)
		chain.setBroadcastBehavior('drop')
		const { getTransfer } = await alice.send(draft)

		alice.account.sendCoins({
			coin,
			recipient: bob.getCoinAddress(coin),
			amount: 100_000_000n
		})
		await network.advanceTime(SETTLING_TIME_MS)

		expect(getTransfer().failure).toEqual({ code: 'conflict' })
	})
})

it('lists a transfer once, as confirmed, when a malleated copy of it is mined', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'DOGE')
	chain.setBroadcastBehavior('drop')
	const { transferId } = await alice.send(draft)

	mineAlteredBroadcast('DOGE', malleateScripts)
	chain.setBroadcastBehavior('accept')
	await network.advanceTime(SETTLING_TIME_MS)

	const history = await alice.readHistory('DOGE')
	expect(
		history.filter(({ direction }) => direction === 'out')
	).toMatchObject([{ id: transferId, status: 'confirmed' }])
})

it('keeps a transfer pending when the conflicting transaction is a malleated copy of a rejected one', async () => {
	const { alice, chain, draft } = await setUpSender(network, 'DOGE')
	chain.setBroadcastBehavior('reject')
	await alice.send(draft)
	chain.setBroadcastBehavior('drop')
	const { getTransfer } = await alice.send({ ...draft, amountText: '3' })

	mineAlteredBroadcast('DOGE', malleateScripts)
	await network.advanceTime(SETTLING_TIME_MS)

	expect(getTransfer().status).toBe('pending')
})
