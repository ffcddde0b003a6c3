import type { Coin } from '@sealpost/core'

import type { FundingOptions } from '../../../../dev/accounts/fund-account'
import type { TestNetwork } from '../../../../dev/testing/create-test-network'

import { logInUser, toAddress, toBaseUnits, toPartner } from './wallet-user'

export const CHAT_BALANCES = { ADM: '10', BTC: '1', ETH: '1' }
export const CLAIMANT_BALANCES = {
	ADM: '10',
	BTC: '1',
	ETH: '1',
	USDT: '10',
	USDC: '10'
}
export const CLAIMED_AMOUNT = 1_000_000n

const logInAlice = (network: TestNetwork, options: FundingOptions) =>
	logInUser(network, network.createFundedAccount('alice', options))

/** Alice uses the app, with a draft that pays 2 `coin` to Bob's address. */
export async function setUpSender(
	network: TestNetwork,
	coin: Coin,
	balances = { ADM: '10', [coin]: '10' }
) {
	const alice = await logInAlice(network, { balances })
	const bob = network.createFundedAccount('bob', { balances: {} })
	return {
		alice,
		bob,
		chain: network.chains[coin] ?? network.chains.ETH,
		draft: { coin, recipient: toAddress(bob, coin), amountText: '2' },
		amount: toBaseUnits('2', coin)
	}
}

/** Alice uses the app; `quoteDraft` prices 0.1 `coin` to Bob's address, with `fields` replaced. */
export async function setUpForm(
	network: TestNetwork,
	coin: Coin,
	balances = { [coin]: '1' }
) {
	const { alice, bob } = await setUpSender(network, coin, balances)
	const draft = { coin, recipient: toAddress(bob, coin), amountText: '0.1' }
	return {
		alice,
		bob,
		draft,
		quoteDraft: (fields = {}) => alice.quote({ ...draft, ...fields })
	}
}

/** Alice uses the app, with a draft that pays 0.1 BTC in her chat with Bob. */
export async function setUpChat(
	network: TestNetwork,
	options: FundingOptions = {}
) {
	const alice = await logInAlice(network, {
		balances: CHAT_BALANCES,
		...options
	})
	const bob = network.createFundedAccount('bob', { balances: { ADM: '1' } })
	return {
		alice,
		bob,
		draft: { coin: 'BTC', recipient: toPartner(bob), amountText: '0.1' }
	}
}

/** Bob uses the app; Alice pays him and sends claims directly on the chains. */
export async function setUpClaimRecipient(network: TestNetwork) {
	const alice = network.createFundedAccount('alice', {
		balances: CLAIMANT_BALANCES
	})
	const bob = await logInUser(
		network,
		network.createFundedAccount('bob', { balances: { ADM: '1', BTC: '1' } })
	)
	const payBob = (coin: Coin, sender = alice) =>
		sender.sendCoins({
			coin,
			recipient: bob.account.getCoinAddress(coin),
			amount: CLAIMED_AMOUNT
		})
	const sendClaim = (
		coin: Coin,
		hash: string,
		{ amount = CLAIMED_AMOUNT, sender = alice, ...fields } = {}
	) =>
		sender.sendPayload(bob.account, {
			kind: 'transfer_claim',
			coin,
			amount: String(amount),
			hash,
			comment: '',
			...fields
		})
	return { alice, bob, payBob, sendClaim }
}
