import { markChatRead } from '@/store/chats/chats.thunk'
import {
	loadMoreMessages,
	searchMessages,
	sendReaction
} from '@/store/messages/messages.thunk'

import { createDeviceStandIns } from '../../../../dev/testing/create-device-stand-ins'
import { createTestNetwork } from '../../../../dev/testing/create-test-network'
import {
	createAdmAccount,
	createChatDevice
} from '../test-support/chat-fixture'
import { openMessageDatabase } from '../test-support/message-database'

/** A full scan of these partial indexes does not grow with the confirmed history. */
const BOUNDED_INDEX_PATTERN = /INDEX (pending|encrypted|unsent)_messages/

async function recordStatements(): Promise<Set<string>> {
	const statements = new Set<string>()
	const { databaseStorage } = await createDeviceStandIns()
	const { openDatabase } = databaseStorage
	databaseStorage.openDatabase = async key => {
		const connection = await openDatabase(key)
		const addRecording = runStatement => (statement, parameters) => {
			statements.add(statement)
			return runStatement(statement, parameters)
		}
		return {
			...connection,
			selectRows: addRecording(connection.selectRows),
			runStatement: addRecording(connection.runStatement)
		}
	}
	const network = await createTestNetwork()
	try {
		const [alice, bob] = ['alice', 'bob'].map(name =>
			createAdmAccount(network, name)
		)
		const [messageId] = network.seedMessages(
			Array.from({ length: 50 }, () => ({
				sender: bob,
				recipient: alice,
				text: 'hello'
			}))
		)
		const device = await createChatDevice(network, alice, bob, {
			databaseStorage
		})
		await device.runThunk(loadMoreMessages(bob.address, 'older'))
		await device.sendText('/help')
		await device.runThunk(sendReaction({ messageId, emoji: '👍' }))
		bob.sendPayload(alice, {
			kind: 'transfer_claim',
			coin: 'BTC',
			amount: '1',
			hash: 'a'.repeat(64),
			comment: '',
			replyToId: messageId
		})
		alice.writeContactList({ [bob.address]: 'Bob' })
		await network.advanceTime(70_000)
		await device.runThunk(markChatRead(bob.address))
		await device.getMessaging().openChat(bob.address, messageId)
		await device.getMessaging().countUnsentMessages()
		await device.getMessaging().readNotificationBaseline()
		await device.runThunk(searchMessages('hello'))
	} finally {
		network.stop()
	}
	return statements
}

let plans: { statement: string; plan: string }[]

beforeAll(async () => {
	const statements = [...(await recordStatements())].filter(statement =>
		/(FROM|JOIN|UPDATE) messages\b/.test(statement)
	)
	const sql = await openMessageDatabase()
	plans = []
	for (const statement of statements) {
		const steps = await sql.selectRows<{ detail: string }>(
			`EXPLAIN QUERY PLAN ${statement}`
		)
		plans.push({
			statement,
			plan: steps.map(step => step.detail).join('\n')
		})
	}
	await sql.close()
})

it('scans the message history in no statement', () => {
	expect(plans.length).toBeGreaterThan(15)
	expect(
		plans.filter(
			({ plan }) =>
				/SCAN messages/.test(plan) && !BOUNDED_INDEX_PATTERN.test(plan)
		)
	).toEqual([])
})

it('sorts only search results outside an index', () => {
	expect(
		plans.filter(
			({ plan, statement }) =>
				/TEMP B-TREE/.test(plan) && !statement.includes('MATCH')
		)
	).toEqual([])
})

it('finds unread messages and commands without reading their chat', () => {
	const filteredPlans = plans.filter(({ statement }) =>
		/is_(unread|command) = 1/.test(statement)
	)

	expect(filteredPlans.map(({ plan }) => plan)).toEqual(
		Array(3).fill(expect.stringMatching(/INDEX (unread|command)_messages/))
	)
})
