import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { Navigate, useParams } from 'react-router-native'

import { browserOpened, disconnectRequested, selectListing, selectServerSession } from '#core/remote-browser/index.js'
import { selectServer } from '#core/servers/index.js'
import { usePage } from '#views/hooks/use-page.js'
import { Path } from '#views/paths.js'
import { RemoteDirectory } from './remote-directory.jsx'

/** One page for each open directory. The session lasts as long as the page of the start directory. */
export function RemoteBrowserPage () {
  const dispatch = useDispatch()
  const { isFocused } = usePage()
  const depth = Number(useParams().depth)
  const server = useSelector((state) => selectServer(state, selectServerSession(state).serverId))
  const listing = useSelector((state) => selectListing(state, depth))

  useEffect(() => {
    if (depth > 0) return
    dispatch(browserOpened())
    return () => { dispatch(disconnectRequested()) }
  }, [depth, dispatch])

  if (!listing) return isFocused && <Navigate to={Path.SERVERS} />
  return <RemoteDirectory server={server} listing={listing} />
}
