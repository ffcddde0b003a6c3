import { type Coin, NETWORKS, parseDecimalAmount } from '@sealpost/core'

import { createFundedAccount } from '../accounts/fund-account'
import type { Partner, ScriptedAccount } from '../accounts/scripted-account'
import { fundBots } from '../bots/start-bots'
import type { StandInChains } from '../chains/create-stand-in-chains'

import { alignHeights } from './align-heights'

const MINUTE_MS = 60_000
const HOUR_MINUTES = 60
const DAY_MINUTES = 24 * HOUR_MINUTES

export const TEST_LOGINS = [
	{ name: 'alice', description: 'funded, with history' },
	{ name: 'bob', description: 'funded, with history' },
	{ name: 'newcomer', description: 'empty' }
]

function createHistoryWriter(chains: StandInChains) {
	const nowMs = chains.getTimeMs()

	/** Calls must come in chronological order. */
	function confirmInPast<Result>(
		ageMinutes: number,
		operation: () => Result
	): Result {
		return chains.runAtTime(nowMs - ageMinutes * MINUTE_MS, () => {
			alignHeights(chains)
			const result = operation()
			for (const network of NETWORKS) chains[network].mineBlocks()
			return result
		})
	}

	return {
		confirmInPast,
		sendText: (
			ageMinutes: number,
			sender: ScriptedAccount,
			partner: Partner,
			text: string
		) => confirmInPast(ageMinutes, () => sender.sendText(partner, text)),
		sendTransfer(
			ageMinutes: number,
			sender: ScriptedAccount,
			partner: Partner,
			{
				coin,
				text,
				comment
			}: { coin: Coin; text: string; comment: string }
		) {
			confirmInPast(ageMinutes, () =>
				sender.sendChatTransfer(partner, {
					coin,
					amount: parseDecimalAmount({ text, coin }),
					comment
				})
			)
		}
	}
}

/** Funds the bots and the test logins, and writes two weeks of history. Requires new chains. */
export function seedTestLogins(chains: StandInChains): void {
	const { confirmInPast, sendText, sendTransfer } =
		createHistoryWriter(chains)
	confirmInPast(15 * DAY_MINUTES, () => fundBots(chains))
	const alice = confirmInPast(14 * DAY_MINUTES, () =>
		createFundedAccount(chains, 'alice')
	)
	const bob = confirmInPast(13 * DAY_MINUTES, () =>
		createFundedAccount(chains, 'bob')
	)
	const maya = confirmInPast(12 * DAY_MINUTES, () =>
		createFundedAccount(chains, 'maya')
	)
	const daniel = confirmInPast(11 * DAY_MINUTES, () =>
		createFundedAccount(chains, 'daniel')
	)
	const sofia = confirmInPast(10 * DAY_MINUTES, () =>
		createFundedAccount(chains, 'sofia', {
			balances: { ADM: '50' },
			hasAddressRecords: false
		})
	)

	confirmInPast(9 * DAY_MINUTES, () => {
		alice.writeContactList({
			[bob.address]: 'Bob',
			[maya.address]: 'Maya Lindqvist',
			[daniel.address]: 'Daniel Okafor',
			[sofia.address]: 'Sofia'
		})
		bob.writeContactList({
			[alice.address]: 'Alice',
			[maya.address]: 'Maya'
		})
	})

	sendText(
		8 * DAY_MINUTES,
		sofia,
		alice,
		'I finally moved here. No phone number, just twelve words!'
	)
	sendText(
		8 * DAY_MINUTES - 6,
		alice,
		sofia,
		'Welcome! Keep them on paper, never in a screenshot.'
	)
	sendText(
		8 * DAY_MINUTES - 9,
		sofia,
		alice,
		'Already in the drawer with my passport 🙂'
	)

	sendText(
		4 * DAY_MINUTES,
		daniel,
		alice,
		'The bike is fixed: new chain, new brake pads.'
	)
	sendText(
		4 * DAY_MINUTES - 12,
		alice,
		daniel,
		'That was quick. Is Bitcoin all right?'
	)
	sendText(4 * DAY_MINUTES - 14, daniel, alice, 'Sure, 0.0008 covers it.')
	sendTransfer(4 * DAY_MINUTES - 20, alice, daniel, {
		coin: 'BTC',
		text: '0.0008',
		comment: 'Bike repair'
	})
	sendText(
		4 * DAY_MINUTES - 45,
		daniel,
		alice,
		'Received. Pick it up any time after five.'
	)

	sendText(
		2 * DAY_MINUTES,
		maya,
		bob,
		'Could I borrow your tent next weekend?'
	)
	sendText(
		2 * DAY_MINUTES - 25,
		bob,
		maya,
		'Of course. One pole is bent, but it stands.'
	)

	sendText(
		DAY_MINUTES + 90,
		alice,
		maya,
		'The translation is done. I left **two questions** in chapter 4.'
	)
	sendText(
		DAY_MINUTES + 40,
		maya,
		alice,
		'It reads beautifully. Paying the invoice now.'
	)
	sendTransfer(DAY_MINUTES + 37, maya, alice, {
		coin: 'USDT',
		text: '240',
		comment: 'Invoice 31'
	})

	sendText(
		DAY_MINUTES + 10,
		bob,
		alice,
		'Are we still on for the lake on Saturday?'
	)
	sendText(
		DAY_MINUTES + 6,
		alice,
		bob,
		'Yes! I booked the cabin this morning.'
	)
	const questionId = sendText(
		DAY_MINUTES + 5,
		alice,
		bob,
		'Shall we take the 8:15 train or drive?'
	)
	const answerId = confirmInPast(3 * HOUR_MINUTES, () =>
		bob.sendPayload(alice, {
			kind: 'text',
			text: 'The train. I will bring breakfast.',
			replyToId: questionId
		})
	)
	confirmInPast(3 * HOUR_MINUTES - 2, () =>
		alice.sendPayload(bob, {
			kind: 'reaction',
			targetId: answerId,
			emoji: '👍'
		})
	)
	sendTransfer(2 * HOUR_MINUTES, bob, alice, {
		coin: 'ETH',
		text: '0.025',
		comment: 'My half of the cabin'
	})
	sendTransfer(HOUR_MINUTES, alice, bob, {
		coin: 'ADM',
		text: '25',
		comment: 'For the coffee'
	})
	sendText(18, bob, alice, 'Thanks! See you on the platform at eight.')
	alignHeights(chains)
}
