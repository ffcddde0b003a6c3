import { readFileSync } from 'node:fs'

import { startHttpStub } from '../test-support/start-http-stub'
import { useTemporaryFiles } from '../test-support/use-temporary-files'

import { openRateTable } from './rate-table'

const { getPath, writeJson } = useTemporaryFiles()
const createRow = (coin, usdPrice, fetchedAt = '2024-01-01T00:00:00Z') => ({
	coin,
	usdPrice,
	fiat: 'USD',
	fiatPerUsd: '1',
	fetchedAt
})
const SOURCE_REPLY = {
	success: true,
	last_updated: 1_735_725_600_000,
	result: { 'BTC/USD': 9 }
}
const SOURCE_ROW = createRow('BTC', '9', '2025-01-01T10:00:00.000Z')

let table
let source
afterEach(async () => {
	table?.stop()
	await source?.stop()
})

async function openTable(options) {
	table = await openRateTable({
		refreshMs: 60_000,
		logger: { warn: jest.fn() },
		...options
	})
}

async function startSource(status = 200) {
	source = await startHttpStub(response =>
		response.writeHead(status).end(JSON.stringify(SOURCE_REPLY))
	)
}

describe('without a source', () => {
	it('is empty without a file', async () => {
		await openTable()

		expect(table.getRates()).toEqual([])
	})

	it('reads the file again on refresh', async () => {
		await openTable({
			filePath: writeJson('rates.json', [createRow('BTC', '1')])
		})
		writeJson('rates.json', [createRow('BTC', '2')])

		await table.refreshRates()

		expect(table.getRates()).toEqual([createRow('BTC', '2')])
	})

	it('refuses an invalid file', async () => {
		await expect(
			openTable({
				filePath: writeJson('rates.json', [createRow('BTC', 1)])
			})
		).rejects.toThrow(/^RATES_FILE .*0\.usdPrice/)
	})

	it('refuses a missing file', async () => {
		await expect(
			openTable({ filePath: getPath('absent.json') })
		).rejects.toThrow('ENOENT')
	})
})

describe('with a source', () => {
	it.each(['', '/', '/get'])(
		'requests /get for the URL path "%s"',
		async path => {
			await startSource()
			await openTable({ sourceUrl: source.url + path })

			await table.refreshRates()

			expect(source.requests).toMatchObject([{ url: '/get' }])
		}
	)

	it('replaces the rows that the source has and keeps the others', async () => {
		await startSource()
		await openTable({
			sourceUrl: source.url,
			filePath: writeJson('rates.json', [
				createRow('BTC', '1'),
				createRow('LSK', '2')
			])
		})

		await table.refreshRates()

		expect(table.getRates()).toEqual([SOURCE_ROW, createRow('LSK', '2')])
	})

	it('creates the file', async () => {
		await startSource()
		await openTable({
			sourceUrl: source.url,
			filePath: getPath('rates.json')
		})

		await table.refreshRates()

		expect(JSON.parse(readFileSync(getPath('rates.json'), 'utf8'))).toEqual(
			[SOURCE_ROW]
		)
	})

	it('keeps the rows and their time when the source fails', async () => {
		await startSource(503)
		await openTable({
			sourceUrl: source.url,
			filePath: writeJson('rates.json', [createRow('BTC', '1')])
		})

		await table.refreshRates()

		expect(table.getRates()).toEqual([createRow('BTC', '1')])
	})
})
