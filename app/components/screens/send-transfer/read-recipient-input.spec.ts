import { readRecipientInput } from './read-recipient-input'

const ADDRESS = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed'

it('leaves a bare address to the quote', () => {
	expect(readRecipientInput(ADDRESS, 'BTC')).toEqual({ kind: 'text' })
})

it('keeps the chosen token for an Ethereum URI without an amount', () => {
	expect(readRecipientInput(`ethereum:${ADDRESS}`, 'USDT')).toEqual({
		kind: 'payment',
		payment: { coin: 'USDT', address: ADDRESS }
	})
})

it('never reads an amount of ETH as an amount of the chosen token', () => {
	expect(
		readRecipientInput(`ethereum:${ADDRESS}?value=5`, 'USDT')
	).toMatchObject({ payment: { coin: 'ETH', amount: 5n } })
})

it('reports why a URI cannot be used', () => {
	expect(readRecipientInput(`ethereum:${ADDRESS}@56`, 'ETH')).toEqual({
		kind: 'invalid_uri',
		code: 'unsupported_chain'
	})
})
