import { z } from 'zod'

import { DEFAULT_STAND_IN_PORT } from '../development.config'

const portSchema = z.coerce.number().int().min(1).max(65_535)
const portsSchema = z.object({
	PREVIEW_PORT: portSchema.default(8081),
	STAND_IN_PORT: portSchema.default(DEFAULT_STAND_IN_PORT),
	CONTROL_PORT: portSchema.default(DEFAULT_STAND_IN_PORT + 1)
})

export function readPorts(): z.infer<typeof portsSchema> {
	const result = portsSchema.safeParse(process.env)
	if (!result.success) throw new Error(z.prettifyError(result.error))
	return result.data
}
