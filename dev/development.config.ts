import type { BuildConfiguration } from '@/types/dependencies.type'

export const DEFAULT_STAND_IN_PORT = 8787
export const TEST_PIN = '246810'

/** The app's configuration for the stand-in network. The addresses are those of the stand-in bots. */
export function createDevelopmentConfiguration(
	relayUrls: readonly string[]
): BuildConfiguration {
	return {
		relayUrls,
		relayProtocols: ['wss:', 'ws:'],
		assistantAddress: 'U3901131182258321650',
		exchangerAddress: 'U3083575821753955768'
	}
}
