import {
	COINS,
	type Coin,
	SUPPORTED_COINS,
	parseDecimalAmount
} from '@sealpost/core'

import type { Transfer, TransferDraft } from '@/types/transfer.type'

import { selectOpenChat } from '@/store/messages/messages.selector'
import { openChat } from '@/store/messages/messages.thunk'
import {
	selectHistory,
	selectMessageTransfer
} from '@/store/transfers/transfers.selector'
import {
	loadHistory,
	loadMessageTransfers,
	quoteTransfer,
	submitTransfer
} from '@/store/transfers/transfers.thunk'
import { selectWallet } from '@/store/wallets/wallets.selector'

import type { ScriptedAccount } from '../../../../dev/accounts/scripted-account'
import { TEST_PIN } from '../../../../dev/development.config'
import { createTestDevice } from '../../../../dev/testing/create-test-device'
import {
	type TestNetwork,
	type TestNetworkOptions,
	createTestNetwork
} from '../../../../dev/testing/create-test-network'

/** Gives each test of the calling file a network of its own. */
export function createNetworkPerTest(
	options?: TestNetworkOptions
): TestNetwork {
	const network = {} as TestNetwork
	beforeEach(
		async () =>
			void Object.assign(network, await createTestNetwork(options))
	)
	afterEach(() => network.stop())
	return network
}

export function toBaseUnits(text: string, coin: Coin): bigint {
	return parseDecimalAmount({ text, coin })
}

export function toPartner({
	address
}: ScriptedAccount): TransferDraft['recipient'] {
	return { kind: 'partner', address }
}

export function toAddress(
	account: ScriptedAccount,
	coin: Coin
): TransferDraft['recipient'] {
	return { kind: 'address', text: account.getCoinAddress(coin) }
}

type PartialDraft = Pick<TransferDraft, 'coin' | 'recipient'> &
	Partial<TransferDraft>

/** A logged-in device that reads and sends through the thunks and selectors, as the screens do. */
export async function logInUser(
	network: TestNetwork,
	account: ScriptedAccount
) {
	const device = await createTestDevice(network, { account })
	const getWallet = (coin: Coin) => selectWallet(device.getState(), coin)
	const getHistory = (coin: Coin) => selectHistory(device.getState(), coin)
	const waitUntilSynced = () =>
		network.waitUntil(() =>
			SUPPORTED_COINS.every(
				coin =>
					getWallet(coin).balance &&
					device
						.getSession()
						.relay.isNetworkReachable(COINS[coin].network)
			)
		)
	const quote = (draft: PartialDraft) =>
		device.runThunk(
			quoteTransfer({
				amountText: '',
				locale: 'en-US',
				comment: '',
				...draft
			})
		)
	const submit = (quoteId: string | null) =>
		device.runThunk(submitTransfer(quoteId ?? 'absent', TEST_PIN))

	async function readHistory(coin: Coin): Promise<Transfer[]> {
		await device.runThunk(loadHistory(coin))
		return getHistory(coin)
	}

	/** The transfers that the chat with `partner` shows, oldest first. */
	async function readCards(partner: {
		address: string
	}): Promise<Transfer[]> {
		if (!selectOpenChat(device.getState(), partner.address))
			await device.runThunk(openChat(partner.address))
		const messageIds = (
			selectOpenChat(device.getState(), partner.address)?.messages ?? []
		)
			.map(({ id }) => id)
			.reverse()
		await device.runThunk(loadMessageTransfers(messageIds))
		return [
			...new Set(
				messageIds.flatMap(
					id => selectMessageTransfer(device.getState(), id) ?? []
				)
			)
		]
	}

	await waitUntilSynced()
	return {
		account,
		device,
		getWallet,
		getHistory,
		waitUntilSynced,
		quote,
		submit,
		readHistory,
		readCards,
		/** Opens the coin's wallet, then sends; the result reads the transfer's current state. */
		async send(draft: PartialDraft) {
			await readHistory(draft.coin)
			const { id, blocker, fieldErrors } = await quote(draft)
			if (id === null)
				throw new Error(
					`the draft cannot be sent: ${JSON.stringify({ blocker, fieldErrors })}`
				)
			const submitted = await submit(id)
			return {
				...submitted,
				getTransfer: () =>
					getHistory(draft.coin).find(
						transfer => transfer.id === submitted.transferId
					)!
			}
		},
		waitForCard: (
			partner: { address: string },
			isExpected: (card: Transfer) => boolean
		) =>
			network.waitUntil(async () =>
				(await readCards(partner)).find(isExpected)
			),
		/** Advances a long time with the chains paused and without the auto-lock. */
		async advanceIdleMinutes(minuteCount: number) {
			network.chains.pauseMining()
			for (let minute = 0; minute < minuteCount; minute++) {
				device.runtime.services.account.recordActivity()
				await network.advanceTime(60_000)
			}
			network.chains.resumeMining()
		},
		listQueries: (method?: string) =>
			device.link.frames
				.filter(({ sender }) => sender === 'app')
				.map(({ text }) => JSON.parse(text))
				.filter(
					frame =>
						frame.type === 'query' &&
						(method === undefined || frame.method === method)
				),
		/** Makes the relay answer `method` with what `forgeValue` returns. */
		forgeResults(
			forgers: Record<string, (value: never, params: never) => unknown>
		) {
			const queries = new Map()
			device.link.interceptFrames(({ sender, text }, deliver) => {
				const frame = JSON.parse(text)
				if (sender === 'app' && frame.type === 'query')
					queries.set(frame.requestId, frame)
				const query =
					frame.type === 'result'
						? queries.get(frame.requestId)
						: undefined
				const forgeValue = query && forgers[query.method]
				deliver(
					forgeValue
						? JSON.stringify({
								...frame,
								value: forgeValue(
									frame.value as never,
									query.params as never
								)
							})
						: text
				)
			})
		}
	}
}

export const isSettled = (transfer: Transfer): boolean =>
	transfer.status !== 'pending'
export const isConfirmed = (transfer: Transfer): boolean =>
	transfer.status === 'confirmed'
