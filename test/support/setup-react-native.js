import '@shopify/flash-list/jestSetup'
import { configure } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { setWindowSize } from './window-size.js'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// With reduced motion, no animation frame updates a component after its test has ended.
AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true)

configure({ asyncUtilTimeout: 15_000 })

// The preset's own window is 750x1334 at fontScale 2, which would put every test in the large-text layout.
beforeEach(() => setWindowSize())

// Sagas update the store when real sockets and files answer, which no act() scope can enclose.
beforeEach(() => { globalThis.IS_REACT_ACT_ENVIRONMENT = false })
