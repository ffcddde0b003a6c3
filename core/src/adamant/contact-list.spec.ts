import { hexToBytes } from '@noble/hashes/utils.js'
import fc from 'fast-check'

import vectors from '../../fixtures/adamant.json'
import { getAccountKeys } from '../test-support/adamant-vectors'
import { PROPERTY_OPTIONS } from '../test-support/property-options'

import { AdamantError } from './adamant-error'
import {
	decryptContactList,
	encryptContactList,
	getContactNames,
	mergeContactNames
} from './contact-list'

const vector = vectors.contactList
const { value } = vector.transaction.asset.state
const { secretKey } = getAccountKeys(vector.sender)

/** The fill byte 0 gives the shortest padding, and 9 the longest. */
function encryptWithFillByte(contactList, fillByte: number) {
	const getRandomBytes = (byteCount: number) =>
		new Uint8Array(byteCount).fill(fillByte)
	return encryptContactList({ contactList, secretKey, getRandomBytes })
}

describe('encryptContactList', () => {
	const createList = (nameLength: number) => ({
		U123456: { displayName: 'a'.repeat(nameLength) }
	})
	const maxNameLength = 10_125

	it('reproduces the record of the official client', () => {
		const encodePadding = (letters: string) =>
			Uint8Array.of(
				letters.length - 1,
				...[...letters].map(letter => letter.charCodeAt(0) - 97)
			)
		const getRandomBytes = jest
			.fn()
			.mockReturnValueOnce(encodePadding('go'))
			.mockReturnValueOnce(encodePadding('jbfel'))
			.mockReturnValueOnce(hexToBytes(vector.nonceHex))

		expect(
			encryptContactList({
				contactList: vector.payload,
				secretKey,
				getRandomBytes
			})
		).toBe(value)
	})

	it("fits the largest list with the longest padding into the node's limit", () => {
		expect(encryptWithFillByte(createList(maxNameLength), 9)).toHaveLength(
			20_479
		)
	})

	it('refuses a larger list even with the shortest padding', () => {
		expect(() =>
			encryptWithFillByte(createList(maxNameLength + 1), 0)
		).toThrow(expect.objectContaining({ code: 'contact_list_too_large' }))
	})
})

describe('decryptContactList', () => {
	it('reads the record of the official client', () => {
		expect(decryptContactList({ value, secretKey })).toEqual(vector.payload)
	})

	it('reads a name that contains braces', () => {
		const contactList = { U123456: { displayName: '}{' } }

		expect(
			decryptContactList({
				value: encryptWithFillByte(contactList, 3),
				secretKey
			})
		).toEqual(contactList)
	})

	it("rejects another account's record", () => {
		const record = {
			value,
			secretKey: getAccountKeys('recipient').secretKey
		}

		expect(() => decryptContactList(record)).toThrow(
			expect.objectContaining({ code: 'decryption_failed' })
		)
	})

	it('rejects a payload that is not an object', () => {
		const record = { value: encryptWithFillByte('text', 0), secretKey }

		expect(() => decryptContactList(record)).toThrow(
			expect.objectContaining({ code: 'invalid_contact_list' })
		)
	})

	it('throws a typed error for an arbitrary value', () => {
		const fields = fc.oneof(
			fc.jsonValue(),
			fc.stringMatching(/^[0-9a-f]{47,48}$/)
		)
		const envelopes = fc
			.record({ message: fields, nonce: fields })
			.map(envelope => JSON.stringify(envelope))
		const property = fc.property(
			fc.oneof(fc.string(), fc.json(), envelopes),
			value => {
				expect(() => decryptContactList({ value, secretKey })).toThrow(
					AdamantError
				)
			}
		)

		fc.assert(property, PROPERTY_OPTIONS)
	})
})

describe('getContactNames', () => {
	it('skips entries without a name', () => {
		const contactList = {
			U1: { displayName: 'Bob' },
			U2: {},
			U3: null,
			U4: { displayName: 4 },
			U5: { displayName: '' }
		}

		expect(getContactNames(contactList)).toEqual({ U1: 'Bob' })
	})
})

describe('mergeContactNames', () => {
	it('keeps the unknown properties of a renamed entry', () => {
		const contactList = { U1: { displayName: 'Bob', ETH: '0x1' } }

		expect(mergeContactNames(contactList, { U1: 'Rob' })).toEqual({
			U1: { displayName: 'Rob', ETH: '0x1' }
		})
	})

	it('keeps the entries that it is not given', () => {
		expect(
			mergeContactNames({ U1: { displayName: 'Bob' } }, { U2: 'Ann' })
		).toEqual({
			U1: { displayName: 'Bob' },
			U2: { displayName: 'Ann' }
		})
	})

	it('clears a stored name with an empty one', () => {
		expect(
			mergeContactNames({ U1: { displayName: 'Bob' } }, { U1: '' })
		).toEqual({ U1: { displayName: '' } })
	})

	it('adds no entry for an empty name', () => {
		expect(mergeContactNames({}, { U1: '' })).toEqual({})
	})
})
