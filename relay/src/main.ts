import { pino } from 'pino'
import { collectDefaultMetrics } from 'prom-client'

import { createNodeAdapterFactory } from './adapters/create-node-adapter'
import { loadConfig } from './config/load-config'
import { openRateTable } from './rates/rate-table'
import { startMetricsServer } from './server/start-metrics-server'
import { startRelayServer } from './server/start-relay-server'

async function runRelay(): Promise<void> {
	const { settings, nodes, limits, intervals } = await loadConfig(process.env)
	const logger = pino({
		level: settings.LOG_LEVEL,
		base: { pid: process.pid }
	})
	const rateTable = await openRateTable({
		filePath: settings.RATES_FILE,
		sourceUrl: settings.RATES_SOURCE_URL,
		refreshMs: settings.RATES_REFRESH_MS,
		logger
	})
	void rateTable.refreshRates()

	const server = await startRelayServer({
		host: settings.HOST,
		port: settings.PORT,
		trustedProxies: settings.TRUSTED_PROXIES,
		createAdapter: createNodeAdapterFactory({
			admNethash: settings.ADM_NETHASH,
			allowedPrivateRanges: settings.ALLOWED_PRIVATE_RANGES
		}),
		getRates: rateTable.getRates,
		nodes,
		limits,
		intervals,
		logger
	})
	const metricsServer =
		settings.METRICS_PORT === undefined
			? undefined
			: await startMetricsServer(
					server.metricsRegistry,
					settings.METRICS_HOST,
					settings.METRICS_PORT
				)
	if (metricsServer)
		collectDefaultMetrics({ register: server.metricsRegistry })

	async function shutDown(signal: NodeJS.Signals): Promise<void> {
		logger.info({ signal }, 'relay stopping')
		rateTable.stop()
		await server.stop()
		metricsServer?.stop()
	}
	process.once('SIGINT', shutDown).once('SIGTERM', shutDown)
	logger.info(
		{
			port: server.port,
			metricsPort: metricsServer?.port,
			nodeCount: nodes.length
		},
		'relay listening'
	)
}

runRelay().catch((error: Error) => {
	process.stderr.write(`Cannot start the relay: ${error.message}\n`)
	process.exit(1)
})
