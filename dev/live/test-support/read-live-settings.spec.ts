import { ADM_MAINNET_NETHASH } from '@sealpost/relay'

import { startHttpStub } from '../../../relay/src/test-support/start-http-stub'
import { createTestPassphrase } from '../../accounts/account-identity'

import { readLiveSettings, requireLiveVariables } from './read-live-settings'

const PRIVATE_NETHASH = '11'.repeat(32)

let stub

afterEach(() => stub?.stop())

async function readSettingsOfNode(nethash, variables = {}) {
	stub = await startHttpStub(response =>
		response.end(JSON.stringify({ network: { nethash } }))
	)
	return readLiveSettings({
		ADM_NODE_URL: stub.url,
		ADM_FUNDED_PASSPHRASE: createTestPassphrase('funder'),
		...variables
	})
}

it('names the required variables when they are unset', () => {
	expect(() => requireLiveVariables({})).toThrow(
		/ADM_NODE_URL.*ADM_FUNDED_PASSPHRASE/
	)
})

it("uses the node's nethash by default", async () => {
	expect((await readSettingsOfNode(PRIVATE_NETHASH)).nethash).toBe(
		PRIVATE_NETHASH
	)
})

it('refuses a mainnet node, whatever ADM_NETHASH says', async () => {
	await expect(
		readSettingsOfNode(ADM_MAINNET_NETHASH, {
			ADM_NETHASH: PRIVATE_NETHASH
		})
	).rejects.toThrow('mainnet node')
})

it('refuses a node of another chain than ADM_NETHASH', async () => {
	await expect(
		readSettingsOfNode(PRIVATE_NETHASH, { ADM_NETHASH: '22'.repeat(32) })
	).rejects.toThrow('ADM_NETHASH differs')
})
