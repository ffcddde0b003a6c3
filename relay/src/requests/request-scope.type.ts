import type { RelayIntervals } from '../config/relay-limits.config'
import type { NetworkService } from '../feed/network-service'
import type { NodeSelection } from '../nodes/node-selection'

/** One client's access to one network. */
export interface RequestScope {
	clientId: number
	clientKey: string
	selection: NodeSelection
	service: NetworkService
	intervals: RelayIntervals
}
