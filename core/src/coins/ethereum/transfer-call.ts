import { InputError } from '../../errors/input-error'
import { COINS, type Coin } from '../coin.constant'
import { isWithinAmountLimit } from '../decimal'

import { normalizeEthereumAddress, toChecksumAddress } from './ethereum-address'

/** `transfer(address,uint256)`. */
const TRANSFER_SELECTOR = '0xa9059cbb'
const WORD_DIGIT_COUNT = 64
// A contract ignores call data after its arguments, so the end is not anchored.
const TRANSFER_DATA = new RegExp(
	`^${TRANSFER_SELECTOR}0{24}([0-9a-f]{40})([0-9a-f]{64})`
)

export interface EthereumCall {
	to: string
	value: bigint
	/** Hexadecimal with `0x`. */
	data: string
}

function encodeWord(value: bigint): string {
	return value.toString(16).padStart(WORD_DIGIT_COUNT, '0')
}

/** The call that sends `amount` base units of ETH or a token. A cancellation sends 0 ETH. */
export function createTransferCall(request: {
	coin: Coin
	recipient: string
	amount: bigint
}): EthereumCall {
	const { coin, amount } = request
	const { network, contract } = COINS[coin]
	if (network !== 'ETH')
		throw new TypeError(`coin ${coin} is not on Ethereum`)
	const recipient = normalizeEthereumAddress(request.recipient)
	if (recipient === null) {
		const message = `recipient of length ${request.recipient.length} is invalid on ETH`
		throw new InputError('invalid_address', message)
	}
	if (amount < 0n || !isWithinAmountLimit(amount)) {
		throw new InputError(
			'invalid_amount',
			`amount ${amount} is not a uint256`
		)
	}
	if (contract === undefined)
		return { to: recipient, value: amount, data: '0x' }
	const data =
		TRANSFER_SELECTOR + encodeWord(BigInt(recipient)) + encodeWord(amount)
	return { to: contract, value: 0n, data }
}

/** The arguments of an ERC-20 `transfer` call, or `null` for other call data. */
export function decodeTransferData(
	data: string
): { to: string; amount: bigint } | null {
	const [, recipient, amount] = TRANSFER_DATA.exec(data.toLowerCase()) ?? []
	if (recipient === undefined || amount === undefined) return null
	return {
		to: toChecksumAddress(`0x${recipient}`),
		amount: BigInt(`0x${amount}`)
	}
}
