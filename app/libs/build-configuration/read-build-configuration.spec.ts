import { readBuildConfiguration } from './read-build-configuration'

function readWith(variables) {
	jest.replaceProperty(process, 'env', variables)
	return readBuildConfiguration()
}

afterEach(() => jest.restoreAllMocks())

it('defaults to no relay and the bots of the main network', () => {
	expect(readWith({})).toEqual({
		relayUrls: [],
		relayProtocols: ['wss:'],
		assistantAddress: 'U11138426591213238985',
		exchangerAddress: 'U5149447931090026688'
	})
})

it('treats the blank values of .env.example as absent', () => {
	expect(
		readWith({
			EXPO_PUBLIC_RELAY_URLS: '',
			EXPO_PUBLIC_ASSISTANT_ADDRESS: '',
			EXPO_PUBLIC_EXCHANGER_ADDRESS: ' '
		})
	).toEqual(readWith({}))
})

it('normalizes the relay list and keeps its order', () => {
	const { relayUrls } = readWith({
		EXPO_PUBLIC_RELAY_URLS:
			' wss://B.test/, wss://a.test:8443,wss://b.test,'
	})

	expect(relayUrls).toEqual(['wss://b.test', 'wss://a.test:8443'])
})

it.each([
	'ws://relay.test',
	'https://relay.test',
	'wss://user:secret@relay.test',
	'wss://'
])('refuses the relay URL %s', url => {
	expect(() => readWith({ EXPO_PUBLIC_RELAY_URLS: url })).toThrow(
		/expected a wss:\/\/ URL.*EXPO_PUBLIC_RELAY_URLS\[0]/s
	)
})

it('accepts another bot address', () => {
	expect(
		readWith({ EXPO_PUBLIC_EXCHANGER_ADDRESS: 'U3083575821753955768' })
			.exchangerAddress
	).toBe('U3083575821753955768')
})

it('names the variable that holds an invalid bot address', () => {
	expect(() =>
		readWith({ EXPO_PUBLIC_ASSISTANT_ADDRESS: 'adelina' })
	).toThrow('EXPO_PUBLIC_ASSISTANT_ADDRESS')
})
