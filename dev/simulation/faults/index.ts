import type { Fault } from '../simulation.type'

import {
	disconnectDevice,
	dropSocket,
	failStorageWrites,
	killApp,
	lockApp,
	offsetClock
} from './device-faults'
import { forgeMessage, sendFalseClaim } from './forgeries'
import {
	delayFrames,
	loseAcknowledgements,
	loseFrames,
	repeatFrames
} from './frame-faults'
import {
	createBroadcastFault,
	delayNode,
	evictPreviousNonce,
	failNode,
	reorganizeChain,
	reversePool,
	stopRelay
} from './network-faults'

/** A fault with many distinct positions or parameters is listed more than once. */
export const FAULTS: readonly Fault[] = [
	killApp,
	killApp,
	killApp,
	lockApp,
	failStorageWrites,
	failStorageWrites,
	dropSocket,
	disconnectDevice,
	offsetClock,
	loseFrames,
	delayFrames,
	repeatFrames,
	loseAcknowledgements,
	createBroadcastFault('rejected broadcast', 'reject'),
	createBroadcastFault('rejected, then mined', 'reject_yet_mine'),
	createBroadcastFault('acknowledged, then dropped', 'drop'),
	createBroadcastFault('stalled in the pool', 'stall'),
	createBroadcastFault('lost node reply', 'lose_reply'),
	evictPreviousNonce,
	evictPreviousNonce,
	stopRelay,
	failNode,
	delayNode,
	reversePool,
	reorganizeChain,
	reorganizeChain,
	forgeMessage,
	sendFalseClaim
]
