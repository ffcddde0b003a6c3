import type { Logger } from '@/types/device.type'

export function createLogger(output: Pick<Console, 'warn'>): Logger {
	return {
		logWarning: (eventName, details) =>
			output.warn(JSON.stringify({ ...details, event: eventName }))
	}
}
