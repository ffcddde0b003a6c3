import { bytesToHex } from '@noble/hashes/utils.js'
import {
	type AdmTransaction,
	type TransferClaimPayload,
	serializeMessagePayload
} from '@sealpost/core'

import { createAdmEntry } from '../../chains/adm/adm-entry'
import { listMessages } from '../device-screens'
import type { SimulatedDevice } from '../simulated-device'
import { BASE_AMOUNTS } from '../simulation.constant'
import type { Fault, Simulation } from '../simulation.type'

import { addInterceptor } from './frame-faults'

const HASH_BYTE_COUNT = 32
const SIGNATURE_BYTE_COUNT = 64

/**
 * Transactions that no node would accept. A correctly signed transaction with a
 * false height is not among them: the app has no block headers to check it against.
 */
function listForgeries(
	simulation: Simulation,
	device: SimulatedDevice
): AdmTransaction[] {
	const { forger, network, random, users } = simulation
	const victim = random.drawItem(users.filter(user => user !== device.user))
	const payment = forger.signMessage(device.user, {
		...serializeMessagePayload({ kind: 'text', text: 'forged' }),
		amount: BASE_AMOUNTS.ADM
	})
	const storedEntries = listMessages(device).flatMap(
		({ transactionId }) =>
			network.chains.ADM.ledger.findEntry(transactionId ?? '')?.entry ??
			[]
	)
	const forgeries: AdmTransaction[] = [
		{ ...payment, senderId: victim.address },
		{
			...payment,
			senderId: victim.address,
			senderPublicKey: bytesToHex(victim.publicKey)
		},
		{ ...payment, amount: payment.amount + 1 }
	]
	if (storedEntries.length === 0) return forgeries
	const entry = random.drawItem(storedEntries)
	const signSignature = bytesToHex(
		network.chains.crypto.getRandomBytes(SIGNATURE_BYTE_COUNT)
	)
	// A second signature changes the id and leaves the first signature valid.
	return [
		...forgeries,
		{ ...entry, amount: entry.amount + 1 },
		{ ...entry, signSignature }
	]
}

/** The relay pushes a forged transaction as confirmed, after its next frame. */
export const forgeMessage: Fault = (simulation, device) => {
	const removeInterceptor = addInterceptor(
		device,
		({ sender, text }, deliver) => {
			deliver(text)
			if (sender !== 'relay') return
			removeInterceptor()
			const entry = createAdmEntry(
				simulation.random.drawItem(listForgeries(simulation, device))
			)
			const height = simulation.network.chains.ADM.ledger.getHeight()
			const payload = {
				...entry,
				height,
				recipientPublicKey: null,
				blockTimestamp: entry.timestamp
			}
			simulation.recordEvent(
				'forged message',
				`${device.name} ${entry.id}`
			)
			deliver(
				JSON.stringify({
					type: 'tx',
					id: entry.id,
					coin: 'ADM',
					height,
					payload
				})
			)
		}
	)
	return removeInterceptor
}

type Claim = Pick<TransferClaimPayload, 'coin' | 'amount' | 'hash'>

/** Claims of an unknown hash, and of payments with another sender or recipient. */
function listForeignClaims(
	{ forger, network, observer }: Simulation,
	{ user }: SimulatedDevice
): Claim[] {
	const unknownHash = bytesToHex(
		network.chains.crypto.getRandomBytes(HASH_BYTE_COUNT)
	)
	const claims = observer
		.listMinedTransactions()
		.flatMap(({ id: hash, coin, from, to, amount }) =>
			coin !== 'ADM' &&
			(from === forger.getCoinAddress(coin)) !==
				(to === user.getCoinAddress(coin))
				? [{ coin, amount: String(amount), hash }]
				: []
		)
	return [
		...claims,
		{ coin: 'BTC', amount: String(BASE_AMOUNTS.BTC), hash: unknownHash }
	]
}

/** Claims of the forger's payments to the user, with another amount or coin. */
function listAlteredClaims(
	{ forger, observer }: Simulation,
	{ user }: SimulatedDevice
): Claim[] {
	return observer
		.listMinedTransactions()
		.flatMap(({ id: hash, coin, from, to, amount }): Claim[] => {
			if (
				coin === 'ADM' ||
				from !== forger.getCoinAddress(coin) ||
				to !== user.getCoinAddress(coin)
			)
				return []
			const inflatedClaim = { coin, amount: String(amount + 1n), hash }
			return coin === 'ETH'
				? [
						inflatedClaim,
						{ coin: 'USDT', amount: String(amount), hash }
					]
				: [inflatedClaim]
		})
}

export const sendFalseClaim: Fault = (simulation, device) => {
	const listClaims = simulation.random.drawItem([
		listForeignClaims,
		listAlteredClaims
	])
	const claim = simulation.random.drawItem(listClaims(simulation, device))
	simulation.recordEvent(
		'false claim',
		`${device.user.name} ${JSON.stringify(claim)}`
	)
	simulation.forger.sendPayload(device.user, {
		kind: 'transfer_claim',
		...claim,
		comment: ''
	})
}
