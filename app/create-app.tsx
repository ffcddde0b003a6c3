import type { FC } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import AppShell from '@/components/layout/AppShell'

import type { AppDependencies } from '@/types/dependencies.type'

import { DependenciesContext } from '@/providers/dependencies.context'

import { type AppRuntime, createRuntime } from '@/store/create-runtime'

/** Returns the root component. A test passes its own `runtime` in order to inspect it. */
export function createApp(
	dependencies: AppDependencies,
	runtime: AppRuntime = createRuntime(dependencies)
): FC {
	return function App() {
		return (
			<GestureHandlerRootView style={styles.root}>
				<SafeAreaProvider>
					<KeyboardProvider>
						<DependenciesContext value={dependencies}>
							<StoreProvider store={runtime.store}>
								<AppShell startRuntime={runtime.start} />
							</StoreProvider>
						</DependenciesContext>
					</KeyboardProvider>
				</SafeAreaProvider>
			</GestureHandlerRootView>
		)
	}
}

const styles = StyleSheet.create({ root: { flex: 1 } })
