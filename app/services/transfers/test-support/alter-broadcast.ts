import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js'
import { RawTx } from '@scure/btc-signer/script.js'
import { type UtxoNetwork, calculateRawTransactionId } from '@sealpost/core'

import type { TestNetwork } from '../../../../dev/testing/create-test-network'

type TransactionFields = ReturnType<typeof RawTx.decode>

const OP_PUSHDATA1 = 0x4c

/** Returns a chain entry with altered bytes. The stand-in verifies no signature, so it shows what a relay can invent. */
export function alterBroadcast(
	network: TestNetwork,
	coin: UtxoNetwork,
	alterFields: (fields: TransactionFields) => TransactionFields,
	broadcastIndex = 0
) {
	const { receivedBroadcasts, rules } = network.chains[coin]
	const rawTx = receivedBroadcasts[broadcastIndex]
	const alteredRawTx = bytesToHex(
		RawTx.encode(alterFields(RawTx.decode(hexToBytes(rawTx))))
	)
	return {
		...rules.admitEntry(rules.parseTransaction(rawTx)),
		id: calculateRawTransactionId({ coin, rawTx: alteredRawTx }),
		rawTx: alteredRawTx
	}
}

export const prefixScripts = (
	fields: TransactionFields,
	prefix: Uint8Array
): TransactionFields => ({
	...fields,
	inputs: fields.inputs.map(input => ({
		...input,
		finalScriptSig: concatBytes(prefix, input.finalScriptSig)
	}))
})

/** A longer push changes the id, and leaves every signature valid. */
export const malleateScripts = (fields: TransactionFields): TransactionFields =>
	prefixScripts(fields, Uint8Array.of(OP_PUSHDATA1))
