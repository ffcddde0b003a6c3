import {
	ADDRESS_RECORD_KEYS,
	ADM_MINIMUM_FEE,
	type Coin,
	type DerivationScheme,
	SUPPORTED_COINS,
	parseDecimalAmount
} from '@sealpost/core'

import { createAdmEntry } from '../chains/adm/adm-entry'
import type { StandInChains } from '../chains/create-stand-in-chains'

import { createAccountIdentity } from './account-identity'
import { type ScriptedAccount, createScriptedAccount } from './scripted-account'

/** Whole coins as decimal strings. */
export type Balances = Partial<Record<Coin, string>>

const DEFAULT_BALANCES: Required<Balances> = {
	ADM: '100',
	BTC: '0.05',
	ETH: '1.5',
	USDT: '500',
	USDC: '400',
	DAI: '300',
	DOGE: '2000',
	DASH: '10',
	LSK: '200',
	FLUX: '600',
	BZZ: '700',
	SKL: '5000'
}

const RECORD_AGE_MS = 60_000
const RECORD_DEPTH = 2

export interface FundingOptions {
	/** Replaces `DEFAULT_BALANCES`; an absent coin is not funded. */
	balances?: Balances
	/** True by default. */
	hasAddressRecords?: boolean
	scheme?: DerivationScheme
}

/** Publishes the four records at no cost, old and deep enough for every check of a claim. */
function publishAddressRecords(
	chains: StandInChains,
	account: ScriptedAccount
): void {
	const networks = Object.keys(
		ADDRESS_RECORD_KEYS
	) as (keyof typeof ADDRESS_RECORD_KEYS)[]
	chains.ADM.ledger.creditBalance(
		account.address,
		BigInt(networks.length) * ADM_MINIMUM_FEE
	)
	chains.runAtTime(chains.getTimeMs() - RECORD_AGE_MS, () => {
		const records = networks.map(network =>
			account.signRecord(
				ADDRESS_RECORD_KEYS[network],
				account.getCoinAddress(network)
			)
		)
		chains.ADM.confirmEntries(records.map(createAdmEntry))
	})
	chains.ADM.ledger.addEmptyBlocks(RECORD_DEPTH)
}

/** An account that the chains have never seen. */
export function createEmptyAccount(
	chains: StandInChains,
	name: string,
	scheme?: DerivationScheme
): ScriptedAccount {
	return createScriptedAccount(chains, createAccountIdentity(name, scheme))
}

/** Every node knows the account's public key. ADM arrives without a transaction, so it starts no chat. */
export function createFundedAccount(
	chains: StandInChains,
	name: string,
	options: FundingOptions = {}
): ScriptedAccount {
	const { balances = DEFAULT_BALANCES, hasAddressRecords = true } = options
	const account = createEmptyAccount(chains, name, options.scheme)
	chains.ADM.sharePublicKey(account)
	for (const coin of SUPPORTED_COINS) {
		const text = balances[coin]
		if (text === undefined) continue
		const amount = parseDecimalAmount({ text, coin })
		if (coin === 'ADM')
			chains.ADM.ledger.creditBalance(account.address, amount)
		else chains.fundAddress(coin, account.getCoinAddress(coin), amount)
	}
	if (hasAddressRecords) publishAddressRecords(chains, account)
	return account
}
