import { createAccountIdentity } from '../accounts/account-identity'
import { startBots } from '../bots/start-bots'

import { startControlServer } from './start-control-server'
import { createServerChains } from './start-stand-in'

let chains, server

beforeEach(async () => {
	chains = createServerChains()
	server = await startControlServer({ chains, bots: startBots(chains) }, 0)
})
afterEach(() => server.stop())

function sendCommand(command, headers = {}) {
	return fetch(`http://127.0.0.1:${server.port}/`, {
		method: 'POST',
		headers,
		body: JSON.stringify(command.split(' '))
	})
}

it.each(['1.5', '1,5'])(
	'funds a test login with %s coins',
	async amountText => {
		await sendCommand(`fund newcomer ${amountText} usdt`)

		expect(
			chains.getBalance(
				'USDT',
				createAccountIdentity('newcomer').getCoinAddress('USDT')
			)
		).toBe(1_500_000n)
	}
)

it('applies a chain command only to the named network', async () => {
	await sendCommand('mine btc 3')

	expect(chains.BTC.ledger.getHeight() - chains.DOGE.ledger.getHeight()).toBe(
		3
	)
})

it('answers an invalid argument with the usage', async () => {
	const response = await sendCommand('stop-node ADM 9')

	expect([response.status, await response.text()]).toEqual([
		400,
		expect.stringContaining('Usage: stop-node')
	])
})

it('refuses a request from a web page', async () => {
	const response = await sendCommand('pause', { origin: 'http://localhost' })

	expect(response.status).toBe(403)
})
