import { parseAddress } from '@sealpost/core'
import { z } from 'zod'

import type { BuildConfiguration } from '@/types/dependencies.type'

import { createServerUrlSchema } from '@/schemas/server-url.schema'

const RELAY_PROTOCOLS = ['wss:']
// The bots of the ADAMANT main network.
const DEFAULT_ASSISTANT_ADDRESS = 'U11138426591213238985'
const DEFAULT_EXCHANGER_ADDRESS = 'U5149447931090026688'

const relayFormSchema = createServerUrlSchema({
	protocols: RELAY_PROTOCOLS,
	existingUrls: []
})

const relayUrlSchema = z.string().transform((text, context) => {
	const result = relayFormSchema.safeParse({ url: text })
	if (result.success) return result.data.url
	context.addIssue('expected a wss:// URL without credentials or a query')
	return z.NEVER
})

function createBotAddressSchema(defaultAddress: string): z.ZodType<string> {
	return z
		.string()
		.default('')
		.transform((text, context) => {
			try {
				return parseAddress({
					text: text.trim() || defaultAddress,
					coin: 'ADM'
				})
			} catch {
				context.addIssue(`expected an ADM address, received "${text}"`)
				return z.NEVER
			}
		})
}

const environmentSchema = z.object({
	EXPO_PUBLIC_RELAY_URLS: z
		.string()
		.default('')
		.transform(text => text.split(/[\s,]+/).filter(url => url !== ''))
		.pipe(z.array(relayUrlSchema)),
	EXPO_PUBLIC_ASSISTANT_ADDRESS: createBotAddressSchema(
		DEFAULT_ASSISTANT_ADDRESS
	),
	EXPO_PUBLIC_EXCHANGER_ADDRESS: createBotAddressSchema(
		DEFAULT_EXCHANGER_ADDRESS
	)
})

/** Throws an error that names each invalid variable. */
export function readBuildConfiguration(): BuildConfiguration {
	// Expo inlines a variable only where it is written as `process.env.NAME`.
	const result = environmentSchema.safeParse({
		EXPO_PUBLIC_RELAY_URLS: process.env.EXPO_PUBLIC_RELAY_URLS,
		EXPO_PUBLIC_ASSISTANT_ADDRESS:
			process.env.EXPO_PUBLIC_ASSISTANT_ADDRESS,
		EXPO_PUBLIC_EXCHANGER_ADDRESS: process.env.EXPO_PUBLIC_EXCHANGER_ADDRESS
	})
	if (!result.success)
		throw new Error(
			`Invalid build configuration:\n${z.prettifyError(result.error)}`
		)
	return {
		relayUrls: [...new Set(result.data.EXPO_PUBLIC_RELAY_URLS)],
		relayProtocols: RELAY_PROTOCOLS,
		assistantAddress: result.data.EXPO_PUBLIC_ASSISTANT_ADDRESS,
		exchangerAddress: result.data.EXPO_PUBLIC_EXCHANGER_ADDRESS
	}
}
