import { screen, within } from '@testing-library/react-native'

import { pressButton, renderApp, setUpNetwork } from '@/test-support/render-app'

import vectors from '../../../../core/fixtures/adamant.json'
import { createAdmEntry } from '../../../../dev/chains/adm/adm-entry'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

const BUBBLE = 'message'
const CARD = 'transfer-card'
/** By vector name: the row's kind and its text. Any other vector is a bubble with its plaintext. */
const EXPECTED_ROWS = {
	whitespace_and_quotes: [BUBBLE, /line 1\s+"line 2"/],
	adm_transfer_with_comment: [CARD, /0\.5 ADM.*for lunch/],
	adm_transfer_empty_comment: [CARD, /0\.5 ADM/],
	rich_transfer_eth: [CARD, /0\.002 ETH.*thanks/],
	rich_transfer_btc: [CARD, /0\.00015 BTC/],
	rich_transfer_usdt: [CARD, /25\.5 USDT.*долг/],
	reply: [BUBBLE, /hello.*hi there/],
	reply_with_coin_transfer: [CARD, /hello.*10 DOGE/],
	reply_with_adm_transfer: [CARD, /hello.*0\.1 ADM.*here you are/],
	attachment: [BUBBLE, /photo\.png20 KB.*doesn’t download attachments/]
}
const VECTORS_WITHOUT_ROW = ['reaction', 'reaction_removed', 'signal']
const getVector = name => vectors.messages.find(vector => vector.name === name)

/** Confirms the vectors, one per block, and opens the newest chat of the account `sender`. */
async function renderVectors(names) {
	for (const name of names) {
		const entry = createAdmEntry(getVector(name).transaction)
		network.chains.ADM.ledger.creditBalance(
			entry.senderId,
			BigInt(entry.fee + entry.amount)
		)
		network.chains.ADM.confirmEntries([entry])
	}
	for (const { address, publicKey } of vectors.accounts.slice(0, 2))
		network.chains.ADM.sharePublicKey({
			address,
			publicKey: Buffer.from(publicKey, 'hex')
		})
	await renderApp(network, { account: vectors.accounts[0] })
	await pressButton(/^U\d+…/)
	await screen.findByTestId('message-list')
}

it.each(
	vectors.messages.filter(({ name }) => !VECTORS_WITHOUT_ROW.includes(name))
)('renders $name as its kind', async ({ name, plaintext }) => {
	const [testId, text] = EXPECTED_ROWS[name] ?? [BUBBLE, plaintext]

	await renderVectors(name.startsWith('reply') ? ['ascii', name] : [name])

	const [newestRow] = await screen.findAllByTestId(testId)
	expect(newestRow).toHaveTextContent(text, { exact: false })
})

it('renders a reaction below its message', async () => {
	await renderVectors(['ascii', 'reaction'])

	expect(
		within(screen.getByTestId('message-list')).getByText('👍')
	).toBeOnTheScreen()
	expect(screen.getAllByRole('article')).toHaveLength(1)
})

it.each([
	['a removed reaction', ['reaction', 'reaction_removed']],
	['a signal', ['signal']]
])('renders nothing for %s', async (_, names) => {
	await renderVectors(['ascii', ...names])

	expect(screen.queryByText('👍')).toBeNull()
	expect(screen.getAllByRole('article')).toHaveLength(1)
})
