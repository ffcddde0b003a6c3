import { MAX_NODE_URL_LENGTH, getNodeId, networkSchema } from '@sealpost/core'
import ipaddr from 'ipaddr.js'
import { z } from 'zod'

import { removeCredentials } from '../nodes/remove-credentials'
import type { OperatorNode } from '../relay-context.type'

import { ADM_MAINNET_NETHASH, BUILT_IN_NODES } from './built-in-nodes.constant'
import { ConfigError } from './config-error'
import { readJsonFile } from './read-json-file'
import {
	DEFAULT_INTERVALS,
	DEFAULT_LIMITS,
	type RelayIntervals,
	type RelayLimits
} from './relay-limits.config'

type Environment = Record<string, string | undefined>

function createIntegerSchema(minimum: number, maximum: number) {
	const message = `must be an integer from ${minimum} to ${maximum}`
	return z
		.string()
		.regex(/^\d+$/, message)
		.transform(Number)
		.pipe(z.number(message).min(minimum, message).max(maximum, message))
}

const portSchema = createIntegerSchema(0, 65_535)
/** A longer `setTimeout` delay overflows and fires at once. */
const positiveIntegerSchema = createIntegerSchema(1, 2 ** 31 - 1)
const httpUrlSchema = z.url({
	protocol: /^https?$/,
	error: 'must be an http or https URL'
})
const cidrRangesSchema = z
	.string()
	.transform(text => text.split(',').map(range => range.trim()))
	.refine(
		ranges => ranges.every(range => ipaddr.isValidCIDR(range)),
		'must be comma-separated CIDR ranges, such as 127.0.0.1/32'
	)

const environmentSchema = z.object({
	HOST: z.string().default('127.0.0.1'),
	PORT: portSchema.default(8080),
	METRICS_HOST: z.string().default('127.0.0.1'),
	METRICS_PORT: portSchema.optional(),
	LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
	NODES_FILE: z.string().optional(),
	ADM_NETHASH: z
		.string()
		.regex(/^[0-9a-f]{64}$/, 'must be 64 lower-case hexadecimal digits')
		.default(ADM_MAINNET_NETHASH),
	RATES_FILE: z.string().optional(),
	RATES_SOURCE_URL: httpUrlSchema.optional(),
	RATES_REFRESH_MS: positiveIntegerSchema.default(60_000),
	TRUSTED_PROXIES: cidrRangesSchema.default([]),
	ALLOWED_PRIVATE_RANGES: cidrRangesSchema.default([])
})

const nodesSchema = z
	.array(
		z.object({
			network: networkSchema,
			url: httpUrlSchema.max(MAX_NODE_URL_LENGTH)
		})
	)
	.refine(
		nodes =>
			new Set(
				nodes.map(({ network, url }) =>
					getNodeId({ network, url: removeCredentials(url) })
				)
			).size === nodes.length,
		'lists a node twice'
	)

export interface RelayConfig {
	settings: z.infer<typeof environmentSchema>
	nodes: readonly OperatorNode[]
	limits: RelayLimits
	intervals: RelayIntervals
}

function parseEnvironment<Value>(
	schema: z.ZodType<Value>,
	environment: Environment
): Value {
	const result = schema.safeParse(environment)
	if (result.success) return result.data
	throw new ConfigError(
		result.error.issues
			.map(issue => `${issue.path.join('.')}: ${issue.message}`)
			.join('; ')
	)
}

/** Each key of `defaults` is set by the variable of the same name in upper snake case. */
function parseNumericSettings<Settings extends Record<string, number>>(
	defaults: Settings,
	environment: Environment
): Settings {
	const entries = Object.entries(defaults).map(([key, defaultValue]) => {
		const variableName = key.replace(/[A-Z]/g, '_$&').toUpperCase()
		const schema = z.object({
			[variableName]: positiveIntegerSchema.default(defaultValue)
		})
		return [key, parseEnvironment(schema, environment)[variableName]]
	})
	return Object.fromEntries(entries) as Settings
}

/** Rejects with `ConfigError`. An empty variable counts as unset. */
export async function loadConfig(
	processEnvironment: Environment
): Promise<RelayConfig> {
	const environment = Object.fromEntries(
		Object.entries(processEnvironment).map(([name, value]) => [
			name,
			value?.trim() || undefined
		])
	)
	const settings = parseEnvironment(environmentSchema, environment)
	return {
		settings,
		limits: parseNumericSettings(DEFAULT_LIMITS, environment),
		intervals: parseNumericSettings(DEFAULT_INTERVALS, environment),
		nodes:
			settings.NODES_FILE === undefined
				? BUILT_IN_NODES
				: await readJsonFile({
						variableName: 'NODES_FILE',
						path: settings.NODES_FILE,
						schema: nodesSchema
					})
	}
}
