import { type InitialState, createInitialState } from './create-initial-state'
import { runSimulation } from './run-simulation'

const QUICK_SEEDS = [1, 2, 3, 4, 5, 10]

let initialState: InitialState

beforeAll(async () => {
	initialState = await createInitialState()
})

// Outside a release build, redux-persist prints each write failure that a run injects.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation())
afterEach(() => jest.restoreAllMocks())

it.each(QUICK_SEEDS)('seed %d violates no invariant', async seed => {
	const { violation } = await runSimulation(initialState, seed)

	expect(violation).toBeNull()
})

it('repeats the same events and frames for the same seed', async () => {
	const firstResult = await runSimulation(initialState, 1)

	expect(await runSimulation(initialState, 1)).toEqual(firstResult)
})
