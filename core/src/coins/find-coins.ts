import {
	COINS,
	type Coin,
	type Network,
	SUPPORTED_COINS
} from './coin.constant'

/** The supported token at `contract`, in any letter case. */
export function findCoinByContract(contract: string): Coin | undefined {
	const lowerCaseContract = contract.toLowerCase()
	return SUPPORTED_COINS.find(
		coin => COINS[coin].contract?.toLowerCase() === lowerCaseContract
	)
}

/** The network's native coin and its tokens, in the default display order. */
export function getNetworkCoins(network: Network): Coin[] {
	return SUPPORTED_COINS.filter(coin => COINS[coin].network === network)
}
