import type { Coin } from '@sealpost/core'

import { setChatHidden, setChatPinned } from '@/store/chats/chats.thunk'
import {
	setContactVerified,
	setNickname
} from '@/store/contacts/contacts.thunk'
import {
	changeDraft,
	openChat,
	sendText
} from '@/store/messages/messages.thunk'
import {
	addCustomNode,
	addRelay,
	setNodeEnabled
} from '@/store/nodes/nodes.slice'
import {
	setAppearance,
	setAutoLockMinutes,
	setFiat,
	setLanguage
} from '@/store/settings/settings.slice'
import {
	loadHistory,
	quoteTransfer,
	submitTransfer
} from '@/store/transfers/transfers.thunk'
import { setCoinVisibility } from '@/store/wallets/wallets.thunk'

import type { ScriptedAccount } from '../accounts/scripted-account'
import { TEST_PIN } from '../development.config'
import type { TestDevice } from '../testing/create-test-device'
import type { TestNetwork } from '../testing/create-test-network'

const CONFIRMATION_DELAY_MS = 15_000

async function sendTransfer(
	device: TestDevice,
	coin: Coin,
	amountText: string,
	partner: ScriptedAccount
): Promise<void> {
	const recipient = { kind: 'partner', address: partner.address } as const
	const quote = await device.runThunk(
		quoteTransfer({
			coin,
			amountText,
			recipient,
			comment: 'Rent',
			locale: 'en-US'
		})
	)
	if (quote.id === null)
		throw new Error(`transfer of ${amountText} ${coin} has no quote`)
	await device.runThunk(submitTransfer(quote.id, TEST_PIN))
}

async function createHistory(
	network: TestNetwork,
	device: TestDevice,
	owner: ScriptedAccount,
	partner: ScriptedAccount
): Promise<void> {
	const greetingId = partner.sendText(owner, 'Привет 👋')
	await network.advanceTime(CONFIRMATION_DELAY_MS)
	owner.sendPayload(partner, {
		kind: 'text',
		text: 'Hello',
		replyToId: greetingId
	})
	owner.sendPayload(partner, {
		kind: 'reaction',
		targetId: greetingId,
		emoji: '❤️'
	})
	await network.advanceTime(CONFIRMATION_DELAY_MS)
	partner.sendChatTransfer(owner, { coin: 'USDT', amount: 25_000_000n })
	await network.advanceTime(CONFIRMATION_DELAY_MS)
	await sendTransfer(device, 'ADM', '1.5', partner)
	await network.advanceTime(CONFIRMATION_DELAY_MS)
	network.chains.BTC.setBroadcastBehavior('stall')
	await sendTransfer(device, 'BTC', '0.001', partner)
	await device.runThunk(loadHistory('BTC'))
	await network.advanceTime(CONFIRMATION_DELAY_MS)
}

function changePreferences(device: TestDevice): void {
	device.dispatch(setAppearance('light'))
	device.dispatch(setLanguage('ru'))
	device.dispatch(setFiat('EUR'))
	device.dispatch(setAutoLockMinutes(15))
	device.dispatch(setCoinVisibility('DOGE', false))
	device.dispatch(addRelay('wss://own-relay.test'))
	device.dispatch(
		addCustomNode({ network: 'ETH', url: 'https://own-node.test' })
	)
	device.dispatch(
		setNodeEnabled({
			network: 'ADM',
			url: 'https://adm-2.stand-in.test',
			isEnabled: false
		})
	)
}

/** Gives `device`, logged in as `owner`, one of everything that the app stores. */
export async function populateDevice(
	network: TestNetwork,
	device: TestDevice,
	owner: ScriptedAccount
): Promise<void> {
	const partner = network.createFundedAccount('bob')
	const spammer = network.createFundedAccount('spammer', {
		balances: { ADM: '1' }
	})
	spammer.sendText(owner, 'Buy now')
	await createHistory(network, device, owner, partner)

	await device.runThunk(setNickname(partner.address, 'Bob'))
	await device.runThunk(setContactVerified(partner.address, true))
	await device.runThunk(setChatPinned(partner.address, true))
	await device.runThunk(setChatHidden(spammer.address, true))
	device.setOnline(false)
	await device.runThunk(openChat(partner.address))
	await device.runThunk(sendText(partner.address, 'Queued offline'))
	await device.runThunk(
		changeDraft(partner.address, { text: 'Unsent draft' })
	)
	changePreferences(device)
}
