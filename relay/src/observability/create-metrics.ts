import { Counter, Gauge, Registry } from 'prom-client'

export interface RelayMetrics {
	registry: Registry
	connections: Gauge
	frames: Counter<'type'>
	errors: Counter<'code'>
	closures: Counter<'reason'>
	nodeRequests: Counter<'network' | 'outcome'>
	nodes: Gauge<'network' | 'status'>
	feedHeight: Gauge<'network'>
}

/** Every label has a closed set of values, so no metric identifies a client. */
export function createMetrics(): RelayMetrics {
	const registry = new Registry()
	const describeMetric = <Label extends string>(
		name: string,
		help: string,
		labelNames: Label[]
	) => ({
		name: `relay_${name}`,
		help,
		labelNames,
		registers: [registry]
	})
	return {
		registry,
		connections: new Gauge(
			describeMetric('connections', 'Open client connections', [])
		),
		frames: new Counter(
			describeMetric('frames_total', 'Valid client frames', ['type'])
		),
		errors: new Counter(
			describeMetric('errors_total', 'Error frames sent', ['code'])
		),
		closures: new Counter(
			describeMetric(
				'closures_total',
				'Connections closed by the relay',
				['reason']
			)
		),
		nodeRequests: new Counter(
			describeMetric('node_requests_total', 'Node adapter calls', [
				'network',
				'outcome'
			])
		),
		nodes: new Gauge(
			describeMetric('nodes', 'Operator nodes', ['network', 'status'])
		),
		feedHeight: new Gauge(
			describeMetric(
				'feed_height',
				'Height of the last announced block',
				['network']
			)
		)
	}
}
