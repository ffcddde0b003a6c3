import { MAX_NODE_URL_LENGTH, removeInvisibleCharacters } from '@sealpost/core'
import { z } from 'zod'

export type ServerUrlIssue =
	'invalid_url' | 'unsupported_protocol' | 'has_credentials' | 'duplicate_url'

export interface ServerUrlRules {
	/** The first is assumed when the text has none. */
	protocols: readonly string[]
	existingUrls: readonly string[]
}

function parseUrl(text: string, defaultProtocol: string): URL | null {
	if (text.length > MAX_NODE_URL_LENGTH || /\s/.test(text)) return null
	try {
		return new URL(
			text.includes('://') ? text : `${defaultProtocol}//${text}`
		)
	} catch {
		return null
	}
}

const formatUrl = (url: URL): string =>
	`${url.protocol}//${url.host}${url.pathname.replace(/\/+$/, '')}`

function findIssue(
	url: URL | null,
	rules: ServerUrlRules
): ServerUrlIssue | null {
	// A host without a dot is a typing error: no public server has one.
	if (!url || url.search || !/[.:]/.test(url.host)) return 'invalid_url'
	// The protocol and percent-encoding make the URL longer than the typed text.
	if (formatUrl(url).length > MAX_NODE_URL_LENGTH) return 'invalid_url'
	if (!rules.protocols.includes(url.protocol)) return 'unsupported_protocol'
	// The list of servers is stored unencrypted and is sent to the relay.
	if (url.username || url.password) return 'has_credentials'
	const isDuplicate = rules.existingUrls.some(
		existingUrl => formatUrl(new URL(existingUrl)) === formatUrl(url)
	)
	return isDuplicate ? 'duplicate_url' : null
}

/** The form that adds a node or a relay. An issue's message is a `ServerUrlIssue`. */
export function createServerUrlSchema(
	rules: ServerUrlRules
): z.ZodType<{ url: string }, { url: string }> {
	const urlSchema = z.string().transform((text, context) => {
		const url = parseUrl(
			removeInvisibleCharacters(text).trim(),
			rules.protocols[0] ?? ''
		)
		const issue = findIssue(url, rules)
		if (url && !issue) return formatUrl(url)
		context.addIssue({ code: 'custom', message: issue ?? undefined })
		return z.NEVER
	})
	return z.object({ url: urlSchema })
}
