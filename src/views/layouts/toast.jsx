import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, View } from 'react-native'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { toastDismissed, ToastTone } from '#core/toasts/index.js'
import { translateErrorCode } from '#locales/index.js'
import { durations, sizes, spacing } from '#styles/metrics.js'
import { IconButton, TextButton } from '#views/components/button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useLayout } from '#views/hooks/use-layout.js'
import { useEntranceProgress } from '#views/hooks/use-motion.js'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { getDirectoryPath } from '#views/paths.js'

const SHORT_DURATION_MS = 4000
const LONG_DURATION_MS = 9000

const ICON_PROPS_BY_TONE = {
  [ToastTone.SUCCESS]: { icon: Check, color: 'success' },
  [ToastTone.INFO]: { icon: Info, color: 'info' },
  [ToastTone.ERROR]: { icon: CircleAlert, color: 'error' }
}

export function Toast ({ toast }) {
  const { textKey, values, errorCode, tone, button } = toast
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { isNarrow } = useLayout()
  const [opacity] = useEntranceProgress(durations.opacityMs)

  const [namespace] = textKey.split(':')
  const text = t(textKey, { ...values, reason: errorCode && translateErrorCode(errorCode, { namespace }) })
  useAnnouncement(text)

  useEffect(() => {
    const hasLongDuration = toast.button || toast.tone === ToastTone.ERROR
    const timer = setTimeout(() => dispatch(toastDismissed()), hasLongDuration ? LONG_DURATION_MS : SHORT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [dispatch, toast])

  function handleButtonPress () {
    dispatch(toastDismissed())
    if (button.action) dispatch(button.action)
    else navigate(getDirectoryPath(button.directoryId))
  }

  return (
    <Animated.View style={[styles.toast, { opacity }]}>
      <Icon {...ICON_PROPS_BY_TONE[tone]} />
      <View style={isNarrow ? styles.column : styles.row}>
        <Text role='alert' variant='secondary' numberOfLines={8} style={styles.text}>{text}</Text>
        {button && <TextButton label={t(button.labelKey)} color='accent' onPress={handleButtonPress} />}
      </View>
      <IconButton label={t('dismiss')} icon={X} onPress={() => dispatch(toastDismissed())} />
    </Animated.View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  toast: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: sizes.line,
    borderColor: colors.controlBorder,
    backgroundColor: colors.overlayBackground,
    boxShadow: `0 4px 16px ${colors.shadow}`
  },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: { flex: 1, alignItems: 'flex-start' },
  text: { flexShrink: 1, marginLeft: spacing.md, marginVertical: spacing.md }
}))
