import {
	COINS,
	InputError,
	isPublicKeyOfAddress,
	parseAddress
} from '@sealpost/core'

import type { TransferDraft, TransferWarning } from '@/types/transfer.type'
import type { CoinNetwork } from '@/types/wallet.type'

import { findLastPaymentToPartner } from '../storage/transfer-queries'
import { TransferError } from '../transfer.error'

import type { ParsedDraft } from './parse-draft'
import type { SendContext } from './send-context'

export interface Partner {
	address: string
	/** From a QR code; it is pinned when the transfer is sent. */
	publicKey?: string
}

export interface Recipient {
	toAddress: string | null
	/** Who receives the claim or, for ADM, the message that carries the amount. */
	partner: Partner | null
	isExchanger: boolean
	warnings: TransferWarning[]
}

export const ABSENT_RECIPIENT: Recipient = {
	toAddress: null,
	partner: null,
	isExchanger: false,
	warnings: []
}

async function hasPublicKey(
	context: SendContext,
	{ address, publicKey }: Partner
): Promise<boolean> {
	if (
		publicKey !== undefined &&
		isPublicKeyOfAddress({ publicKeyHex: publicKey, address })
	)
		return true
	return (
		(await context.getCached(`key:${address}`, () =>
			context.messaging.findPublicKey(address)
		)) !== null
	)
}

export async function isExchanger(
	{ messaging }: SendContext,
	address: string
): Promise<boolean> {
	return (await messaging.getBotKind(address)) === 'exchanger'
}

/** A comment needs the recipient's key; without one, ADM goes as a direct transfer. */
async function resolveAdmRecipient(
	context: SendContext,
	partner: Partner,
	options: { isInChat: boolean; hasComment: boolean }
): Promise<Recipient> {
	const { address } = partner
	if (address === context.keys.address)
		return { ...ABSENT_RECIPIENT, toAddress: address }
	const hasKey = await hasPublicKey(context, partner)
	const isKnown =
		hasKey ||
		(await context.getCached(`known:${address}`, () =>
			context.messaging.isKnownAddress(address)
		))
	const warnings: TransferWarning[] = []
	if (!isKnown) warnings.push('unknown_address')
	if (!hasKey && options.hasComment) warnings.push('comment_not_delivered')
	const isMessage = hasKey && (options.isInChat || options.hasComment)
	return {
		toAddress: address,
		partner: isMessage ? partner : null,
		isExchanger: await isExchanger(context, address),
		warnings
	}
}

/** A record can name a token contract or the zero address, which would burn the coins. */
function isPayableAddress(network: CoinNetwork, address: string): boolean {
	try {
		return parseAddress({ text: address, coin: network }) === address
	} catch (error) {
		if (error instanceof InputError) return false
		throw error
	}
}

async function resolveCoinPartner(
	context: SendContext,
	network: CoinNetwork,
	partner: Partner
): Promise<Recipient> {
	const { address } = partner
	if (!(await hasPublicKey(context, partner)))
		throw new TransferError(
			'partner_key_missing',
			'the partner has no public key'
		)
	const { records, newestRecord } = await context.getCached(
		`records:${network}:${address}`,
		() => context.publishedAddresses.refreshRecords(address, network)
	)
	const toAddress = newestRecord?.address ?? null
	if (toAddress === null || !isPayableAddress(network, toAddress))
		throw new TransferError(
			'partner_address_missing',
			`the partner has published no ${network} address`
		)
	// The last payment also reveals a relay that withholds the newest record.
	const lastPayment = await context.database.runRead(sql =>
		findLastPaymentToPartner(sql, network, address)
	)
	const hasChanged = lastPayment
		? lastPayment.toAddress !== toAddress
		: records.some(record => record.address !== toAddress)
	return {
		toAddress,
		partner,
		isExchanger: await isExchanger(context, address),
		warnings: hasChanged ? ['partner_address_changed'] : []
	}
}

/** Rejects with `RelayError`, or with `TransferError` when the partner cannot be paid. */
export async function resolveRecipient(
	context: SendContext,
	{ coin, recipient }: TransferDraft,
	{ typedAddress, comment }: ParsedDraft
): Promise<Recipient> {
	const { network } = COINS[coin]
	const hasComment = comment !== ''
	if (recipient.kind === 'partner') {
		const partner = {
			address: recipient.address,
			publicKey: recipient.publicKey
		}
		return network === 'ADM'
			? resolveAdmRecipient(context, partner, {
					isInChat: true,
					hasComment
				})
			: resolveCoinPartner(context, network, partner)
	}
	if (network !== 'ADM' || typedAddress === null)
		return { ...ABSENT_RECIPIENT, toAddress: typedAddress }
	return resolveAdmRecipient(
		context,
		{ address: typedAddress },
		{ isInChat: false, hasComment }
	)
}
