import { OutScript, Script } from '@scure/btc-signer'
import { hash160 } from '@scure/btc-signer/utils.js'

import type { UtxoNetwork } from '../coin.constant'

import { getScriptAddress } from './utxo-address'

export function readStack(scriptSig: Uint8Array): unknown[] {
	try {
		return Script.decode(scriptSig)
	} catch {
		return []
	}
}

function isPublicKey(item: unknown): item is Uint8Array {
	if (!(item instanceof Uint8Array)) return false
	if (item.length === 33) return item[0] === 0x02 || item[0] === 0x03
	return item.length === 65 && item[0] === 0x04
}

/** The hash of the public key in a `[signature, public key]` stack. */
function findKeyHash(stack: readonly unknown[]): Uint8Array | null {
	const publicKey = stack[1]
	return stack.length === 2 && isPublicKey(publicKey)
		? hash160(publicKey)
		: null
}

function inferSpentScript(
	scriptSig: Uint8Array,
	witness: readonly Uint8Array[]
): Uint8Array | null {
	if (witness.length === 0) {
		const hash = findKeyHash(readStack(scriptSig))
		return hash && OutScript.encode({ type: 'pkh', hash })
	}
	const hash = findKeyHash(witness)
	if (!hash) return null
	const witnessScript = OutScript.encode({ type: 'wpkh', hash })
	return scriptSig.length === 0
		? witnessScript
		: OutScript.encode({ type: 'sh', hash: hash160(witnessScript) })
}

/** The address of a P2PKH, P2WPKH or P2SH-P2WPKH input; otherwise `null`. */
export function getInputAddress(
	network: UtxoNetwork,
	scriptSig: Uint8Array,
	witness: readonly Uint8Array[]
): string | null {
	const script = inferSpentScript(scriptSig, witness)
	return script && getScriptAddress(network, script)
}
