/** A setting is invalid. The message names the setting and never quotes a URL, which can hold credentials. */
export class ConfigError extends Error {
	override readonly name = 'ConfigError'
}
