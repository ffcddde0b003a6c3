import { createTransferCall, planGasFee } from '@sealpost/core'

import type { ReplacementQuote } from '@/types/transfer.type'

import { findRecord } from '../storage/transfer-queries'
import { TransferError } from '../transfer.error'

import { assertCancellationsInPool } from './assert-no-blocked-payment'
import { estimateGas, readEthereumFunds } from './ethereum-funds'
import type { CoinOrder } from './order.type'
import { recheckRejectedTransfers } from './recheck-rejected-transfers'
import type { SendContext } from './send-context'

/** Prices a transfer of 0 ETH to the own address, which takes the nonce that `transferId` waits for. */
export async function quoteUnblocking(
	context: SendContext,
	transferId: string
): Promise<{ quote: Omit<ReplacementQuote, 'id'>; order: CoinOrder }> {
	const record = await context.database.runRead(sql =>
		findRecord(sql, transferId)
	)
	if (record?.origin !== 'signed' || record.network !== 'ETH')
		throw new TransferError(
			'not_replaceable',
			'the transfer is not an Ethereum transfer of this device'
		)
	const ownAddress = record.walletAddress
	context.clearCache()
	await recheckRejectedTransfers(context, { coin: 'ETH', ownAddress })
	const { availableEther, blockedRecords, getNextNonce } =
		await readEthereumFunds(context, 'ETH', ownAddress)
	if (!blockedRecords.some(({ id }) => id === transferId))
		throw new TransferError(
			'not_replaceable',
			'the transfer is not blocked'
		)
	await assertCancellationsInPool(context, blockedRecords)

	const call = createTransferCall({
		coin: 'ETH',
		recipient: ownAddress,
		amount: 0n
	})
	const gas = planGasFee(await estimateGas(context, ownAddress, call))
	if (gas.maximumFee > availableEther)
		throw new TransferError(
			'insufficient_replacement_fee',
			`fee ${gas.maximumFee} exceeds the available ETH ${availableEther}`
		)
	return {
		order: {
			kind: 'coin',
			coin: 'ETH',
			network: 'ETH',
			plan: {
				family: 'ethereum',
				ownAddress,
				call,
				gas,
				nonce: getNextNonce()
			},
			toAddress: ownAddress,
			amount: 0n,
			comment: '',
			partner: null,
			isExchangerDeposit: false,
			isUnblocking: true
		},
		quote: {
			kind: 'unblock',
			feeCoin: 'ETH',
			previousFee: null,
			fee: String(gas.maximumFee),
			claimFee: null,
			isFeeHigh: gas.isHigh
		}
	}
}
