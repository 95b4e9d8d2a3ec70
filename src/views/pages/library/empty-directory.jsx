import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Operation, selectIsOperationAllowed } from '#core/authorization/index.js'
import { Button } from '#views/components/button.jsx'
import { EmptyDirectoryIllustration } from '#views/components/library/empty-directory-illustration.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { Path } from '#views/paths.js'

export function EmptyDirectory ({ onImport }) {
  const { t } = useTranslation('library')
  const navigate = useNavigate()
  const canReceive = useSelector((state) => selectIsOperationAllowed(state, Operation.RECEIVE))
  return (
    <StateView
      illustration={<EmptyDirectoryIllustration />}
      title={t('empty.title')}
      message={t(canReceive ? 'empty.message' : 'empty.importOnlyMessage')}
    >
      <Button variant='filled' label={t('import')} onPress={onImport} />
      {canReceive && <Button label={t('receive')} onPress={() => navigate(Path.RECEIVE)} />}
    </StateView>
  )
}
