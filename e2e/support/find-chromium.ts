import { existsSync } from 'node:fs'
import path from 'node:path'

const EXECUTABLE_NAMES = [
	'chromium',
	'chromium-browser',
	'google-chrome',
	'google-chrome-stable'
]

/** `CHROMIUM_PATH`, or the first Chromium on `PATH`. Without either, Playwright uses its own download. */
export function findChromium(): string | undefined {
	const directories = (process.env.PATH ?? '').split(path.delimiter)
	const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
		directories.map(directory => path.join(directory, name))
	)
	return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync)
}
