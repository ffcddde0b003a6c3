import type { SessionContext } from '@/services/session/session-context.type'

/** The network's time; offline, the device's, which can be wrong by hours. */
export function getCurrentTimeMs({
	clock,
	relay
}: Pick<SessionContext, 'clock' | 'relay'>): Promise<number> {
	return relay.getNetworkTimeMs().catch(() => clock.getWallTimeMs())
}
