import type { SimulatedDevice } from '../simulated-device'
import type { Fault, Simulation } from '../simulation.type'

/** Exceeds the statements and frames of one transfer, from its quote to its broadcast. */
const MAX_OPERATION_COUNT = 80
const MAX_FAILED_WRITE_COUNT = 4
const MAX_CLOCK_ERROR_HOURS = 12
const HOUR_MS = 3_600_000

/** A fault that interrupts the device at a random one of its next operations. */
function createInterruption(
	name: string,
	interruptDevice: (device: SimulatedDevice, simulation: Simulation) => void
): Fault {
	return (simulation, device) =>
		device.countdown.scheduleCallback(
			simulation.random.drawInteger(1, MAX_OPERATION_COUNT),
			() => {
				simulation.recordEvent(name, device.name)
				interruptDevice(device, simulation)
			}
		)
}

export const killApp = createInterruption('app kill', ({ app }) => app.kill())

export const lockApp = createInterruption(
	'lock',
	({ app }) => void app.runtime.services.account.lockAccount()
)

export const dropSocket = createInterruption('dropped socket', ({ app }) =>
	app.link.dropSockets()
)

export const failStorageWrites: Fault = (simulation, device) => {
	const { databaseStorage, keyValueStorage, secureStorage } =
		device.app.standIns
	const storage = simulation.random.drawItem([
		databaseStorage,
		databaseStorage,
		databaseStorage,
		keyValueStorage,
		secureStorage
	])
	const writeCount = simulation.random.drawInteger(1, MAX_FAILED_WRITE_COUNT)
	const cancelInterruption = createInterruption('storage write failure', () =>
		storage.failOperations('write', writeCount)
	)(simulation, device)
	return () => {
		cancelInterruption?.()
		storage.clearFailures()
	}
}

export const disconnectDevice: Fault = ({ recordEvent }, { app, name }) => {
	recordEvent('offline', name)
	app.setOnline(false)
	return () => app.setOnline(true)
}

/** It never ends: the invariants must hold on a device whose clock stays wrong. */
export const offsetClock: Fault = ({ random, recordEvent }, { app, name }) => {
	const hourCount =
		random.drawItem([-1, 1]) * random.drawInteger(1, MAX_CLOCK_ERROR_HOURS)
	recordEvent('wrong clock', `${name} by ${hourCount} h`)
	app.standIns.clock.setWallTimeOffset(hourCount * HOUR_MS)
}
