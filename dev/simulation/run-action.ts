import type { SimulatedDevice } from './simulated-device'
import type { Simulation } from './simulation.type'
import type { ActionOption } from './user-actions'

/** Records the start and the outcome of `runOption`, and never rejects. */
export async function runAction(
	{ recordEvent, unexpectedErrors }: Simulation,
	device: SimulatedDevice,
	name: string,
	runOption: ActionOption
): Promise<void> {
	recordEvent(`action: ${name}`, device.name)
	try {
		await runOption()
		recordEvent(`action: ${name} (accepted)`, device.name)
	} catch (error) {
		if (error instanceof TypeError || error instanceof ReferenceError)
			unexpectedErrors.push(error)
		recordEvent(
			'action refused or interrupted',
			`${name} on ${device.name}: ${error}`
		)
	}
}
