import {
	COINS,
	type Coin,
	type EthereumCall,
	type QueryResult
} from '@sealpost/core'

import { RelayError } from '@/services/relay/relay.error'

import { listBlockedRecords } from '../list-blocked-records'
import { holdsSpendKeys, isRejected, listEthereumPlans } from '../signed-record'
import { listUnsettledPayments } from '../storage/transfer-queries'
import type { SignedRecord } from '../transfer-record.type'
import { TransferError } from '../transfer.error'

import { chooseNonce } from './choose-nonce'
import type { SendContext } from './send-context'

/** Balances less what this device's unmined transfers can spend. */
export interface EthereumFunds {
	availableAmount: bigint
	availableEther: bigint
	/** The transfers that wait for the nonce of a rejected one. */
	blockedRecords: SignedRecord[]
	/** Throws `foreign_pending_transaction`. */
	getNextNonce(): number
}

function subtractAll(balance: string, amounts: readonly bigint[]): bigint {
	const remainder = amounts.reduce(
		(total, amount) => total - amount,
		BigInt(balance)
	)
	return remainder > 0n ? remainder : 0n
}

/** The funds of the transfer `replacedId` count as available. */
export async function readEthereumFunds(
	context: SendContext,
	coin: Coin,
	address: string,
	replacedId?: string
): Promise<EthereumFunds> {
	const { nonces, balance, etherBalance } = await context.getCached(
		`funds:${coin}:${address}`,
		async () => {
			// With the nonce read first, a transfer that is mined meanwhile is subtracted twice, not missed.
			const nonces = await context.relay.sendQuery('ETH', 'nonce', {
				address
			})
			const [balance, etherBalance] = await Promise.all(
				[coin, 'ETH' as const].map(
					async asset =>
						(
							await context.relay.sendQuery(asset, 'balance', {
								address
							})
						).confirmed
				)
			)
			return {
				nonces,
				balance: balance ?? '0',
				etherBalance: etherBalance ?? '0'
			}
		}
	)
	const payments = await context.database.runRead(sql =>
		listUnsettledPayments(sql, 'ETH', address)
	)
	const records = payments.filter(record => record.origin === 'signed')
	const usedPlans = listEthereumPlans(records.filter(holdsSpendKeys))
	const unminedPlans = usedPlans.filter(
		({ nonce, record }) =>
			nonce >= nonces.latest && record.id !== replacedId
	)
	const availableEther = subtractAll(
		etherBalance,
		unminedPlans.map(({ call, gas }) => call.value + gas.maximumFee)
	)
	const tokenAmounts = unminedPlans
		.filter(({ record }) => record.coin === coin)
		.map(({ record }) => BigInt(record.amount))
	return {
		availableAmount:
			COINS[coin].contract === undefined
				? availableEther
				: subtractAll(balance, tokenAmounts),
		availableEther,
		blockedRecords: listBlockedRecords(records, nonces.pending),
		getNextNonce: () =>
			chooseNonce(nonces, {
				usedNonces: usedPlans.map(({ nonce }) => nonce),
				minedNonces: usedPlans
					.filter(({ record }) => record.height !== null)
					.map(({ nonce }) => nonce),
				rejectedNonces: listEthereumPlans(
					records.filter(isRejected)
				).map(({ nonce }) => nonce)
			})
	}
}

/** Rejects with `estimate_failed` when the node predicts a revert. */
export async function estimateGas(
	{ relay }: SendContext,
	from: string,
	call: EthereumCall
): Promise<QueryResult<'gas_fee'>> {
	try {
		return await relay.sendQuery('ETH', 'gas_fee', {
			from,
			to: call.to,
			value: String(call.value),
			data: call.data
		})
	} catch (error) {
		if (error instanceof RelayError && error.code === 'node_refused')
			throw new TransferError(
				'estimate_failed',
				'the node refused the gas estimate'
			)
		throw error
	}
}
