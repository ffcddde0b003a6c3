import { parsePassphrase } from '@sealpost/core'
import { ADM_MAINNET_NETHASH } from '@sealpost/relay'

const STATUS_TIMEOUT_MS = 10_000

async function fetchNethash(nodeUrl) {
	const response = await fetch(`${nodeUrl}/api/node/status`, {
		signal: AbortSignal.timeout(STATUS_TIMEOUT_MS)
	}).catch(cause => {
		throw new Error('the node at ADM_NODE_URL does not answer', { cause })
	})
	const status = await response.json().catch(() => null)
	if (!status?.network?.nethash)
		throw new Error('ADM_NODE_URL is not the URL of an ADAMANT node')
	return status.network.nethash
}

export function requireLiveVariables(environment) {
	if (environment.ADM_NODE_URL && environment.ADM_FUNDED_PASSPHRASE) return
	throw new Error(
		'test:live needs ADM_NODE_URL (a node of a private chain or the testnet) and ADM_FUNDED_PASSPHRASE (an account on it); see docs/development.md'
	)
}

export async function readLiveSettings(environment) {
	const { ADM_NODE_URL, ADM_FUNDED_PASSPHRASE, ADM_NETHASH } = environment
	const nodeUrl = ADM_NODE_URL.replace(/\/+$/, '')
	const nethash = await fetchNethash(nodeUrl)
	if (nethash === ADM_MAINNET_NETHASH)
		throw new Error(
			'ADM_NODE_URL is a mainnet node; test:live would spend real ADM'
		)
	if (ADM_NETHASH && ADM_NETHASH !== nethash)
		throw new Error(
			`ADM_NETHASH differs from the node's nethash ${nethash}`
		)
	return {
		nodeUrl,
		nethash,
		fundedPassphrase: parsePassphrase(ADM_FUNDED_PASSPHRASE)
	}
}
