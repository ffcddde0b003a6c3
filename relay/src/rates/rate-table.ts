import { type Rate, rateSchema } from '@sealpost/core'
import { randomUUID } from 'node:crypto'
import { rename, writeFile } from 'node:fs/promises'
import type { Logger } from 'pino'
import { z } from 'zod'

import { createDispatcher } from '../adapters/create-dispatcher'
import { createHttpClientFactory } from '../adapters/http-client'
import { readJsonFile } from '../config/read-json-file'

import { parseSourceRates } from './parse-source-rates'

const SOURCE_TIMEOUT_MS = 10_000
const MAX_SOURCE_BYTES = 8_388_608

interface RateTableOptions {
	filePath?: string
	/** A currencyinfo server, with or without the `/get` path. */
	sourceUrl?: string
	refreshMs: number
	logger: Logger
}

export interface RateTable {
	getRates(): readonly Rate[]
	/** Reads the source, or without one the file. A failure is logged and keeps the rows. */
	refreshRates(): Promise<void>
	stop(): void
}

function createSourceReader(sourceUrl: string): () => Promise<Rate[]> {
	const http = createHttpClientFactory({
		dispatcher: createDispatcher(() => true),
		maxReplyBytes: MAX_SOURCE_BYTES,
		maxBufferedBytes: Infinity
	})(sourceUrl)
	const path = /\/get\/?$/.test(new URL(sourceUrl).pathname) ? '' : '/get'
	return async () =>
		parseSourceRates(
			(
				await http.sendRequest(
					{ path },
					AbortSignal.timeout(SOURCE_TIMEOUT_MS)
				)
			).text
		)
}

/** A row that the source no longer has keeps its old `fetchedAt`, so the app shows it as stale. */
function mergeRates(
	storedRates: readonly Rate[],
	newRates: readonly Rate[]
): Rate[] {
	return [
		...new Map(
			[...storedRates, ...newRates].map(rate => [
				`${rate.coin}/${rate.fiat}`,
				rate
			])
		).values()
	]
}

/** The rename is atomic, so another relay process never reads a partial file. */
async function writeRates(
	filePath: string,
	rates: readonly Rate[]
): Promise<void> {
	const temporaryPath = `${filePath}.${randomUUID()}.tmp`
	await writeFile(temporaryPath, JSON.stringify(rates))
	await rename(temporaryPath, filePath)
}

/** Loads the stored table and refreshes it every `refreshMs`. Rejects with `ConfigError` for an invalid file. */
export async function openRateTable({
	filePath,
	sourceUrl,
	refreshMs,
	logger
}: RateTableOptions): Promise<RateTable> {
	const readSource =
		sourceUrl === undefined ? undefined : createSourceReader(sourceUrl)

	async function readStoredRates(): Promise<Rate[]> {
		if (filePath === undefined) return []
		// With a source, the first refresh creates the file.
		const defaultValue = readSource ? [] : undefined
		return readJsonFile({
			variableName: 'RATES_FILE',
			path: filePath,
			schema: z.array(rateSchema),
			defaultValue
		})
	}

	let rates = await readStoredRates()

	async function refreshRates(): Promise<void> {
		try {
			rates = readSource
				? mergeRates(rates, await readSource())
				: await readStoredRates()
			if (readSource && filePath !== undefined)
				await writeRates(filePath, rates)
		} catch (error) {
			logger.warn(
				{ reason: (error as Error).message },
				'rate refresh failed'
			)
		}
	}

	const refreshTimer = setInterval(() => void refreshRates(), refreshMs)
	return {
		getRates: () => rates,
		refreshRates,
		stop: () => clearInterval(refreshTimer)
	}
}
