import fc from 'fast-check'

import vectors from '../../fixtures/adamant.json'
import { PROPERTY_OPTIONS } from '../test-support/property-options'

import { FrameError, parseClientFrame, parseRelayFrame } from './parse-frame'

const [{ transaction, id, fee }] = vectors.messages

const CLIENT_FRAMES = [
	{ type: 'subscribe', address: transaction.senderId, coin: 'ADM' },
	{ type: 'broadcast', coin: 'BTC', rawTx: '00' },
	{ type: 'select_nodes', network: 'ETH', urls: ['https://node.example'] },
	{
		type: 'register_public_key',
		requestId: 1,
		publicKey: transaction.senderPublicKey
	},
	{ type: 'ping' }
]

const RELAY_FRAMES = [
	{
		type: 'tx',
		id,
		coin: 'ADM',
		height: null,
		payload: {
			...transaction,
			id,
			fee,
			height: null,
			recipientPublicKey: null,
			blockTimestamp: null
		}
	},
	{ type: 'block', coin: 'BTC', height: 1 },
	{ type: 'ack', id },
	{ type: 'reject', id, reason: 'Failed to verify signature' },
	{ type: 'result', requestId: 'a', value: null },
	{ type: 'error', code: 'rate_limited', message: '', retryAfterMs: 1 },
	{ type: 'pong', networkTimeMs: null }
]

/** Valid frames in which one field has an arbitrary value. */
function createMutatedFrames(frames: object[]) {
	return fc
		.constantFrom(...frames)
		.chain(frame =>
			fc
				.tuple(fc.constantFrom(...Object.keys(frame)), fc.jsonValue())
				.map(([key, value]) =>
					JSON.stringify({ ...frame, [key]: value })
				)
		)
}

describe.each([
	{
		parse: parseClientFrame,
		name: 'parseClientFrame',
		frames: CLIENT_FRAMES,
		oppositeFrame: RELAY_FRAMES[0]
	},
	{
		parse: parseRelayFrame,
		name: 'parseRelayFrame',
		frames: RELAY_FRAMES,
		oppositeFrame: CLIENT_FRAMES[0]
	}
])('$name', ({ parse, frames, oppositeFrame }) => {
	it.each<object>(frames)('parses a $type frame', frame => {
		expect(parse(JSON.stringify(frame))).toEqual(frame)
	})

	it('rejects a frame of the opposite direction', () => {
		expect(() => parse(JSON.stringify(oppositeFrame))).toThrow(FrameError)
	})

	it('puts no frame content into the error message', () => {
		expect(() => parse('secret')).toThrow(
			new FrameError('frame of length 6 is not JSON')
		)
	})

	it('returns a frame or throws FrameError for any text', () => {
		const texts = fc.oneof(
			fc.string({ unit: 'binary' }),
			fc.json(),
			createMutatedFrames(frames)
		)
		const property = fc.property(texts, text => {
			try {
				return typeof parse(text).type === 'string'
			} catch (error) {
				return error instanceof FrameError
			}
		})

		fc.assert(property, PROPERTY_OPTIONS)
	})
})

it('rejects a network time that a date cannot represent', () => {
	expect(() =>
		parseRelayFrame('{"type":"pong","networkTimeMs":1e16}')
	).toThrow(FrameError)
})
