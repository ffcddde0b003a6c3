import { createHash } from 'node:crypto'

import { createScriptedAccount } from '../accounts/scripted-account'
import {
	type TestNetwork,
	createTestNetwork
} from '../testing/create-test-network'

import { createChainObserver } from './chain-observer'
import type { InitialState } from './create-initial-state'
import { createRandom } from './create-random'
import { monitorConfirmations } from './invariants'
import { createOrderLog } from './order-log'
import { runSteps } from './run-steps'
import { settleDevices, unlockDevices } from './settle-devices'
import { type SimulatedDevice, createSimulatedDevice } from './simulated-device'
import { DEVICE_USER_NAMES } from './simulation.constant'
import type { Simulation } from './simulation.type'

export interface SimulationResult {
	seed: number
	/** Names the seed, the invariant and the item; `null` when all invariants held. */
	violation: string | null
	eventCounts: Record<string, number>
	/** One line for each action and fault, with its time. */
	trace: string[]
	/** A hash of every frame, which is equal for equal runs. */
	frameDigest: string
}

/** Idle time costs CPU for each block and poll, so both are rarer than in other tests. */
function createNetwork(
	{ chainSnapshots }: InitialState,
	seed: number
): Promise<TestNetwork> {
	return createTestNetwork({
		seed: `network/${seed}`,
		relayCount: 2,
		relayIntervals: { blockPollMs: 10_000, healthCheckMs: 30_000 },
		chainOptions: {
			ADM: { blockIntervalMs: 5000 },
			BTC: { blockIntervalMs: 40_000 },
			ETH: { blockIntervalMs: 8000 },
			DOGE: { blockIntervalMs: 20_000 },
			DASH: { blockIntervalMs: 30_000 }
		},
		prepareChains(chains) {
			for (const [name, snapshot] of chainSnapshots)
				chains.getChain(name).restoreSnapshot(snapshot)
		}
	})
}

async function createDevices(
	network: TestNetwork,
	initialState: InitialState
): Promise<SimulatedDevice[]> {
	const devices: SimulatedDevice[] = []
	for (const [index, userName] of DEVICE_USER_NAMES.entries()) {
		const user = initialState.users.find(({ name }) => name === userName)
		if (!user)
			throw new RangeError(`initialState has no user "${userName}"`)
		devices.push(
			await createSimulatedDevice(network, initialState, {
				name: `${userName}-${index + 1}`,
				user
			})
		)
	}
	return devices
}

async function findViolation(
	simulation: Simulation
): Promise<string | undefined> {
	const getConfirmationViolation = monitorConfirmations(simulation)
	await unlockDevices(simulation)
	await runSteps(simulation)
	const finalViolation = await settleDevices(simulation)
	const [unexpectedError] = simulation.unexpectedErrors
	if (unexpectedError) throw unexpectedError
	return getConfirmationViolation() ?? finalViolation
}

function hashFrames(devices: readonly SimulatedDevice[]): string {
	const hash = createHash('sha256')
	for (const { app } of devices)
		for (const { text } of app.link.frames) hash.update(text)
	return hash.digest('hex')
}

/** It replaces the global timers until it settles, so runs in one process must not overlap. */
export async function runSimulation(
	initialState: InitialState,
	seed: number
): Promise<SimulationResult> {
	const network = await createNetwork(initialState, seed)
	const startTimeMs = Date.now()
	const eventCounts: Record<string, number> = {}
	const trace: string[] = []
	try {
		const devices = await createDevices(network, initialState)
		const violation = await findViolation({
			random: createRandom(`steps/${seed}`),
			network,
			users: initialState.users,
			forger: createScriptedAccount(network.chains, initialState.forger),
			devices,
			observer: createChainObserver(network.chains, initialState.users),
			orders: createOrderLog(),
			unexpectedErrors: [],
			recordEvent(name, detail = '') {
				eventCounts[name] = (eventCounts[name] ?? 0) + 1
				trace.push(`${Date.now() - startTimeMs} ms\t${name}\t${detail}`)
			}
		}).catch(
			(error: unknown) =>
				`the run threw ${error instanceof Error ? error.stack : error}`
		)
		return {
			seed,
			violation: violation ? `seed ${seed}: ${violation}` : null,
			eventCounts,
			trace,
			frameDigest: hashFrames(devices)
		}
	} finally {
		network.stop()
	}
}
