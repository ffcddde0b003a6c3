import { DEFAULT_STAND_IN_PORT } from '../development.config'

const APPEARANCES = ['dark', 'light'] as const

/** The query parameters of the preview's URL; docs/development.md describes them. */
export interface PreviewOptions {
	profile: string
	loginName: string | null
	relayUrls: string[]
	appearance: 'dark' | 'light' | undefined
	fontScale: number
	cameraPermission: string | null
	hasBiometrics: boolean
	initialLink: string | null
}

/** Removes `login` and `link` from the address bar, so that a reload is an ordinary restart. */
export function takePreviewOptions(): PreviewOptions {
	const url = new URL(location.href)
	const parameters = url.searchParams
	const defaultRelayUrl =
		process.env.EXPO_PUBLIC_STAND_IN_URL ??
		`ws://127.0.0.1:${DEFAULT_STAND_IN_PORT}`
	const options = {
		profile:
			parameters.get('profile') ?? parameters.get('login') ?? 'default',
		loginName: parameters.get('login'),
		relayUrls: parameters.has('relay')
			? parameters.getAll('relay').filter(Boolean)
			: [defaultRelayUrl],
		appearance: APPEARANCES.find(
			name => name === parameters.get('appearance')
		),
		fontScale: Number(parameters.get('fontScale')) || 1,
		cameraPermission: parameters.get('camera'),
		hasBiometrics: parameters.has('biometrics'),
		initialLink: parameters.get('link')
	}
	if (options.loginName !== null) parameters.set('profile', options.profile)
	parameters.delete('login')
	parameters.delete('link')
	history.replaceState(null, '', url)
	return options
}
