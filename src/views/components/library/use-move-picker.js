import { useLocation, useNavigate } from 'react-router-native'

/** The router opens the Move picker. The ids are in the location's state, because thousands of them don't fit a URL. */
export function useMovePicker () {
  const navigate = useNavigate()
  const { pathname, state } = useLocation()
  return {
    movedItemIds: state?.movedItemIds ?? null,
    openMovePicker: (movedItemIds) => navigate(pathname, { replace: true, state: { movedItemIds } }),
    closeMovePicker: () => navigate(pathname, { replace: true })
  }
}
