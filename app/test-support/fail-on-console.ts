import failOnConsole from 'jest-fail-on-console'

failOnConsole({
	// react-native-draggable-flatlist 4.0.3 calls `InteractionManager`, and the app does not.
	silenceMessage: message =>
		message.startsWith('InteractionManager has been deprecated')
})
