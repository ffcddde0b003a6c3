import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { text as readText } from 'node:stream/consumers'

import { connectSocket } from './test-support/connect-socket'
import { useTemporaryFiles } from './test-support/use-temporary-files'

const { writeJson } = useTemporaryFiles()

let relayProcess
afterEach(() => relayProcess.kill('SIGKILL'))

function spawnRelay(environment) {
	relayProcess = spawn(
		process.execPath,
		['--import', 'tsx', join(__dirname, 'main.ts')],
		{
			env: {
				PATH: process.env.PATH,
				NODES_FILE: writeJson('nodes.json', []),
				PORT: '0',
				...environment
			}
		}
	)
}

async function waitUntilListening() {
	const [logLine] = await once(createInterface(relayProcess.stdout), 'line')
	return JSON.parse(logLine)
}

it('exits with one line that names an invalid setting', async () => {
	spawnRelay({ PORT: 'http' })

	const [errorText, [exitCode]] = await Promise.all([
		readText(relayProcess.stderr),
		once(relayProcess, 'exit')
	])

	expect(errorText).toBe(
		'Cannot start the relay: PORT: must be an integer from 0 to 65535\n'
	)
	expect(exitCode).toBe(1)
})

it('serves metrics on their own port', async () => {
	spawnRelay({ METRICS_PORT: '0' })
	const { port, metricsPort } = await waitUntilListening()
	await (await connectSocket(port)).sendPing()

	const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`)

	expect(await response.text()).toContain('\nrelay_connections 1\n')
})

it('closes its sockets with 1001 and exits with 0 on SIGTERM', async () => {
	spawnRelay({ METRICS_PORT: '0' })
	const client = await connectSocket((await waitUntilListening()).port)

	relayProcess.kill('SIGTERM')

	expect(
		await Promise.all([client.closeCode, once(relayProcess, 'exit')])
	).toEqual([1001, [0, null]])
})
