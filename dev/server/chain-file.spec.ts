import { SUPPORTED_COINS } from '@sealpost/core'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { createEmptyAccount } from '../accounts/fund-account'

import { persistChains, restoreChains } from './chain-file'
import { seedTestLogins } from './seed-test-logins'
import { createServerChains } from './start-stand-in'

const directory = mkdtempSync(path.join(tmpdir(), 'sealpost-chains-'))
const filePath = path.join(directory, 'chains.json')
const savedChains = createServerChains()

beforeAll(() => {
	seedTestLogins(savedChains)
	persistChains(savedChains, filePath)()
})
afterAll(() => rmSync(directory, { recursive: true }))

function readAccount(chains) {
	const alice = createEmptyAccount(chains, 'alice')
	return {
		balances: SUPPORTED_COINS.map(alice.getBalance),
		messages: alice.readMessages()
	}
}

it('restores balances and messages', () => {
	const chains = createServerChains()

	restoreChains(chains, filePath)

	expect(readAccount(chains)).toEqual(readAccount(savedChains))
})

it('reports a missing file', () => {
	expect(
		restoreChains(createServerChains(), path.join(directory, 'absent.json'))
	).toBe(false)
})

it('seeds new chains no lower than the lost ones', () => {
	const chains = createServerChains()

	seedTestLogins(chains)

	expect(chains.ADM.ledger.getHeight()).toBeGreaterThanOrEqual(
		savedChains.ADM.ledger.getHeight()
	)
})
