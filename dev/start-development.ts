import { once } from 'node:events'
import { createServer } from 'node:net'
import { networkInterfaces } from 'node:os'
import path from 'node:path'

import { createAccountIdentity } from './accounts/account-identity'
import { startBots } from './bots/start-bots'
import { TEST_PIN } from './development.config'
import { persistChains, restoreChains } from './server/chain-file'
import { readPorts } from './server/read-ports'
import { type ProjectName, runExpo } from './server/run-expo'
import { TEST_LOGINS, seedTestLogins } from './server/seed-test-logins'
import { startControlServer } from './server/start-control-server'
import { createServerChains, startStandInRelay } from './server/start-stand-in'

const LOOPBACK_ADDRESS = '127.0.0.1'
const CHAIN_FILE_PATH = path.join(__dirname, '.state', 'chains.snapshot')

/** Metro listens on `localhost`, which can resolve to another address than the stand-in's. */
async function assertPortIsFree(
	variableName: string,
	port: number
): Promise<void> {
	for (const host of [LOOPBACK_ADDRESS, 'localhost']) {
		const server = createServer().listen(port, host)
		await once(server, 'listening').catch(
			(cause: NodeJS.ErrnoException) => {
				if (cause.code !== 'EADDRINUSE') throw cause
				throw new Error(
					`Port ${port} is in use. Stop the program that uses it, or set ${variableName} to another port.`
				)
			}
		)
		await once(server.close(), 'close')
	}
}

function findLanAddress(): string {
	const lanInterface = Object.values(networkInterfaces())
		.flat()
		.find(candidate => candidate?.family === 'IPv4' && !candidate.internal)
	const address = process.env.LAN_ADDRESS ?? lanInterface?.address
	if (!address)
		throw new Error(
			'This computer has no network address that a phone can reach. Join a network, or set LAN_ADDRESS.'
		)
	return address
}

function printInstructions(
	projectName: ProjectName,
	metroUrl: string,
	relayUrl: string
): void {
	console.log(
		projectName === 'browser'
			? `\nPreview:        ${metroUrl}`
			: `\nOpen in the development build: ${metroUrl}`
	)
	console.log(
		`Stand-in relay: ${relayUrl} (controls: npm run dev:control)\n\nTest logins`
	)
	for (const { name, description } of TEST_LOGINS) {
		const { address, passphrase } = createAccountIdentity(name)
		console.log(`\n  ${name} (${description}), ${address}\n  ${passphrase}`)
		if (projectName === 'browser')
			console.log(`  ${metroUrl}/?login=${name} (PIN ${TEST_PIN})`)
	}
	console.log(
		'\nThe first load builds the bundle and takes about a minute. Ctrl-C stops everything.\n'
	)
}

async function startDevelopment(projectName: ProjectName): Promise<void> {
	const ports = readPorts()
	for (const [variableName, port] of Object.entries(ports))
		await assertPortIsFree(variableName, port)
	const isPhone = projectName === 'phone'
	const address = isPhone ? findLanAddress() : LOOPBACK_ADDRESS

	const chains = createServerChains()
	if (!restoreChains(chains, CHAIN_FILE_PATH)) seedTestLogins(chains)
	const bots = startBots(chains)
	const stopPersisting = persistChains(chains, CHAIN_FILE_PATH)
	chains.resumeMining()
	const relay = await startStandInRelay(chains, {
		host: isPhone ? '0.0.0.0' : address,
		port: ports.STAND_IN_PORT
	})
	const controlServer = await startControlServer(
		{ chains, bots },
		ports.CONTROL_PORT
	)

	const relayUrl = `ws://${address}:${relay.port}`
	const metro = runExpo(
		projectName,
		[
			'start',
			'--port',
			String(ports.PREVIEW_PORT),
			...(isPhone ? ['--dev-client', '--lan'] : ['--localhost'])
		],
		{
			EXPO_PUBLIC_STAND_IN_URL: relayUrl,
			...(isPhone && { REACT_NATIVE_PACKAGER_HOSTNAME: address })
		}
	)
	for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
		process.on(signal, () => metro.kill())
	process.on('exit', () => metro.kill())
	printInstructions(
		projectName,
		`http://${isPhone ? address : 'localhost'}:${ports.PREVIEW_PORT}`,
		relayUrl
	)

	const [exitCode] = (await once(metro, 'exit')) as [number | null]
	chains.pauseMining()
	stopPersisting()
	controlServer.stop()
	await relay.stop()
	process.exitCode = metro.killed ? 0 : (exitCode ?? 0)
}

startDevelopment(process.argv[2] === 'phone' ? 'phone' : 'browser').catch(
	(error: Error) => {
		console.error(error.message)
		process.exit(1)
	}
)
