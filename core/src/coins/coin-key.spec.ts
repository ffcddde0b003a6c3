import dashcore from '@dashevo/dashcore-lib'
import { mnemonicToSeedSync } from 'bip39'
import bitcore from 'bitcore-lib'
import dogecore from 'bitcore-lib-doge'
import { Wallet } from 'ethers'

import vectors from '../../fixtures/coins.json'
import { deriveMessagingKeys } from '../adamant'

import { deriveCoinKey, exportPrivateKey } from './coin-key'
import { getNetworkCoins } from './find-coins'
import { deriveTestKey } from './test-support/test-wallet'

describe.each(vectors.accounts)('account: $description', account => {
	const { passphrase, official, standard } = account
	const seed = new Uint8Array(mnemonicToSeedSync(passphrase))

	it.each([
		['adamant', 'BTC', official.BTC],
		['adamant', 'DOGE', official.DOGE],
		['adamant', 'DASH', official.DASH],
		['adamant', 'ETH', official.ETH],
		['standard', 'BTC', standard.BTC_BIP84],
		['standard', 'DOGE', standard.DOGE],
		['standard', 'DASH', standard.DASH],
		['standard', 'ETH', standard.ETH]
	])('derives the %s key of %s', (scheme, coin, expected) => {
		const { address, privateKey } = deriveCoinKey({
			passphrase,
			seed,
			coin,
			scheme
		})

		expect(address).toBe(expected.address)
		expect(exportPrivateKey({ coin, privateKey })).toBe(
			expected.wif ?? expected.privateKey
		)
	})
})

describe.each(['standard', 'adamant'])('scheme %s', scheme => {
	it.each(getNetworkCoins('ETH'))('holds %s at the ETH key', coin => {
		expect(deriveTestKey(coin, scheme)).toEqual(
			deriveTestKey('ETH', scheme)
		)
	})

	it('holds ADM at the messaging key', () => {
		const seed = mnemonicToSeedSync(vectors.transactions.passphrase)
		const { address, secretKey } = deriveMessagingKeys(new Uint8Array(seed))

		expect(deriveTestKey('ADM', scheme)).toEqual({
			address,
			privateKey: secretKey
		})
	})

	it.each([
		[
			'BTC',
			bitcore,
			scheme === 'standard' ? 'witnesspubkeyhash' : undefined
		],
		['DOGE', dogecore, undefined],
		['DASH', dashcore, undefined]
	])(
		'exports a %s key that bitcore imports',
		(coin, library, addressType) => {
			const { address, privateKey } = deriveTestKey(coin, scheme)

			const imported = library.PrivateKey.fromWIF(
				exportPrivateKey({ coin, privateKey })
			)

			expect(imported.toAddress(undefined, addressType).toString()).toBe(
				address
			)
		}
	)

	it('exports an ETH key that ethers imports', () => {
		const { address, privateKey } = deriveTestKey('ETH', scheme)

		const imported = new Wallet(
			exportPrivateKey({ coin: 'ETH', privateKey })
		)

		expect(imported.address).toBe(address)
	})
})

it('exports the ADM secret key as 128 hexadecimal digits', () => {
	const { privateKey } = deriveTestKey('ADM', 'standard')

	expect(exportPrivateKey({ coin: 'ADM', privateKey })).toMatch(
		/^[0-9a-f]{128}$/
	)
})
