import { createServerUrlSchema } from './server-url.schema'

const schema = createServerUrlSchema({
	protocols: ['https:', 'http:'],
	existingUrls: ['https://known.example']
})

it.each([
	['node.example', 'https://node.example'],
	[' HTTPS://Node.Example/ \n', 'https://node.example'],
	['\u200bhttps://node.example:443', 'https://node.example'],
	['node.example:36666', 'https://node.example:36666'],
	['http://node.example/api/', 'http://node.example/api']
])('normalizes %j to %s', (text, expectedUrl) => {
	expect(schema.parse({ url: text })).toEqual({ url: expectedUrl })
})

it.each([
	['', 'invalid_url'],
	['node', 'invalid_url'],
	['my node.example', 'invalid_url'],
	['https://node.example?key=1', 'invalid_url'],
	[`https://node.example/${'a'.repeat(300)}`, 'invalid_url'],
	[`node.example/${'я'.repeat(100)}`, 'invalid_url'],
	['ftp://node.example', 'unsupported_protocol'],
	['https://user:password@node.example', 'has_credentials'],
	['KNOWN.example/', 'duplicate_url']
])('refuses %j with %s', (text, expectedIssue) => {
	expect(schema.safeParse({ url: text }).error.issues[0].message).toBe(
		expectedIssue
	)
})

it('refuses a relay without TLS when only wss: is accepted', () => {
	const relaySchema = createServerUrlSchema({
		protocols: ['wss:'],
		existingUrls: []
	})

	expect(
		relaySchema.safeParse({ url: 'ws://relay.example' }).error.issues[0]
			.message
	).toBe('unsupported_protocol')
})
