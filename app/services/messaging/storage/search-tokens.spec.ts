import fc from 'fast-check'

import { searchMessages } from '../chats/message-pages'
import {
	createStoredMessage,
	openMessageDatabase
} from '../test-support/message-database'

import { deleteMessages, upsertMessages } from './message-table'

let sql

beforeEach(async () => {
	sql = await openMessageDatabase()
})
afterEach(() => sql.close())

const storeText = (text: string, id = '1') =>
	upsertMessages(sql, [
		createStoredMessage({ id, content: { kind: 'text', text } })
	])
const countMatches = async (text: string) =>
	(await searchMessages(sql, { text })).messages.length

it.each([
	['Hello, World!', 'WORLD'],
	['the **invoice** is paid', 'invo'],
	['meet me at noon', 'noon meet'],
	['Привет, Ёжик', 'ежик'],
	['Café Straße', 'cafe STRASSE'],
	['ΟΔΟΣ', 'οδος'],
	['明天我们去北京开会', '北京'],
	['東京タワーに行きます', 'タワー'],
	['内容是USDT转账', 'usdt'],
	['내일서울에서 만나요', '서울'],
	['พรุ่งนี้ไปกรุงเทพกัน', 'กรุงเทพ'],
	['مَرْحَبًا بالعالم', 'مرحبا'],
	['नमस्ते दुनिया', 'दुनिया'],
	['great👍thanks', '👍'],
	['see https://example.com/path', 'example.com'],
	['this OR that', 'OR']
])('finds %j by %j', async (text, query) => {
	await storeText(text)

	expect(await countMatches(query)).toBe(1)
})

it.each([
	['北方的京剧', '北京'],
	['hello', 'hello world'],
	['hello', 'hello OR world'],
	['hello', '*'],
	['hello', '%'],
	['hello', 'search_tokens:hello']
])('does not find %j by %j', async (text, query) => {
	await storeText(text)

	expect(await countMatches(query)).toBe(0)
})

it('accepts any text as a query', async () => {
	await storeText('hello')
	const syntax = fc.constantFrom(
		'"',
		"'",
		'*',
		'(',
		')',
		'-',
		'^',
		':',
		' ',
		'NEAR/2',
		'NOT',
		'\0',
		'\uD800',
		'a'
	)

	await fc.assert(
		fc.asyncProperty(
			fc.oneof(
				fc.string({ unit: 'binary' }),
				fc.string({ unit: syntax })
			),
			async text => {
				expect(await countMatches(text)).toBeLessThanOrEqual(1)
			}
		),
		{ seed: 1, numRuns: 300 }
	)
})

it('does not find deleted text through a message that reuses its row', async () => {
	await storeText('deleted')

	await deleteMessages(sql, ['1'])
	await storeText('other', '2')

	expect(await countMatches('deleted')).toBe(0)
})
