import { fork } from 'node:child_process'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import type { SimulationResult } from './run-simulation'

const USAGE =
	'Usage: npm run simulate -- <seed count> [--first-seed 1] [--workers 1] [--trace]'
const PROGRESS_SEED_COUNT = 100

function parsePositiveInteger(name: string, text: string | undefined): number {
	if (text === undefined || !/^[1-9]\d{0,8}$/.test(text))
		throw new RangeError(
			`${name} must be a positive integer, not "${text ?? ''}"\n${USAGE}`
		)
	return Number(text)
}

function readOptions() {
	const { positionals, values } = parseArgs({
		allowPositionals: true,
		options: {
			'first-seed': { type: 'string', default: '1' },
			workers: { type: 'string', default: '1' },
			trace: { type: 'boolean', default: false }
		}
	})
	return {
		seedCount: parsePositiveInteger('seed count', positionals[0]),
		firstSeed: parsePositiveInteger('--first-seed', values['first-seed']),
		workerCount: parsePositiveInteger('--workers', values.workers),
		isTracing: values.trace
	}
}

/** Takes seeds from the shared `seeds` until it is empty. */
function runWorker(
	seeds: number[],
	onResult: (result: SimulationResult) => void
): Promise<void> {
	// As in a release build, the libraries then skip their development checks.
	const worker = fork(join(__dirname, 'simulation-worker.ts'), {
		env: { ...process.env, NODE_ENV: 'production' }
	})
	let seed: number | undefined

	function sendNextSeed(): void {
		seed = seeds.shift()
		if (seed === undefined) worker.disconnect()
		else worker.send(seed)
	}

	worker.on('message', (result: SimulationResult) => {
		onResult(result)
		sendNextSeed()
	})
	sendNextSeed()
	return new Promise((resolve, reject) => {
		worker.on('exit', exitCode =>
			seed === undefined
				? resolve()
				: reject(
						new Error(
							`seed ${seed}: the worker exited with code ${exitCode}`
						)
					)
		)
	})
}

async function runSeeds(): Promise<void> {
	const { firstSeed, isTracing, seedCount, workerCount } = readOptions()
	const seeds = Array.from(
		{ length: seedCount },
		(_value, index) => firstSeed + index
	)
	const totals = new Map<string, { count: number; seeds: number }>()
	let finishedCount = 0
	let violationCount = 0

	function handleResult({
		eventCounts,
		trace,
		violation
	}: SimulationResult): void {
		finishedCount += 1
		for (const [name, count] of Object.entries(eventCounts)) {
			const total = totals.get(name) ?? { count: 0, seeds: 0 }
			totals.set(name, {
				count: total.count + count,
				seeds: total.seeds + 1
			})
		}
		if (isTracing) console.log(trace.join('\n'))
		if (violation) {
			violationCount += 1
			console.error(violation)
		}
		if (finishedCount % PROGRESS_SEED_COUNT === 0)
			console.log(`${finishedCount} of ${seedCount} seeds`)
	}

	await Promise.all(
		Array.from({ length: Math.min(workerCount, seedCount) }, () =>
			runWorker(seeds, handleResult)
		)
	)
	console.table(
		Object.fromEntries(
			[...totals].sort(([first], [second]) => first.localeCompare(second))
		)
	)
	console.log(
		`Seeds ${firstSeed} to ${firstSeed + seedCount - 1}: ${violationCount} of ${finishedCount} violated an invariant.`
	)
	if (violationCount > 0) process.exitCode = 1
}

runSeeds().catch((error: unknown) => {
	console.error(error instanceof Error ? error.message : error)
	// The other workers exit when their IPC channels close.
	process.exit(1)
})
