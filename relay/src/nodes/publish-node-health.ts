import { type Subscriber, publishFrame } from '../feed/subscription-index'

import type { UpstreamNode } from './upstream-node'

export function publishNodeHealth(
	subscribers: Iterable<Subscriber>,
	node: UpstreamNode
): void {
	publishFrame(subscribers, { type: 'node', ...node.describeHealth() })
}
