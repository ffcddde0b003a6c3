import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import initSqlJs from 'sql.js'

import { version } from '../../package.json'
import {
	type DatabaseFile,
	createSqlJsDatabaseStorage
} from '../device/sql-js-database'
import { createTestDevice } from '../testing/create-test-device'
import { createTestNetwork } from '../testing/create-test-network'

import {
	DATABASE_FILE_NAME,
	FIXTURES_DIRECTORY,
	STORAGE_FILE_NAME,
	type StoredItems,
	addRealScrypt
} from './fixture-format'
import { populateDevice } from './populate-device'

async function captureStoredData(): Promise<{
	items: StoredItems
	databaseBytes: Uint8Array
}> {
	const savedFiles: { latest: DatabaseFile | null } = { latest: null }
	const databaseStorage = createSqlJsDatabaseStorage({
		sqlJs: await initSqlJs(),
		saveFile: async file => void (savedFiles.latest = file)
	})
	const network = await createTestNetwork()
	const account = network.createFundedAccount('alice')
	const device = await createTestDevice(network, {
		account,
		overrides: {
			databaseStorage,
			crypto: addRealScrypt(network.chains.crypto)
		}
	})

	await populateDevice(network, device, account)
	await device.lock()
	await network.advanceTime(1000)
	network.stop()

	if (!savedFiles.latest) throw new Error('the device saved no database')
	const items = {
		secureStorage: Object.fromEntries(device.standIns.secureStorage.items),
		keyValueStorage: Object.fromEntries(
			device.standIns.keyValueStorage.items
		),
		databaseKeyHash: savedFiles.latest.keyHash
	}
	return { items, databaseBytes: savedFiles.latest.bytes }
}

async function writeFixture(): Promise<void> {
	const { items, databaseBytes } = await captureStoredData()
	const outputDirectory = path.join(FIXTURES_DIRECTORY, version)
	// Without `recursive`, this fails rather than replace the fixture of a release.
	mkdirSync(outputDirectory)
	writeFileSync(
		path.join(outputDirectory, STORAGE_FILE_NAME),
		`${JSON.stringify(items, null, '\t')}\n`
	)
	writeFileSync(path.join(outputDirectory, DATABASE_FILE_NAME), databaseBytes)
	console.log(`Wrote ${path.relative(process.cwd(), outputDirectory)}`)
}

void writeFixture()
