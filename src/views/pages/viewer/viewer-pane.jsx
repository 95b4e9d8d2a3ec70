import Maximize2 from 'lucide-react-native/icons/maximize-2'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { generatePath, useNavigate } from 'react-router-native'

import { IconButton } from '#views/components/button.jsx'
import { Path } from '#views/paths.js'
import { FileViewer } from './file-viewer.jsx'

/** The viewer beside a tablet's list. It calls `onClose` when the file expires or is deleted. */
export function ViewerPane ({ itemId, onClose }) {
  const { t } = useTranslation('viewer')
  const navigate = useNavigate()
  const sessionRef = useRef(null)

  function openFullScreen () {
    navigate(generatePath(Path.VIEWER, { itemId }), { state: { position: sessionRef.current?.getPosition() } })
  }

  return (
    <FileViewer
      key={itemId}
      itemId={itemId}
      sessionRef={sessionRef}
      leading={null}
      extraAction={<IconButton label={t('fullScreen')} icon={Maximize2} onPress={openFullScreen} />}
      onClose={onClose}
    />
  )
}
