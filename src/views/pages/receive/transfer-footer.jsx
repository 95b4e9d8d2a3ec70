import { uniq } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectReceivedDirectory } from '#core/library/index.js'
import { ReceiverState, receiveSessionClosed, selectReceivedItems } from '#core/receive-session/index.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { getDirectoryPath } from '#views/paths.js'

/** "Show files" opens the directory that holds all the files, or else "Received". */
function DoneButtons ({ offer, onClose }) {
  const { t } = useTranslation('receive')
  const navigate = useNavigate()
  const receivedDirectoryId = useSelector(selectReceivedDirectory)?.id ?? null
  const itemsByFileIndex = useSelector((state) => selectReceivedItems(state, offer.sessionId))
  const areAllFilesDeleted = offer.fileCount > 0 && itemsByFileIndex.size === 0

  function showFiles () {
    const parentIds = uniq([...itemsByFileIndex.values()].map(({ parentId }) => parentId))
    onClose()
    navigate(getDirectoryPath(parentIds.length === 1 ? parentIds[0] : receivedDirectoryId))
  }

  return (
    <ButtonRow>
      <Button label={t('done')} onPress={onClose} />
      {!areAllFilesDeleted && <Button variant='filled' label={t('transfer.showFiles')} onPress={showFiles} />}
    </ButtonRow>
  )
}

function StopButton ({ onStop }) {
  const { t } = useTranslation('receive')
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <Button label={t('stop.confirm')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('stop.title')}
          message={t('stop.message')}
          cancelLabel={t('stop.cancel')}
          confirmLabel={t('stop.confirm')}
          onConfirm={onStop}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}

export function TransferFooter ({ session: { state, offer } }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const closeSession = () => dispatch(receiveSessionClosed())
  if (state === ReceiverState.AWAITING_START) return <Button label={t('cancel')} onPress={closeSession} />
  if (state === ReceiverState.DONE) return <DoneButtons offer={offer} onClose={closeSession} />
  return <StopButton onStop={closeSession} />
}
