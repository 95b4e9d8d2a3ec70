import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point'
import FileX from 'lucide-react-native/icons/file-x'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useDispatch, useSelector } from 'react-redux'

import { Operation, selectDenialCode } from '#core/authorization/index.js'
import { openInRequested } from '#core/exchange/index.js'
import { splitName } from '#core/library/index.js'
import { getMaxPreviewBytes } from '#core/viewer/index.js'
import { ViewerErrorCode } from '#shared/viewer-messages.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { Text } from '#views/components/text.jsx'
import { formatBytes, joinSentences } from '#views/format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { createUseStyles, useTheme } from '#views/hooks/use-theme.js'

// Any other code describes the file, not a fault, and shows the file instead.
const FAULT_ICONS = {
  [ViewerErrorCode.DAMAGED_FILE]: FileX,
  [ViewerErrorCode.OUTDATED_WEB_VIEW]: Smartphone,
  [ViewerErrorCode.READ_FAILED]: FileExclamationPoint,
  [ViewerErrorCode.RENDERER_TERMINATED]: RefreshCw
}

const RELOADABLE_CODES = [ViewerErrorCode.READ_FAILED, ViewerErrorCode.RENDERER_TERMINATED]

function FileIllustration ({ name }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const { extension } = splitName(name)
  return (
    <View style={styles.illustration}>
      <Svg width={84} height={104}>
        <Path d='M.5 .5h59l24 24v79H.5z' fill={colors.overlayBackground} stroke={colors.controlBorder} />
        <Path d='M59.5 .5v24h24z' fill={colors.navigationBackground} stroke={colors.controlBorder} strokeLinejoin='round' />
        <Path d='M14 26h30M14 40h56M14 52h56M14 64h40' stroke={colors.border} strokeWidth={4} />
      </Svg>
      {extension !== '' && <Text variant='button' color='background' style={styles.extension}>{extension.slice(1)}</Text>}
    </View>
  )
}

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

  const icon = FAULT_ICONS[errorCode]
  return (
    <StateView icon={icon} illustration={icon ? null : <FileIllustration name={item.name} />} title={title} message={message}>
      <Button {...getButtonProps()} />
    </StateView>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  illustration: { flexDirection: 'row', alignItems: 'flex-end' },
  extension: {
    marginLeft: -spacing.xxl,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    backgroundColor: colors.selection
  }
}))
