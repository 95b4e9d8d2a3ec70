import { useLocation, useParams } from 'react-router-native'

import { usePage } from '#views/hooks/use-page.js'
import { FileViewer } from './file-viewer.jsx'

export function ViewerPage () {
  const { itemId } = useParams()
  const { state } = useLocation()
  const { goBack } = usePage()
  return <FileViewer itemId={itemId} initialPosition={state?.position} onClose={goBack} />
}
