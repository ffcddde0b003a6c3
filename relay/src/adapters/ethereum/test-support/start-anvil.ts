import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

/** Starts anvil with mainnet's chain id on a free loopback port. It mines only on request. */
export async function startAnvil() {
	// The wrapper runs the platform package's binary, so it needs no install script.
	const wrapperPath = require.resolve('@foundry-rs/anvil/bin.mjs')
	const child = spawn(
		process.execPath,
		[
			wrapperPath,
			'--host',
			'127.0.0.1',
			'--port',
			'0',
			'--chain-id',
			'1',
			'--no-mining'
		],
		{
			stdio: ['ignore', 'pipe', 'inherit']
		}
	)
	const closed = once(child, 'close')
	const url = await new Promise((resolve, reject) => {
		createInterface(child.stdout).on('line', line => {
			const address = /^Listening on (\S+)/.exec(line)?.[1]
			if (address) resolve(`http://${address}`)
		})
		closed.then(
			([exitCode]) =>
				reject(new Error(`anvil exited with code ${exitCode}`)),
			reject
		)
	})

	async function callRpc(method, ...params) {
		const response = await fetch(url, {
			method: 'POST',
			headers: { 'content-type': 'application/json' },
			body: JSON.stringify({ jsonrpc: '2.0', id: 1, method, params })
		})
		const { result, error } = await response.json()
		if (error) throw new Error(`${method} failed: ${error.message}`)
		return result
	}

	async function stop() {
		child.kill()
		await closed
	}

	return { url, callRpc, stop }
}
