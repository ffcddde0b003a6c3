import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import serveStatic from 'serve-static'

import { runExpo } from '../../dev/server/run-expo'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dev/browser/dist')

/** Exports the preview once and serves it, unless `E2E_PREVIEW_URL` names a running one. */
export default async function setUpPreview(): Promise<
	(() => void) | undefined
> {
	if (process.env.E2E_PREVIEW_URL) return undefined

	// Only a development bundle contains React's warnings.
	const [exitCode] = await once(
		runExpo('browser', [
			'export',
			'--platform',
			'web',
			'--dev',
			'--no-minify',
			// Metro's default is one worker on a 2-core machine.
			'--max-workers',
			String(availableParallelism()),
			'--output-dir',
			OUTPUT_DIRECTORY
		]),
		'exit'
	)
	if (exitCode !== 0)
		throw new Error(`expo export exited with code ${exitCode}`)

	const serveFile = serveStatic(OUTPUT_DIRECTORY)
	const server = createServer((request, response) =>
		serveFile(request, response, () => response.writeHead(404).end())
	)
	await once(server.listen(0, '127.0.0.1'), 'listening')
	process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
	return () => void server.close()
}
