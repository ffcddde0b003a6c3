import { configure } from '@testing-library/react-native'

import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () =>
	jest.requireActual('react-native-worklets/lib/module/mock')
)
jest.mock('react-native-keyboard-controller', () =>
	jest.requireActual('react-native-keyboard-controller/jest')
)
jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default
)
// Metro takes the `react-native` entry. The worklets plugin cannot transform the compiled `main` entry.
jest.mock('react-native-draggable-flatlist', () =>
	jest.requireActual('react-native-draggable-flatlist/src')
)
jest.mock(
	'@gorhom/bottom-sheet',
	() => jest.requireActual('./bottom-sheet.mock').bottomSheetMock
)

jest.requireActual('react-native-reanimated').setUpTests()

// The worklets mock schedules a frame every millisecond of fake time.
const FRAME_DURATION_MS = 16
globalThis.requestAnimationFrame = callback =>
	setTimeout(() => callback(performance.now()), FRAME_DURATION_MS)

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10

// The first render of a file transforms its lazily loaded modules.
configure({ asyncUtilTimeout: 30_000 })
