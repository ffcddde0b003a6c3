import { readFile } from 'node:fs/promises'
import type { z } from 'zod'

import { ConfigError } from './config-error'

interface JsonFile<Value> {
	/** The environment variable that names the file. */
	variableName: string
	path: string
	schema: z.ZodType<Value>
	/** Returned when the file does not exist; without it, that is an error. */
	defaultValue?: Value
}

export async function readJsonFile<Value>({
	variableName,
	path,
	schema,
	defaultValue
}: JsonFile<Value>): Promise<Value> {
	const label = `${variableName} "${path}"`
	let value: unknown
	try {
		value = JSON.parse(await readFile(path, 'utf8'))
	} catch (error) {
		const { code } = error as NodeJS.ErrnoException
		if (code === 'ENOENT' && defaultValue !== undefined) return defaultValue
		throw new ConfigError(
			code ? `${label} cannot be read: ${code}` : `${label} is not JSON`
		)
	}
	const result = schema.safeParse(value)
	if (result.success) return result.data
	const [issue] = result.error.issues
	throw new ConfigError(
		`${label} is invalid at [${issue?.path.join('.')}]: ${issue?.message}`
	)
}
