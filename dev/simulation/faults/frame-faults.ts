import type { FrameInterceptor } from '../../testing/device-link'
import type { SimulatedDevice } from '../simulated-device'
import type { EndFault, Fault, Simulation } from '../simulation.type'

const FRAME_FAULT_PROBABILITY = 0.2
/** Exceeds the app's 30 s reply timeout. */
const MAX_DELAY_MS = 40_000
const SHORT_DELAY_MS = 3000

export function addInterceptor(
	{ interceptors }: SimulatedDevice,
	interceptor: FrameInterceptor
): EndFault {
	interceptors.add(interceptor)
	return () => void interceptors.delete(interceptor)
}

function deliverLater({ random }: Simulation, deliverFrame: () => void): void {
	setTimeout(
		deliverFrame,
		random.drawInteger(1, random.drawItem([SHORT_DELAY_MS, MAX_DELAY_MS]))
	)
}

/** A fault that affects a share of the frames in both directions. */
function createFrameFault(
	name: string,
	handleFrame: (
		simulation: Simulation,
		device: SimulatedDevice,
		deliverFrame: () => void,
		frameType: string
	) => void
): Fault {
	return (simulation, device) =>
		addInterceptor(device, ({ sender, text }, deliver) => {
			if (!simulation.random.drawBoolean(FRAME_FAULT_PROBABILITY))
				return deliver(text)
			simulation.recordEvent(
				name,
				`${device.name}, from the ${sender}: ${text.slice(0, 100)}`
			)
			handleFrame(
				simulation,
				device,
				() => deliver(text),
				JSON.parse(text).type
			)
		})
}

export const loseFrames = createFrameFault(
	'lost frame',
	(_simulation, device) => {
		device.hasLostFrames = true
	}
)

export const delayFrames = createFrameFault(
	'late frame',
	(simulation, device, deliverFrame, frameType) => {
		// A real socket keeps its order, so a balance query never overtakes the subscription before it.
		// Here it can, which amounts to losing the pushes between the two.
		if (frameType === 'subscribe') device.hasLostFrames = true
		deliverLater(simulation, deliverFrame)
	}
)

export const repeatFrames = createFrameFault(
	'repeated frame',
	(simulation, _device, deliverFrame) => {
		deliverFrame()
		deliverLater(simulation, deliverFrame)
	}
)

export const loseAcknowledgements: Fault = ({ recordEvent }, device) =>
	addInterceptor(device, ({ text }, deliver) => {
		if (JSON.parse(text).type === 'ack')
			recordEvent('lost ack', device.name)
		else deliver(text)
	})
