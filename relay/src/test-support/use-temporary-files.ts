import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Gives each test its own directory, which is removed after the test. */
export function useTemporaryFiles() {
	let directory
	beforeEach(() => {
		directory = mkdtempSync(join(tmpdir(), 'sealpost-relay-'))
	})
	afterEach(() => rmSync(directory, { recursive: true }))

	const getPath = name => join(directory, name)
	function writeJson(name, value) {
		writeFileSync(getPath(name), JSON.stringify(value))
		return getPath(name)
	}
	return { getPath, writeJson }
}
