import { stepCommand, suggestCommands } from './commands'

const history = ['/rates ADM', '/calc 1 BTC in USD', '/rates BTC']

describe('stepCommand', () => {
	it.each([
		['/', 'older', '/rates ADM'],
		['/rates ADM', 'older', '/calc 1 BTC in USD'],
		['/rates BTC', 'older', '/rates ADM'],
		['/rates BTC', 'newer', '/calc 1 BTC in USD'],
		['/rates ADM', 'newer', '/rates BTC'],
		['/', 'newer', '/rates BTC']
	])('from %s, %s selects %s', (text, direction, expected) => {
		expect(stepCommand({ text, history, direction })).toBe(expected)
	})
})

describe('suggestCommands', () => {
	it('lists each recent command name once', () => {
		expect(
			suggestCommands({ text: '/', history, isExchanger: false })
		).toEqual(['/rates', '/calc'])
	})

	it("completes a typed prefix in any case with the exchanger's commands", () => {
		expect(
			suggestCommands({ text: '/CA', history, isExchanger: true })
		).toEqual(['/calc', '/cancel'])
	})

	it('lists every name again once the typed name is complete', () => {
		expect(
			suggestCommands({ text: '/calc 5', history, isExchanger: false })
		).toEqual(['/rates', '/calc'])
	})
})
