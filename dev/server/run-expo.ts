import { type ChildProcess, spawn } from 'node:child_process'
import path from 'node:path'

export type ProjectName = 'browser' | 'phone'

/** Runs the Expo CLI in a project of `dev/`, without prompts and without the network. */
export function runExpo(
	projectName: ProjectName,
	expoArguments: string[],
	environment: Record<string, string> = {}
): ChildProcess {
	return spawn(
		process.execPath,
		[require.resolve('expo/bin/cli'), ...expoArguments],
		{
			cwd: path.join(__dirname, '..', projectName),
			stdio: ['ignore', 'inherit', 'inherit'],
			env: {
				...process.env,
				EXPO_OFFLINE: '1',
				EXPO_NO_TELEMETRY: '1',
				// Disables the standalone DevTools application and the Bonjour announcement.
				EXPO_UNSTABLE_HEADLESS: '1',
				...environment
			}
		}
	)
}
