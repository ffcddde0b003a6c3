import { groupAddress, shortenAddress } from './format-address'

it('shortens an address in the middle', () => {
	expect(shortenAddress('U2171317872348557735')).toBe('U217131…7735')
})

it('keeps an address that shortening would not make shorter', () => {
	expect(shortenAddress('U12345678901')).toBe('U12345678901')
})

it('keeps the remainder as the last group', () => {
	expect(groupAddress('bc1qw508d6')).toEqual(['bc1q', 'w508', 'd6'])
})

it('starts counting groups after a 0x prefix', () => {
	expect(groupAddress('0x4e9b21f0')).toEqual(['0x 4e9b', '21f0'])
})
