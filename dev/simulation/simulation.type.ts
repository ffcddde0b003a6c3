import type { ScriptedAccount } from '../accounts/scripted-account'
import type { TestNetwork } from '../testing/create-test-network'

import type { ChainObserver } from './chain-observer'
import type { User } from './create-initial-state'
import type { Random } from './create-random'
import type { OrderLog } from './order-log'
import type { SimulatedDevice } from './simulated-device'

/** The state of one run. */
export interface Simulation {
	random: Random
	network: TestNetwork
	users: readonly User[]
	forger: ScriptedAccount
	devices: readonly SimulatedDevice[]
	observer: ChainObserver
	orders: OrderLog
	/** Programming errors that an action threw. As refusals they would hide that the action never works. */
	unexpectedErrors: Error[]
	/** Counts an action or a fault that has taken effect, and adds it to the trace. */
	recordEvent(name: string, detail?: string): void
}

export type EndFault = () => void

/** Starts a fault. A lasting fault returns the function that ends it. */
export type Fault = (
	simulation: Simulation,
	device: SimulatedDevice
) => EndFault | void

/** Returns a description of the first violation, or `undefined` when the invariant holds. */
export type Invariant = (simulation: Simulation) => string | undefined
