import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

const HOST = '127.0.0.1'
const STARTUP_TIMEOUT_MS = 45_000
const POLL_INTERVAL_MS = 100

const ISOLATION_FLAGS = [
	'-regtest',
	'-listen=0',
	'-connect=0',
	'-dnsseed=0',
	'-dns=0',
	'-discover=0',
	'-upnp=0',
	'-listenonion=0',
	'-networkactive=0',
	`-rpcbind=${HOST}`,
	`-rpcallowip=${HOST}`
]
const BITCOIN_POLICY_FLAGS = [
	'-acceptnonstdtxn=0',
	'-dustrelayfee=0.00003',
	'-minrelaytxfee=0.00001',
	'-incrementalrelayfee=0.00001',
	'-mempoolreplacement=1',
	'-vbparams=mweb:-2:0'
]

// litecoind does not report the port that the system assigns for port 0.
async function findFreePort() {
	const server = createServer().listen(0, HOST)
	await once(server, 'listening')
	const { port } = server.address() as { port: number }
	await once(server.close(), 'close')
	return port
}

/** Starts a Bitcoin Core fork with Bitcoin's policy, no peers and an empty chain. */
export async function startLitecoind() {
	const dataDirectory = await mkdtemp(join(tmpdir(), 'sealpost-regtest-'))
	const port = await findFreePort()
	const nodeProcess = spawn(
		'litecoind',
		[
			...ISOLATION_FLAGS,
			...BITCOIN_POLICY_FLAGS,
			`-datadir=${dataDirectory}`,
			`-rpcport=${port}`,
			'-rpcuser=test',
			'-rpcpassword=test',
			'-disablewallet',
			'-printtoconsole=0'
		],
		{ stdio: ['ignore', 'ignore', 'inherit'] }
	)
	await once(nodeProcess, 'spawn')
	const exit = once(nodeProcess, 'exit')

	async function callMethod(method: string, ...params: unknown[]) {
		const response = await fetch(`http://${HOST}:${port}`, {
			method: 'POST',
			headers: { authorization: `Basic ${btoa('test:test')}` },
			body: JSON.stringify({ method, params })
		})
		const { result, error } = await response.json()
		if (error) throw new Error(`${method} failed: ${error.message}`)
		return result
	}

	async function stopNode() {
		nodeProcess.kill()
		await exit
		await rm(dataDirectory, { recursive: true })
	}

	const deadline = Date.now() + STARTUP_TIMEOUT_MS
	while ((await callMethod('getblockcount').catch(() => null)) === null) {
		if (nodeProcess.exitCode !== null || Date.now() > deadline) {
			await stopNode()
			throw new Error(`litecoind did not answer on port ${port}`)
		}
		await sleep(POLL_INTERVAL_MS)
	}
	return { callMethod, stopNode }
}
