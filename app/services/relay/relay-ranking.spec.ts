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
