import type { Invariant, Simulation } from '../simulation.type'

import { findDivergentHistory } from './find-divergent-history'
import { findLostOrder } from './find-lost-order'
import { createPendingInvariant } from './find-pending-item'
import { findRepeatedOrder } from './find-repeated-order'
import { findUnverifiedItem } from './find-unverified-item'
import { findWrongBalance } from './find-wrong-balance'

/** Checks the five invariants that hold once the faults have stopped. */
export function findFinalViolation(
	simulation: Simulation,
	options: { hasUnseenTimeoutElapsed: boolean }
): string | undefined {
	const invariants: [title: string, invariant: Invariant][] = [
		['an accepted message disappeared', findLostOrder],
		[
			'a message or payment was sent twice without a user action',
			findRepeatedOrder
		],
		[
			'an item stays pending after the faults stopped',
			createPendingInvariant(options)
		],
		[
			'the devices do not have the same history in the same order',
			findDivergentHistory
		],
		["a balance differs from the chain's", findWrongBalance]
	]
	for (const [title, findViolation] of invariants) {
		const violation = findViolation(simulation)
		if (violation) return `${title}: ${violation}`
	}
	return undefined
}

/** Checks the sixth invariant after every change of a store, and returns a getter of its first violation. */
export function monitorConfirmations(
	simulation: Simulation
): () => string | undefined {
	let violation: string | undefined
	for (const device of simulation.devices)
		device.subscribeToState(() => {
			violation ??= findUnverifiedItem(simulation, device)
		})
	return () =>
		violation && `an unverified item shows as confirmed: ${violation}`
}
