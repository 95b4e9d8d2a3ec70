// react-router-native knows one current location. This keeps a stack of locations for each tab.
import { useState } from 'react'
import { NavigationType, useLocation, useNavigationType } from 'react-router-native'

import { getTabPath } from '#views/paths.js'

/** A location that is already in the stack is returned to. Any other is pushed, or replaces the top. */
function updateStack ({ stack, location, navigationType }) {
  const existingIndex = stack.findIndex(({ pathname }) => pathname === location.pathname)
  if (existingIndex >= 0) return [...stack.slice(0, existingIndex), location]
  const replacesTop = navigationType === NavigationType.Replace && stack.length > 1
  return [...(replacesTop ? stack.slice(0, -1) : stack), location]
}

/** @returns {{ activeTabPath: string, stacksByTabPath: Record<string, object[]> }} The stacks of the tabs visited so far. */
export function usePageStacks () {
  const location = useLocation()
  const navigationType = useNavigationType()
  const [stacksByTabPath, setStacksByTabPath] = useState({})
  const activeTabPath = getTabPath(location.pathname)

  const stack = stacksByTabPath[activeTabPath] ?? [{ pathname: activeTabPath }]
  if (stack.at(-1) !== location) {
    setStacksByTabPath({ ...stacksByTabPath, [activeTabPath]: updateStack({ stack, location, navigationType }) })
  }
  return { activeTabPath, stacksByTabPath }
}
