import type { CryptoProvider } from '@sealpost/core'
import nodeCrypto from 'node:crypto'

import { createCryptoProvider } from '@/libs/device/crypto.adapter'

const TEST_SCRYPT_COST = 16

/**
 * The production adapter with a cheap scrypt. Both derivations run on the
 * calling thread, because fake timers cannot wait for the thread pool.
 */
export function createTestCryptoProvider(
	getRandomBytes: CryptoProvider['getRandomBytes'] = nodeCrypto.randomBytes
): CryptoProvider {
	return createCryptoProvider<nodeCrypto.KeyObject>({
		randomBytes: getRandomBytes,
		createPublicKey: nodeCrypto.createPublicKey,
		verify: nodeCrypto.verify,
		scrypt: (password, salt, keyLength, _options, callback) =>
			callback(
				null,
				nodeCrypto.scryptSync(password, salt, keyLength, {
					N: TEST_SCRYPT_COST
				})
			),
		pbkdf2: (password, salt, iterationCount, keyLength, digest, callback) =>
			callback(
				null,
				nodeCrypto.pbkdf2Sync(
					password,
					salt,
					iterationCount,
					keyLength,
					digest
				)
			)
	})
}
