import type { DerivationScheme } from '@sealpost/core'
import type { RelayOptions } from '@sealpost/relay'

import {
	type FundingOptions,
	createEmptyAccount,
	createFundedAccount
} from '../accounts/fund-account'
import type { ScriptedAccount } from '../accounts/scripted-account'
import { type SeededMessage, seedMessages } from '../accounts/seed-messages'
import { type Bots, fundBots, startBots } from '../bots/start-bots'
import {
	type StandInChains,
	type StandInChainsOptions,
	createStandInChains
} from '../chains/create-stand-in-chains'
import { createRelayOptions } from '../chains/relay-options'

import { createSeededRandomSource } from './seeded-random'
import { createTestCryptoProvider } from './test-crypto'
import { type TestRelay, createTestRelay } from './test-relay'
import {
	type TestTime,
	type TimeAdvancer,
	createTestTime,
	installFakeTimers
} from './test-time'

export interface TestNetworkOptions extends Pick<
	StandInChainsOptions,
	'chainOptions'
> {
	relayCount?: number
	/** Replaces the short intervals that suit the default block times. */
	relayIntervals?: RelayOptions['intervals']
	/** Runs before the relays start and the chains mine. */
	prepareChains?(chains: StandInChains): void
	/** Determines every random byte of the chains and devices. */
	seed?: string
	/**
	 * Advances the caller's own timers, such as Jest's in a screen test. Without
	 * it, the network installs fake timers until `stop`.
	 */
	advanceTime?: TimeAdvancer
}

export interface TestNetwork extends TestTime {
	chains: StandInChains
	relays: TestRelay[]
	/** The same `name` always gives the same account. */
	createEmptyAccount(name: string, scheme?: DerivationScheme): ScriptedAccount
	createFundedAccount(name: string, options?: FundingOptions): ScriptedAccount
	seedMessages(messages: readonly SeededMessage[]): string[]
	/** Funds and starts the assistant and the exchanger. */
	startBots(): Bots
	addCleanup(cleanup: () => void): void
	/** Ends the devices, relays and chains. Call it after every test. */
	stop(): void
}

/** Stand-in chains that are mining, behind real relay cores. Nothing does I/O. */
export async function createTestNetwork(
	options: TestNetworkOptions = {}
): Promise<TestNetwork> {
	const { relayCount = 1, seed = 'test', chainOptions } = options
	const timers = options.advanceTime
		? { advanceTime: options.advanceTime, uninstall: () => undefined }
		: installFakeTimers()
	const chains = createStandInChains({
		crypto: createTestCryptoProvider(createSeededRandomSource(seed)),
		chainOptions
	})
	options.prepareChains?.(chains)
	const relayOptions = createRelayOptions(chains)
	const intervals = options.relayIntervals ?? relayOptions.intervals
	const relays = Array.from({ length: relayCount }, (_value, relayIndex) =>
		createTestRelay(`wss://relay-${relayIndex + 1}.test`, {
			...relayOptions,
			intervals
		})
	)
	const cleanups: (() => void)[] = []
	const time = createTestTime(timers.advanceTime)

	chains.resumeMining()
	await time.awaitResult(Promise.all(relays.map(relay => relay.start())))

	return {
		...time,
		chains,
		relays,
		createEmptyAccount: (name, scheme) =>
			createEmptyAccount(chains, name, scheme),
		createFundedAccount: (name, fundingOptions) =>
			createFundedAccount(chains, name, fundingOptions),
		seedMessages: messages => seedMessages(chains, messages),
		startBots() {
			fundBots(chains)
			return startBots(chains)
		},
		addCleanup: cleanup => void cleanups.push(cleanup),
		stop() {
			for (const cleanup of cleanups.splice(0)) cleanup()
			for (const relay of relays) relay.stop()
			chains.pauseMining()
			timers.uninstall()
		}
	}
}
