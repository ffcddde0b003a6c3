import type { Registry } from 'prom-client'

import { createHttpServer, listenOnPort } from './http-routes'

export interface MetricsServer {
	port: number
	stop(): void
}

/** Serves `GET /metrics` in the Prometheus text format, apart from the public port. */
export async function startMetricsServer(
	registry: Registry,
	host: string,
	port: number
): Promise<MetricsServer> {
	const httpServer = createHttpServer({
		'/metrics': async () => ({
			contentType: registry.contentType,
			body: await registry.metrics()
		})
	})
	return {
		port: await listenOnPort(httpServer, host, port),
		stop: () => httpServer.close().closeAllConnections()
	}
}
