import { ADDRESS_RECORD_KEYS } from '@sealpost/core'

import {
	createNetworkPerTest,
	logInUser
} from '@/services/transfers/test-support/wallet-user'

import { selectAddressRecordStatus } from '@/store/wallets/wallets.selector'
import { publishAddresses } from '@/store/wallets/wallets.thunk'

import { findAddressRecord } from '../../../dev/accounts/scripted-account'

const network = createNetworkPerTest()

describe('when the newest own record is malformed', () => {
	async function setUpMalformedRecord() {
		const account = network.createFundedAccount('alice', {
			balances: { ADM: '1' }
		})
		const alice = await logInUser(network, account)
		account.writeRecord(ADDRESS_RECORD_KEYS.BTC, 'none')
		await network.advanceTime(10_000)
		return alice
	}

	it('reports the address as unpublished', async () => {
		const { device } = await setUpMalformedRecord()

		expect(selectAddressRecordStatus(device.getState(), 'BTC')).toBe(
			'unpublished'
		)
	})

	it('publishes the address again', async () => {
		const { account, device } = await setUpMalformedRecord()

		await device.runThunk(publishAddresses(['BTC']))
		await network.advanceTime(10_000)

		expect(findAddressRecord(network.chains, account.address, 'BTC')).toBe(
			account.getCoinAddress('BTC')
		)
	})
})
