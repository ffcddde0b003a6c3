import { showChats } from './device-screens'
import { FAULTS } from './faults'
import { runAction } from './run-action'
import type { SimulatedDevice } from './simulated-device'
import type { EndFault, Simulation } from './simulation.type'
import { USER_ACTIONS } from './user-actions'

const STEP_COUNT = 10
/** A run uses a random subset of the faults, so that it repeats and combines them. */
const FAULT_SELECTION_COUNT = 8
const MAX_FAULT_COUNT_PER_STEP = 2
const MAX_FAULT_STEP_COUNT = 5
const SAME_DEVICE_PROBABILITY = 0.5
const MAX_PAUSES_MS = [300, 3000, 3000, 15_000]
/** Exceeds the 5 minutes after which an unconfirmed message fails. */
const LONG_PAUSE_MS = 330_000
const LONG_PAUSE_PROBABILITY = 0.015
const UNLOCK_TIME_MS = 50

/** A device that a fault has killed or locked stays so until a step chooses it. */
async function resumeDevice(
	{ network }: Simulation,
	device: SimulatedDevice
): Promise<void> {
	void device
		.unlockApp()
		.then(() => showChats(device))
		.catch(() => undefined)
	await network.advanceTime(UNLOCK_TIME_MS)
}

/** The action continues in the background, so it overlaps later actions and faults. */
function startAction(simulation: Simulation, device: SimulatedDevice): void {
	const { random } = simulation
	const { name, options } = random.drawItem(
		USER_ACTIONS.flatMap(({ listOptions, name, weight }) => {
			const options = listOptions(simulation, device)
			return Array.from(
				{ length: options.length > 0 ? weight : 0 },
				() => ({ name, options })
			)
		})
	)
	void runAction(simulation, device, name, random.drawItem(options))
}

function drawPauseMs({ random }: Simulation): number {
	return random.drawBoolean(LONG_PAUSE_PROBABILITY)
		? LONG_PAUSE_MS
		: random.drawInteger(0, random.drawItem(MAX_PAUSES_MS))
}

/** Runs the user actions under faults, then ends every fault. */
export async function runSteps(simulation: Simulation): Promise<void> {
	const { devices, network, random } = simulation
	const faults = Array.from({ length: FAULT_SELECTION_COUNT }, () =>
		random.drawItem(FAULTS)
	)
	const activeFaults: { lastStepIndex: number; endFault: EndFault }[] = []
	let device = random.drawItem(devices)
	for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
		if (!random.drawBoolean(SAME_DEVICE_PROBABILITY))
			device = random.drawItem(devices)
		await resumeDevice(simulation, device)
		for (
			let count = random.drawInteger(0, MAX_FAULT_COUNT_PER_STEP);
			count > 0;
			count--
		) {
			const endFault = random.drawItem(faults)(simulation, device)
			const lastStepIndex = Math.min(
				stepIndex + random.drawInteger(0, MAX_FAULT_STEP_COUNT - 1),
				STEP_COUNT - 1
			)
			if (endFault) activeFaults.push({ lastStepIndex, endFault })
		}
		if (device.findSession()) startAction(simulation, device)
		await network.advanceTime(drawPauseMs(simulation))
		for (const { endFault, lastStepIndex } of activeFaults)
			if (lastStepIndex === stepIndex) endFault()
	}
}
