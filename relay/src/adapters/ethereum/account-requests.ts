import {
	COINS,
	type Coin,
	type QueryParams,
	type QueryResult
} from '@sealpost/core'
import { z } from 'zod'

import { type JsonRpc, type RpcError, parseResult } from '../coins/json-rpc'
import { parseRequestAddress } from '../coins/parse-request'
import { NodeError } from '../node-error'

import {
	countSchema,
	formatQuantity,
	padAddress,
	quantitySchema,
	wordSchema
} from './ethereum-reply.schema'

/** `balanceOf(address)`. */
const BALANCE_SELECTOR = '0x70a08231'
const FEE_HISTORY_BLOCK_COUNT = 10
const FEE_PERCENTILE = 50
const REVERT_CODE = 3
/** USDT's contract fails with an invalid opcode instead of a revert. */
const FAILED_EXECUTION_PATTERN =
	/revert|invalid ?(fe)?opcode|invalid jump|insufficient funds|out ?of ?(funds|gas)|gas required exceeds/i

/** An address without code answers `0x`, which is not a balance of 0. */
const tokenBalanceSchema = wordSchema.transform(word => BigInt(word))

const feeHistorySchema = z.object({
	/** The last entry is the next block's. */
	baseFeePerGas: z.array(quantitySchema).min(1),
	reward: z.array(z.tuple([quantitySchema])).min(1)
})

export async function readBalance(
	rpc: JsonRpc,
	coin: Coin,
	address: string
): Promise<QueryResult<'balance'>> {
	const { contract } = COINS[coin]
	const [heightReply, balanceReply] = await rpc.sendBatch([
		['eth_blockNumber'],
		contract
			? [
					'eth_call',
					{
						to: contract,
						data: BALANCE_SELECTOR + padAddress(address)
					},
					'latest'
				]
			: ['eth_getBalance', address, 'latest']
	])
	const balance = String(
		parseResult(
			balanceReply,
			contract ? tokenBalanceSchema : quantitySchema
		)
	)
	// The `pending` state differs between implementations, so pool transactions are not counted.
	return {
		confirmed: balance,
		unconfirmed: balance,
		height: parseResult(heightReply, countSchema)
	}
}

export async function readNonce(
	rpc: JsonRpc,
	address: string
): Promise<QueryResult<'nonce'>> {
	const [latestReply, pendingReply] = await rpc.sendBatch([
		['eth_getTransactionCount', address, 'latest'],
		['eth_getTransactionCount', address, 'pending']
	])
	return {
		latest: parseResult(latestReply, countSchema),
		pending: parseResult(pendingReply, countSchema)
	}
}

function isFailedExecution({ code, message }: RpcError): boolean {
	return code === REVERT_CODE || FAILED_EXECUTION_PATTERN.test(message)
}

/** Rejects with `refused` when the call would fail. */
export async function readGasFee(
	rpc: JsonRpc,
	params: QueryParams<'gas_fee'>
): Promise<QueryResult<'gas_fee'>> {
	const call = {
		from: parseRequestAddress('ETH', params.from),
		to: parseRequestAddress('ETH', params.to),
		value: formatQuantity(BigInt(params.value)),
		data: params.data
	}
	const [historyReply, estimateReply] = await rpc.sendBatch([
		[
			'eth_feeHistory',
			formatQuantity(FEE_HISTORY_BLOCK_COUNT),
			'latest',
			[FEE_PERCENTILE]
		],
		// Some nodes default to the pending state. There a replacement follows the transfer that it
		// replaces, so the estimate omits the cost of a new token holder and the call runs out of gas.
		['eth_estimateGas', call, 'latest']
	])
	if (estimateReply?.error && isFailedExecution(estimateReply.error))
		throw new NodeError('refused', estimateReply.error.message)

	const { baseFeePerGas, reward } = parseResult(
		historyReply,
		feeHistorySchema
	)
	const priorityFees = reward
		.flat()
		.sort((first, second) => Number(first - second))
	return {
		baseFeePerGas: String(baseFeePerGas.at(-1)),
		priorityFeePerGas: String(
			priorityFees[Math.floor(priorityFees.length / 2)]
		),
		gasEstimate: String(parseResult(estimateReply, quantitySchema))
	}
}
