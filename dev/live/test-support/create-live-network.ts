import {
	PASSPHRASE_ENTROPY_BYTE_COUNT,
	calculateTransactionId,
	convertToAdmTimestamp,
	deriveMessagingKeys,
	generatePassphrase,
	signAdmTransfer
} from '@sealpost/core'
import { createNodeAdapterFactory, startRelayServer } from '@sealpost/relay'
import { mnemonicToSeedSync } from 'bip39'
import { randomBytes } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 50
const DEFAULT_TIMEOUT_MS = 60_000

/** Resolves to the first truthy value of `getValue`, in real time. */
export async function waitUntil(getValue, timeoutMs = DEFAULT_TIMEOUT_MS) {
	const deadlineMs = Date.now() + timeoutMs
	while (Date.now() < deadlineMs) {
		const value = await getValue()
		if (value) return value
		await sleep(POLL_INTERVAL_MS)
	}
	throw new Error(
		`condition is still false after ${timeoutMs} ms: ${getValue}`
	)
}

function createAccount(
	passphrase = generatePassphrase(randomBytes(PASSPHRASE_ENTROPY_BYTE_COUNT))
) {
	const seed = new Uint8Array(mnemonicToSeedSync(passphrase))
	return { passphrase, ...deriveMessagingKeys(seed) }
}

/** Production relay servers in front of the node of `settings`. */
export function createLiveNetwork({ nodeUrl, nethash, fundedPassphrase }) {
	const createAdapter = createNodeAdapterFactory({
		admNethash: nethash,
		// The relays listen on loopback, and `nodeUrl` is the only custom node that a test names.
		allowedPrivateRanges: ['0.0.0.0/0', '::/0']
	})
	const node = { network: 'ADM', url: nodeUrl }
	const adapter = createAdapter({ ...node, isCustom: false })
	const funder = createAccount(fundedPassphrase)
	const relays = []
	const createSignal = () => AbortSignal.timeout(DEFAULT_TIMEOUT_MS)

	const queryNode = (method, params) =>
		adapter.queryHandlers[method]({ coin: 'ADM', params }, createSignal())
	const broadcastTransaction = transaction =>
		adapter.broadcastTransaction(
			JSON.stringify(transaction),
			createSignal()
		)

	async function fetchTimestamp() {
		return convertToAdmTimestamp(
			(await adapter.getStatus(createSignal())).timeMs
		)
	}

	/** Resolves when a block includes `transaction`. */
	async function confirmTransaction(transaction) {
		const id = calculateTransactionId(transaction)
		await broadcastTransaction(transaction)
		await waitUntil(
			async () =>
				(await queryNode('transaction', { id })).transaction?.height
		)
	}

	return {
		node,
		queryNode,
		broadcastTransaction,
		confirmTransaction,
		fetchTimestamp,
		/** Resolves to the relay's URL. */
		async startRelay(options = {}) {
			const relay = await startRelayServer({
				nodes: [node],
				createAdapter,
				host: '127.0.0.1',
				port: 0,
				getRates: () => [],
				...options
			})
			relays.push(relay)
			return `ws://127.0.0.1:${relay.port}`
		},
		/** A random account, so that a second run on one chain starts without history. */
		async createFundedAccount(amount) {
			const account = createAccount()
			const { address } = account
			await broadcastTransaction(
				signAdmTransfer({
					keys: funder,
					timestamp: await fetchTimestamp(),
					recipientAddress: address,
					amount
				})
			)
			await waitUntil(
				async () =>
					(await queryNode('balance', { address })).confirmed !== '0'
			)
			return account
		},
		stop: () => Promise.all(relays.map(relay => relay.stop()))
	}
}
