import { SessionClosedError } from './session-closed.error'
import type { SessionContext } from './session-context.type'

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8

/**
 * Runs `steps` to its end, and yields to the UI after each time slice. No step
 * runs after the session has closed, because closing zeroes the keys.
 */
export async function runInTimeSlices<Result>(
	{ clock, scope }: Pick<SessionContext, 'clock' | 'scope'>,
	steps: Iterator<void, Result>
): Promise<Result> {
	let sliceStartMs = clock.getMonotonicTimeMs()
	for (;;) {
		if (scope.isClosed()) throw new SessionClosedError()
		const step = steps.next()
		if (step.done) return step.value
		if (clock.getMonotonicTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
			await scope.waitForDelay(0)
			sliceStartMs = clock.getMonotonicTimeMs()
		}
	}
}
