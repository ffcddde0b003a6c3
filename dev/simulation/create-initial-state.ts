import { COINS, deriveSharedKey } from '@sealpost/core'
import initSqlJs, { type SqlJsStatic } from 'sql.js'

import { setAutoLockMinutes } from '@/store/settings/settings.slice'

import type { AccountIdentity } from '../accounts/account-identity'
import type { ScriptedAccount } from '../accounts/scripted-account'
import type { ChainSnapshot } from '../chains/chain.type'
import type { Entry } from '../chains/ledger'
import { createControllableValue } from '../device/controllable-value'
import {
	type DatabaseFile,
	createSqlJsDatabaseStorage
} from '../device/sql-js-database'
import { createTestDevice } from '../testing/create-test-device'
import {
	type TestNetwork,
	createTestNetwork
} from '../testing/create-test-network'

import {
	BASE_AMOUNTS,
	FORGER_NAME,
	SIMULATED_NETWORKS,
	type SimulatedNetwork,
	USER_NAMES
} from './simulation.constant'

const BALANCES = {
	ADM: '100',
	BTC: '0.05',
	ETH: '1',
	USDT: '500',
	DOGE: '500',
	DASH: '2'
}
const FUNDING_AGE_MS = 3_600_000
/** Puts the funding below every reorganization and finality depth. */
const FUNDING_DEPTH = 100
const PERSISTENCE_DELAY_MS = 1000

/** The storage of a device that has logged in and never connected. */
export interface DeviceImage {
	secureItems: ReadonlyMap<string, string>
	keyValueItems: ReadonlyMap<string, string>
	databaseFile: DatabaseFile | null
}

export interface User extends AccountIdentity {
	deviceImage: DeviceImage
	/** The key of the chat with each other account, by its ADM address. */
	sharedKeys: ReadonlyMap<string, Uint8Array>
}

/** What every seed starts from. Key derivation costs more than a run, so a process builds it once. */
export interface InitialState {
	sqlJs: SqlJsStatic
	users: User[]
	forger: AccountIdentity
	chainSnapshots: Map<SimulatedNetwork, ChainSnapshot<Entry>>
}

/** The forger pays each user for real, so that a false claim can name an existing transaction. */
function fundAccounts(network: TestNetwork): {
	accounts: ScriptedAccount[]
	forger: ScriptedAccount
} {
	const { chains } = network
	const accounts = USER_NAMES.map(name =>
		network.createFundedAccount(name, { balances: BALANCES })
	)
	const forger = network.createFundedAccount(FORGER_NAME, {
		balances: BALANCES
	})
	for (const account of accounts) {
		for (const coin of ['BTC', 'ETH', 'DOGE', 'DASH'] as const) {
			forger.sendCoins({
				coin,
				recipient: account.getCoinAddress(coin),
				amount: BASE_AMOUNTS[coin]
			})
			chains.getChain(COINS[coin].network).mineBlocks()
		}
	}
	for (const name of SIMULATED_NETWORKS)
		chains[name].ledger.addEmptyBlocks(FUNDING_DEPTH)
	return { accounts, forger }
}

async function createDeviceImage(
	network: TestNetwork,
	sqlJs: SqlJsStatic,
	account: AccountIdentity
): Promise<DeviceImage> {
	let databaseFile: DatabaseFile | null = null
	const device = await createTestDevice(network, {
		overrides: {
			connectivity: createControllableValue(false),
			databaseStorage: createSqlJsDatabaseStorage({
				sqlJs,
				saveFile: async file => void (databaseFile = file)
			})
		}
	})
	await device.logIn(account)
	device.dispatch(setAutoLockMinutes(60))
	await network.advanceTime(PERSISTENCE_DELAY_MS)
	const { keyValueStorage, secureStorage } = device.standIns
	return {
		secureItems: secureStorage.items,
		keyValueItems: keyValueStorage.items,
		databaseFile
	}
}

function deriveSharedKeys(
	account: AccountIdentity,
	partners: readonly AccountIdentity[]
): Map<string, Uint8Array> {
	return new Map(
		partners
			.filter(partner => partner !== account)
			.map(({ address, publicKey }) => [
				address,
				deriveSharedKey({
					ownSecretKey: account.secretKey,
					partnerPublicKey: publicKey
				})
			])
	)
}

export async function createInitialState(): Promise<InitialState> {
	const sqlJs = await initSqlJs()
	const network = await createTestNetwork({ relayCount: 0 })
	const { chains } = network
	try {
		chains.pauseMining()
		const { accounts, forger } = chains.runAtTime(
			Date.now() - FUNDING_AGE_MS,
			() => fundAccounts(network)
		)
		const users: User[] = []
		for (const account of accounts)
			users.push({
				...account,
				deviceImage: await createDeviceImage(network, sqlJs, account),
				sharedKeys: deriveSharedKeys(account, [...accounts, forger])
			})
		const chainSnapshots = new Map(
			SIMULATED_NETWORKS.map(name => [
				name,
				chains.getChain(name).createSnapshot()
			])
		)
		return { sqlJs, users, forger, chainSnapshots }
	} finally {
		network.stop()
	}
}
