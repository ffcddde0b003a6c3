import { createInitialState } from './create-initial-state'
import { runSimulation } from './run-simulation'

// A child process of main.ts. It answers each seed that it receives with the result.
const initialStatePromise = createInitialState()

process.on('message', async (seed: number) => {
	process.send?.(await runSimulation(await initialStatePromise, seed))
})
