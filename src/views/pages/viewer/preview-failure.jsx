import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point'
import FileX from 'lucide-react-native/icons/file-x'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Operation, selectDenialCode } from '#core/authorization/index.js'
import { openInRequested } from '#core/exchange/index.js'
import { getMaxPreviewBytes } from '#core/viewer/index.js'
import { ViewerErrorCode } from '#shared/viewer-messages.js'
import { Button } from '#views/components/button.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { formatBytes, joinSentences } from '#views/format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { FileIllustration } from './file-illustration.jsx'

// The other codes (unsupported type, too large, empty) show a FileIllustration.
const ICONS_BY_CODE = {
  [ViewerErrorCode.DAMAGED_FILE]: FileX,
  [ViewerErrorCode.OUTDATED_WEB_VIEW]: Smartphone,
  [ViewerErrorCode.READ_FAILED]: FileExclamationPoint,
  [ViewerErrorCode.RENDERER_TERMINATED]: RefreshCw
}

const RELOADABLE_CODES = [ViewerErrorCode.READ_FAILED, ViewerErrorCode.RENDERER_TERMINATED]

/** Says why `item` is not shown, for a ViewerErrorCode, and offers what may still work. */
export function PreviewFailure ({ item, errorCode, onReload, onClose }) {
  const { t } = useTranslation('viewer')
  const dispatch = useDispatch()
  const denialCode = useSelector((state) => selectDenialCode(state, Operation.OPEN_IN, [item.id]))
  const canReload = RELOADABLE_CODES.includes(errorCode)
  const needsOtherApp = !canReload && errorCode !== ViewerErrorCode.EMPTY_FILE

  const title = t(`failures.${errorCode}.title`)
  const values = { context: Platform.OS, size: formatBytes(item.sizeBytes), maxSize: formatBytes(getMaxPreviewBytes(item)) }
  const message = joinSentences(
    t(`failures.${errorCode}.message`, values),
    needsOtherApp && denialCode && t(`openInDenials.${denialCode}`)
  )
  useAnnouncement(title)

  function getButtonProps () {
    if (canReload) return { variant: 'filled', label: t('reload'), onPress: onReload }
    if (!needsOtherApp || denialCode) return { label: t('close'), onPress: onClose }
    return { variant: 'filled', label: t('openInOtherApp'), onPress: () => dispatch(openInRequested({ itemId: item.id })) }
  }

  const icon = ICONS_BY_CODE[errorCode]
  return (
    <StateView icon={icon} illustration={icon ? null : <FileIllustration name={item.name} />} title={title} message={message}>
      <Button {...getButtonProps()} />
    </StateView>
  )
}
