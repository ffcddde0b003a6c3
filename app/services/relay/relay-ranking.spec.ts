import { createRelayRanking } from './relay-ranking'

const RELAY_URLS = ['wss://a.test', 'wss://b.test']
const COOLDOWN_MS = 10 * 60_000

function setUpRanking() {
	const time = { nowMs: 0 }
	const ranking = createRelayRanking({ getMonotonicTimeMs: () => time.nowMs })
	ranking.demoteRelay('wss://a.test', RELAY_URLS)
	return { ranking, time }
}

it('ranks a demoted relay last, also after the cooldown', () => {
	const { ranking, time } = setUpRanking()

	time.nowMs = COOLDOWN_MS

	expect(ranking.sortRelayUrls(RELAY_URLS)).toEqual([
		'wss://b.test',
		'wss://a.test'
	])
})

it('keeps a relay whose only alternative has a recent fault', () => {
	const { ranking, time } = setUpRanking()

	time.nowMs = COOLDOWN_MS - 1

	expect(ranking.demoteRelay('wss://b.test', RELAY_URLS)).toBe(false)
})

it('does not demote a relay twice within the cooldown', () => {
	const { ranking } = setUpRanking()

	expect(ranking.demoteRelay('wss://a.test', RELAY_URLS)).toBe(false)
})

it('prefers the relay with the oldest fault', () => {
	const { ranking, time } = setUpRanking()
	time.nowMs = COOLDOWN_MS

	ranking.demoteRelay('wss://b.test', RELAY_URLS)

	expect(ranking.sortRelayUrls(RELAY_URLS)).toEqual(RELAY_URLS)
})

describe('with a built-in relay', () => {
	const BUILT_IN_URL = 'wss://built-in.test'
	const createRanking = () =>
		createRelayRanking({ getMonotonicTimeMs: () => 0 }, [BUILT_IN_URL])

	it("does not leave the user's only relay for it", () => {
		const relayUrls = ['wss://a.test', BUILT_IN_URL]

		expect(createRanking().demoteRelay('wss://a.test', relayUrls)).toBe(
			false
		)
	})

	it("ranks the user's faulty relay above it", () => {
		const relayUrls = [...RELAY_URLS, BUILT_IN_URL]
		const ranking = createRanking()

		ranking.demoteRelay('wss://a.test', relayUrls)

		expect(ranking.sortRelayUrls(relayUrls)).toEqual([
			'wss://b.test',
			'wss://a.test',
			BUILT_IN_URL
		])
	})
})
