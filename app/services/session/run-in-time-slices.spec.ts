import { runInTimeSlices } from './run-in-time-slices'
import { SessionClosedError } from './session-closed.error'
import { createSessionScope } from './session-scope'

/** Each step advances the clock by `stepDurationMs`; `events` lists the steps and the timers. */
function setUpSteps({ stepCount, stepDurationMs }) {
	const events = []
	let timeMs = 0
	const clock = {
		getMonotonicTimeMs: () => timeMs,
		scheduleTimeout(callback) {
			events.push('timer')
			void Promise.resolve().then(callback)
			return () => undefined
		}
	}
	const scope = createSessionScope({ clock })
	function* generateSteps() {
		for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
			events.push('step')
			timeMs += stepDurationMs
			yield
		}
		return 'result'
	}
	return { context: { clock, scope }, steps: generateSteps(), events }
}

it('resolves to the result of the steps', async () => {
	const { context, steps } = setUpSteps({ stepCount: 3, stepDurationMs: 5 })

	expect(await runInTimeSlices(context, steps)).toBe('result')
})

it('yields once the steps have used a time slice', async () => {
	const { context, steps, events } = setUpSteps({
		stepCount: 3,
		stepDurationMs: 4
	})

	await runInTimeSlices(context, steps)

	expect(events).toEqual(['step', 'step', 'timer', 'step'])
})

it('runs no step after the session has closed', async () => {
	const { context, steps, events } = setUpSteps({
		stepCount: 3,
		stepDurationMs: 8
	})

	const running = runInTimeSlices(context, steps)
	context.scope.close()

	await expect(running).rejects.toThrow(SessionClosedError)
	expect(events).toEqual(['step', 'timer'])
})
