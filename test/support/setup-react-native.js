import '@shopify/flash-list/jestSetup'
import { configure } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// With reduced motion, no animation frame updates a component after its test has ended.
AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true)

configure({ asyncUtilTimeout: 15_000 })

// Sagas update the store when real sockets and files answer, which no act() scope can enclose.
beforeEach(() => { globalThis.IS_REACT_ACT_ENVIRONMENT = false })
