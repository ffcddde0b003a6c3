export const NETWORKS = ['ADM', 'BTC', 'ETH', 'DOGE', 'DASH'] as const
export type Network = (typeof NETWORKS)[number]
export type UtxoNetwork = 'BTC' | 'DOGE' | 'DASH'

export type CoinFamily = 'adamant' | 'utxo' | 'ethereum'
export type DerivationScheme = 'standard' | 'adamant'

export interface CoinDefinition {
	name: string
	network: Network
	family: CoinFamily
	decimals: number
	/** Confirmation count at which a transfer is confirmed. */
	confirmationThreshold: number
	/** Smallest transfer amount, in base units. */
	minimumAmount: bigint
	/** EIP-55 address of the ERC-20 contract; absent for a native coin. */
	contract?: string
}

const ETHEREUM = {
	network: 'ETH',
	family: 'ethereum',
	confirmationThreshold: 12,
	minimumAmount: 1n
} as const
const UTXO = { family: 'utxo', decimals: 8, confirmationThreshold: 1 } as const

const COIN_TABLE = {
	ADM: {
		name: 'ADAMANT',
		network: 'ADM',
		family: 'adamant',
		decimals: 8,
		confirmationThreshold: 1,
		minimumAmount: 1n
	},
	BTC: { ...UTXO, name: 'Bitcoin', network: 'BTC', minimumAmount: 546n },
	ETH: { ...ETHEREUM, name: 'Ethereum', decimals: 18 },
	USDT: {
		...ETHEREUM,
		name: 'Tether',
		decimals: 6,
		contract: '0xdAC17F958D2ee523a2206206994597C13D831ec7'
	},
	USDC: {
		...ETHEREUM,
		name: 'USD Coin',
		decimals: 6,
		contract: '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48'
	},
	DAI: {
		...ETHEREUM,
		name: 'Dai',
		decimals: 18,
		contract: '0x6B175474E89094C44Da98b954EedeAC495271d0F'
	},
	DOGE: {
		...UTXO,
		name: 'Doge',
		network: 'DOGE',
		minimumAmount: 100_000_000n
	},
	DASH: { ...UTXO, name: 'Dash', network: 'DASH', minimumAmount: 2000n },
	LSK: {
		...ETHEREUM,
		name: 'Lisk',
		decimals: 18,
		contract: '0x6033F7f88332B8db6ad452B7C6D5bB643990aE3f'
	},
	FLUX: {
		...ETHEREUM,
		name: 'Flux',
		decimals: 8,
		contract: '0x720CD16b011b987Da3518fbf38c3071d4F0D1495'
	},
	BZZ: {
		...ETHEREUM,
		name: 'Swarm',
		decimals: 16,
		contract: '0x19062190B1925b5b6689D7073fDfC8c2976EF8Cb'
	},
	SKL: {
		...ETHEREUM,
		name: 'SKALE',
		decimals: 18,
		contract: '0x00c83aeCC790e8a4453e5dD3B0B4b3680501a7A7'
	}
} as const

export type Coin = keyof typeof COIN_TABLE

export const COINS: Readonly<Record<Coin, CoinDefinition>> = COIN_TABLE

/** Every ticker, in the default display order. */
export const SUPPORTED_COINS = Object.keys(COINS) as readonly Coin[]
