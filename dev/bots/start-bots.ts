import {
	type Balances,
	createEmptyAccount,
	createFundedAccount
} from '../accounts/fund-account'
import type { ScriptedAccount } from '../accounts/scripted-account'
import type { StandInChains } from '../chains/create-stand-in-chains'

import { startAssistantBot } from './assistant-bot'
import { startExchangerBot } from './exchanger/exchanger-bot'
import type { ExchangerSettings } from './exchanger/exchanger.type'

const EXCHANGER_RESERVES: Required<Balances> = {
	ADM: '5000000',
	BTC: '2',
	ETH: '50',
	USDT: '100000',
	USDC: '100000',
	DAI: '100000',
	DOGE: '500000',
	DASH: '2500',
	LSK: '200000',
	FLUX: '400000',
	BZZ: '600000',
	SKL: '2500000'
}

export interface Bots {
	assistant: ScriptedAccount
	exchanger: ScriptedAccount
	/** A change applies to the next message. */
	exchangerSettings: ExchangerSettings
}

/** Call it once per set of chains, before `startBots`. */
export function fundBots(chains: StandInChains): void {
	createFundedAccount(chains, 'assistant', { balances: { ADM: '1000' } })
	createFundedAccount(chains, 'exchanger', { balances: EXCHANGER_RESERVES })
}

/** The bots answer messages that confirm from now on. They have no timers, so they stop with the mining. */
export function startBots(chains: StandInChains): Bots {
	const assistant = createEmptyAccount(chains, 'assistant')
	const exchanger = createEmptyAccount(chains, 'exchanger')
	startAssistantBot(chains, assistant)
	return {
		assistant,
		exchanger,
		exchangerSettings: startExchangerBot(chains, exchanger)
	}
}
