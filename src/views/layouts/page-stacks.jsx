// Adds what react-router-native lacks: pages that stay mounted, transitions, Back and the edge swipe.
import { memo, useEffect, useLayoutEffect, useMemo, useState } from 'react'
import { Keyboard } from 'react-native'
import { useNavigate, useRoutes } from 'react-router-native'

import { durations } from '#styles/metrics.js'
import { useBackButton } from '#views/hooks/use-back-button.js'
import { useAnimatedValue } from '#views/hooks/use-motion.js'
import { PageContext } from '#views/hooks/use-page.js'
import { Path } from '#views/paths.js'
import { routes } from '#views/routes.js'
import { Layer } from './layer.jsx'
import { useEdgeSwipe } from './use-edge-swipe.js'

const SLIDE_DISTANCE = 96

const RoutedPage = memo(function RoutedPage ({ location }) {
  return useRoutes(routes, location)
})

function StackEntry ({ location, previousPathname, isFocused, isCovered, isRevealed, onSwipingChange }) {
  const navigate = useNavigate()
  const [isSwipeEnabled, setIsSwipeEnabled] = useState(true)
  const page = useMemo(
    () => ({ isFocused, goBack: previousPathname ? () => navigate(previousPathname) : null, setIsSwipeEnabled }),
    [isFocused, navigate, previousPathname]
  )
  // The cleanup runs before the next page mounts, so it does not undo that page's `autoFocus`.
  useLayoutEffect(() => {
    if (isFocused) return () => Keyboard.dismiss()
  }, [isFocused])
  const { panHandlers, swipeOffset } = useEdgeSwipe({ onBack: isSwipeEnabled ? page.goBack : null, onSwipingChange })

  // A new page slides in from the right, and a page that is returned to from the left.
  const [slideOffset, slideTo] = useAnimatedValue({
    initialValue: previousPathname ? SLIDE_DISTANCE : 0,
    durationMs: durations.positionMs
  })
  useEffect(() => slideTo(isCovered && !isRevealed ? -SLIDE_DISTANCE : 0), [slideTo, isCovered, isRevealed])

  return (
    <Layer
      isHidden={!isFocused && !isRevealed}
      style={{ transform: [{ translateX: slideOffset }, { translateX: swipeOffset }] }}
      {...panHandlers}
    >
      <PageContext value={page}><RoutedPage location={location} /></PageContext>
    </Layer>
  )
}

export function PageStacks ({ activeTabPath, stacksByTabPath }) {
  const navigate = useNavigate()
  const [isSwiping, setIsSwiping] = useState(false)
  const activeStack = stacksByTabPath[activeTabPath]

  // On a tab's first page, Back opens the Library. On the Library's first page, the system handles it.
  const backLocation = activeStack.at(-2) ?? (activeTabPath === Path.LIBRARY ? null : stacksByTabPath[Path.LIBRARY].at(-1))
  useBackButton(() => navigate(backLocation.pathname), { canHandle: Boolean(backLocation) })

  return Object.values(stacksByTabPath).flatMap((stack) => stack.map((location, index) => (
    <StackEntry
      key={location.pathname}
      location={location}
      previousPathname={stack[index - 1]?.pathname}
      isFocused={location === activeStack.at(-1)}
      isCovered={index < stack.length - 1}
      isRevealed={isSwiping && location === activeStack.at(-2)}
      onSwipingChange={setIsSwiping}
    />
  )))
}
