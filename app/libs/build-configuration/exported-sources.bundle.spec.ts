import { readFileSync } from 'node:fs'
import path from 'node:path'

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../../dist')
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f'

const readExportedFile = relativePath =>
	readFileSync(path.join(EXPORT_DIRECTORY, relativePath))

describe.each(['android', 'ios'])('%s bundle', platform => {
	const bundlePath = JSON.parse(readExportedFile('metadata.json'))
		.fileMetadata[platform].bundle
	const { sources } = JSON.parse(readExportedFile(`${bundlePath}.map`))

	it('is Hermes bytecode', () => {
		expect(readExportedFile(bundlePath).toString('hex', 0, 8)).toBe(
			HERMES_BYTECODE_MAGIC
		)
	})

	it('contains the device adapters', () => {
		expect(sources).toContain(
			'/app/libs/device/create-device-dependencies.ts'
		)
	})

	it('contains nothing from dev/, the relay or test code', () => {
		const ownSources = sources.filter(
			source => !source.includes('/node_modules/')
		)

		expect(
			ownSources.filter(source =>
				/^\/(bench|dev|e2e|relay)\/|\/(fixtures|test-support)\/|\.spec\./.test(
					source
				)
			)
		).toEqual([])
	})

	it('contains no library of the browser preview', () => {
		expect(
			sources.filter(source =>
				/\/node_modules\/(react-native-web|react-dom|sql\.js)\//.test(
					source
				)
			)
		).toEqual([])
	})
})
