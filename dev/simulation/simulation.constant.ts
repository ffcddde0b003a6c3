export const SIMULATED_NETWORKS = ['ADM', 'BTC', 'ETH', 'DOGE', 'DASH'] as const
export type SimulatedNetwork = (typeof SIMULATED_NETWORKS)[number]

export const SIMULATED_COINS = [
	'ADM',
	'BTC',
	'ETH',
	'USDT',
	'DOGE',
	'DASH'
] as const
export type SimulatedCoin = (typeof SIMULATED_COINS)[number]

export const USER_NAMES = ['alice', 'bob', 'carol'] as const
/** The user of each device. */
export const DEVICE_USER_NAMES = ['alice', 'alice', 'bob', 'carol'] as const
/** Has no device, and sends only forged messages and false claims. */
export const FORGER_NAME = 'mallory'

/** In base units. Each payment adds its sequence number, so its amount identifies it. */
export const BASE_AMOUNTS: Record<SimulatedCoin, bigint> = {
	ADM: 100_000_000n,
	BTC: 100_000n,
	ETH: 10n ** 15n,
	USDT: 1_000_000n,
	DOGE: 200_000_000n,
	DASH: 1_000_000n
}
