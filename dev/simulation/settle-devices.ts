import { UNSEEN_TIMEOUT_MS } from '@/services/transfers/transfer.constant'

import { watchWallet } from '@/store/wallets/wallets.thunk'

import { listTransfers, showChats, showWallets } from './device-screens'
import { findFinalViolation } from './invariants'
import { isAwaitingUnseenTimeout } from './invariants/find-pending-item'
import { runAction } from './run-action'
import { SIMULATED_COINS, SIMULATED_NETWORKS } from './simulation.constant'
import type { Simulation } from './simulation.type'
import { listResumptions } from './user-actions'

const CHECK_INTERVAL_MS = 20_000
/** Lets every late frame arrive and every unanswered request time out. */
const MIN_SETTLING_TIME_MS = 60_000
/** A claim retries after at most 10 minutes and can then time out after 5. */
const MAX_SETTLING_TIME_MS = 20 * 60_000

export async function unlockDevices({
	devices,
	network
}: Simulation): Promise<void> {
	for (const device of devices) {
		await network.awaitResult(device.unlockApp())
		await network.awaitResult(showChats(device))
	}
}

/**
 * The app reads a coin's balance after a push, a reconnection or a poll of the
 * open wallet. Only the poll can replace a frame that an open socket has lost.
 */
function watchWalletsAfterLoss({ devices }: Simulation): void {
	for (const { app, hasLostFrames } of devices)
		if (hasLostFrames)
			for (const coin of SIMULATED_COINS) app.dispatch(watchWallet(coin))
}

/** A transfer on hold stays pending until its sender acts. One resumption fills one missing nonce. */
async function resumeBlockedTransfers(simulation: Simulation): Promise<void> {
	for (const device of simulation.devices) {
		const [resumeTransfer] = listResumptions(simulation, device)
		if (resumeTransfer)
			await simulation.network.awaitResult(
				runAction(
					simulation,
					device,
					'resumption after the faults',
					resumeTransfer
				),
				MAX_SETTLING_TIME_MS
			)
	}
}

function hasPoolTransactions({ network }: Simulation): boolean {
	return SIMULATED_NETWORKS.some(name => network.chains[name].pool.size > 0)
}

/** Resolves to the violation that remains after `MAX_SETTLING_TIME_MS`, or to `undefined`. */
async function waitForInvariants(
	simulation: Simulation,
	options: { hasUnseenTimeoutElapsed: boolean }
): Promise<string | undefined> {
	const { devices, network } = simulation
	for (let elapsedMs = CHECK_INTERVAL_MS; ; elapsedMs += CHECK_INTERVAL_MS) {
		await network.advanceTime(CHECK_INTERVAL_MS)
		for (const device of devices)
			await network.awaitResult(
				Promise.all([showChats(device), showWallets(device)]),
				MAX_SETTLING_TIME_MS
			)
		await resumeBlockedTransfers(simulation)
		if (elapsedMs >= MAX_SETTLING_TIME_MS)
			return findFinalViolation(simulation, options)
		if (
			elapsedMs >= MIN_SETTLING_TIME_MS &&
			!hasPoolTransactions(simulation) &&
			!findFinalViolation(simulation, options)
		)
			return undefined
	}
}

/** Nothing has a timer while the devices are locked and the relays stopped, so the hours cost no CPU time. */
async function skipUnseenTimeout(simulation: Simulation): Promise<void> {
	const { devices, network } = simulation
	for (const { app } of devices) await app.lock()
	for (const relay of network.relays) relay.stop()
	network.chains.pauseMining()
	await network.advanceTime(UNSEEN_TIMEOUT_MS)
	network.chains.resumeMining()
	await network.awaitResult(
		Promise.all(network.relays.map(relay => relay.start()))
	)
	await unlockDevices(simulation)
}

/** Waits for the invariants without restarting a running app, which would repair a stuck task. */
export async function settleDevices(
	simulation: Simulation
): Promise<string | undefined> {
	await unlockDevices(simulation)
	watchWalletsAfterLoss(simulation)
	const violation = await waitForInvariants(simulation, {
		hasUnseenTimeoutElapsed: false
	})
	const hasUnseenTransfer = simulation.devices.some(device =>
		listTransfers(device).some(transfer =>
			isAwaitingUnseenTimeout(simulation, device, transfer)
		)
	)
	if (violation || !hasUnseenTransfer) return violation
	await skipUnseenTimeout(simulation)
	return waitForInvariants(simulation, { hasUnseenTimeoutElapsed: true })
}
