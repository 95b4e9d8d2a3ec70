import { Dimensions } from 'react-native'

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

export const TABLET_WINDOW = { width: 1194, height: 834 }

/** Sets the window to that of a phone with normal text, except for `overrides`. */
export function setWindowSize (overrides) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...overrides } })
}
