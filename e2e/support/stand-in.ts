import {
	type FundingOptions,
	createEmptyAccount,
	createFundedAccount
} from '../../dev/accounts/fund-account'
import type { ScriptedAccount } from '../../dev/accounts/scripted-account'
import {
	type SeededMessage,
	seedMessages
} from '../../dev/accounts/seed-messages'
import { type Bots, fundBots, startBots } from '../../dev/bots/start-bots'
import type { StandInChains } from '../../dev/chains/create-stand-in-chains'
import { seedTestLogins } from '../../dev/server/seed-test-logins'
import {
	createServerChains,
	startStandInRelay
} from '../../dev/server/start-stand-in'

export interface RunningRelay {
	url: string
	stop(): Promise<void>
}

/** One test's own chains, bots and relay, in the test's process. */
export interface StandIn {
	chains: StandInChains
	bots: Bots
	/** The relay that a device uses by default. */
	relay: RunningRelay
	/** Starts a further relay in front of the same chains. */
	startRelay(): Promise<RunningRelay>
	createFundedAccount(name: string, options?: FundingOptions): ScriptedAccount
	/** The account of `name` as it is: empty, unless it is a test login or was funded. */
	getAccount(name: string): ScriptedAccount
	seedMessages(messages: readonly SeededMessage[]): string[]
	stop(): Promise<void>
}

export async function startStandIn({
	hasTestLogins
}: {
	hasTestLogins: boolean
}): Promise<StandIn> {
	const chains = createServerChains()
	if (hasTestLogins) seedTestLogins(chains)
	else fundBots(chains)
	const relays = new Set<RunningRelay>()

	async function startRelay(): Promise<RunningRelay> {
		const server = await startStandInRelay(chains, {
			host: '127.0.0.1',
			port: 0
		})
		const relay: RunningRelay = {
			url: `ws://127.0.0.1:${server.port}`,
			async stop() {
				if (relays.delete(relay)) await server.stop()
			}
		}
		relays.add(relay)
		return relay
	}

	chains.resumeMining()
	return {
		chains,
		bots: startBots(chains),
		relay: await startRelay(),
		startRelay,
		createFundedAccount: (name, options) =>
			createFundedAccount(chains, name, options),
		getAccount: name => createEmptyAccount(chains, name),
		seedMessages: messages => seedMessages(chains, messages),
		async stop() {
			chains.pauseMining()
			await Promise.all([...relays].map(relay => relay.stop()))
		}
	}
}
