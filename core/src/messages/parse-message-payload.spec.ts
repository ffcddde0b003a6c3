import fc from 'fast-check'

import { getMessageVector } from '../test-support/adamant-vectors'
import { PROPERTY_OPTIONS } from '../test-support/property-options'

import { parseMessagePayload } from './parse-message-payload'

const TARGET_ID = '975780013989881795'
const HASH_DIGITS = 'ab'.repeat(32)
const CLAIM = {
	type: 'eth_transaction',
	amount: '1',
	hash: `0x${HASH_DIGITS}`,
	comments: ''
}

const parseRich = value =>
	parseMessagePayload({ chatType: 2, plaintext: JSON.stringify(value) })
const parseClaim = fields => parseRich({ ...CLAIM, ...fields })

describe('parseMessagePayload', () => {
	it.each([
		['ascii', { kind: 'text', text: 'hello' }],
		['json_text_in_basic_message', { kind: 'text' }],
		['adm_transfer_empty_comment', { kind: 'text', text: '' }],
		[
			'rich_transfer_eth',
			{
				kind: 'transfer_claim',
				coin: 'ETH',
				amount: '2000000000000000',
				comment: 'thanks'
			}
		],
		[
			'rich_transfer_btc',
			{ kind: 'transfer_claim', coin: 'BTC', amount: '15000' }
		],
		[
			'rich_transfer_usdt',
			{ kind: 'transfer_claim', coin: 'USDT', amount: '25500000' }
		],
		['reply', { kind: 'text', text: 'hi there', replyToId: TARGET_ID }],
		[
			'reply_with_coin_transfer',
			{ kind: 'transfer_claim', coin: 'DOGE', replyToId: TARGET_ID }
		],
		[
			'reply_with_adm_transfer',
			{ kind: 'text', text: 'here you are', replyToId: TARGET_ID }
		],
		['reaction', { kind: 'reaction', targetId: TARGET_ID, emoji: '👍' }],
		['reaction_removed', { kind: 'reaction', emoji: '' }],
		[
			'attachment',
			{
				kind: 'attachment',
				files: [{ name: 'photo.png', byteCount: 20480 }],
				comment: 'a picture'
			}
		],
		['signal', { kind: 'signal' }]
	])('parses the message %s', (name, expected) => {
		const { transaction, plaintext } = getMessageVector(name)

		expect(
			parseMessagePayload({
				chatType: transaction.asset.chat.type,
				plaintext
			})
		).toMatchObject(expected)
	})

	it('reads the legacy chat type as text', () => {
		expect(parseMessagePayload({ chatType: 0, plaintext: 'hi' })).toEqual({
			kind: 'text',
			text: 'hi'
		})
	})

	it.each([
		[4, 'hi'],
		[2, 'not JSON'],
		[2, 'null'],
		[2, '{"files":[]}'],
		[2, '{"reactto_id":"x","react_message":"👍"}'],
		[2, `{"reactto_id":"1","react_message":"${'a'.repeat(33)}"}`]
	])('reports chat type %d with %s as unsupported', (chatType, plaintext) => {
		expect(parseMessagePayload({ chatType, plaintext })).toEqual({
			kind: 'unsupported'
		})
	})

	it('keeps the fallback text and the quoted id of an unsupported reply', () => {
		const reply = {
			replyto_id: '1',
			reply_message: { type: 'poll', text_fallback: 'Lunch?' }
		}

		expect(parseRich(reply)).toEqual({
			kind: 'unsupported',
			fallbackText: 'Lunch?',
			replyToId: '1'
		})
	})

	it('lists at most 10 files', () => {
		expect(
			parseRich({ files: Array(11).fill({ size: 1 }) })
		).toHaveProperty('files.length', 10)
	})

	it('returns a serializable payload for any field values', () => {
		const createValues = (validValue: unknown) =>
			fc.oneof(fc.constant(validValue), fc.jsonValue())
		const contents = fc.record({
			type: fc.constantFrom(
				'eth_transaction',
				'lsk_transaction',
				'x_transaction',
				'constructor'
			),
			amount: fc.oneof(
				fc.double(),
				fc.stringMatching(/^\d+\.?\d*(e-?\d+)?$/),
				fc.jsonValue()
			),
			hash: createValues(CLAIM.hash),
			comments: fc.jsonValue(),
			replaces_hash: createValues(HASH_DIGITS),
			files: createValues([{ size: 1 }])
		})
		const replies = fc.record({
			replyto_id: createValues('1'),
			reply_message: fc.oneof(contents, fc.jsonValue())
		})
		const property = fc.property(
			fc.oneof(contents, replies, fc.jsonValue()),
			value => {
				const payload = parseRich(value)
				expect(JSON.parse(JSON.stringify(payload))).toStrictEqual(
					payload
				)
			}
		)

		fc.assert(property, PROPERTY_OPTIONS)
	})
})

describe('a transfer claim', () => {
	it('has a case-insensitive type', () => {
		expect(parseClaim({ type: 'ETH_Transaction' })).toMatchObject({
			coin: 'ETH'
		})
	})

	it.each([HASH_DIGITS, `0X${HASH_DIGITS.toUpperCase()}`])(
		'normalizes the hash %s',
		hash => {
			expect(parseClaim({ hash })).toMatchObject({ hash: CLAIM.hash })
		}
	)

	it.each([
		[0.5, '500000'],
		['1e-6', '1'],
		['1.5E2', '150000000'],
		['0.30000000000000004', '300000']
	])('converts the USDT amount %p to %s base units', (amount, expected) => {
		expect(parseClaim({ type: 'usdt_transaction', amount })).toMatchObject({
			amount: expected
		})
	})

	it.each([
		{ amount: '0' },
		{ amount: '-1' },
		{ amount: '1,5' },
		{ amount: '1e99' },
		{ hash: '0x00' },
		{ hash: undefined },
		{ type: 'adm_transaction' }
	])('is unsupported with %p', fields => {
		expect(parseClaim(fields)).toEqual({ kind: 'unsupported' })
	})

	it('keeps the amount of an unknown coin as text', () => {
		expect(
			parseClaim({ type: 'kly_transaction', amount: '2.5' })
		).toMatchObject({
			kind: 'unknown_coin_claim',
			ticker: 'KLY',
			amountText: '2.5'
		})
	})

	it.each([HASH_DIGITS, '16675119558142864075'])(
		'treats the former Lisk chain id %s as an unknown coin',
		hash => {
			expect(parseClaim({ type: 'lsk_transaction', hash })).toMatchObject(
				{ kind: 'unknown_coin_claim', ticker: 'LSK' }
			)
		}
	)

	it.each(['not a hash', CLAIM.hash])('ignores replaces_hash %s', hash => {
		expect(parseClaim({ replaces_hash: hash })).not.toHaveProperty(
			'replacesHash'
		)
	})
})
