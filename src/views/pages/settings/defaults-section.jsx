import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { TransportKind } from '#core/connectivity/index.js'
import { selectCappedViewLimit } from '#core/expiry/index.js'
import { Appearance, selectSettings, settingsChangeRequested } from '#core/settings/index.js'
import { spacing } from '#styles/metrics.js'
import { ViewLimitPicker } from '#views/components/expiry/view-limit-picker.jsx'
import { Row } from '#views/components/list/row.jsx'
import { ChoiceSheet } from '#views/components/overlay/choice-sheet.jsx'
import { Sheet } from '#views/components/overlay/sheet.jsx'
import { Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { formatDuration } from '#views/format.js'

function ChoiceRow ({ title, settingName, values, getLabel }) {
  const dispatch = useDispatch()
  const currentValue = useSelector(selectSettings)[settingName]
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <Row title={title} value={getLabel(currentValue)} hasChevron onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ChoiceSheet
          title={title}
          options={values.map((value) => ({ value, label: getLabel(value) }))}
          value={currentValue}
          onChange={(value) => dispatch(settingsChangeRequested({ [settingName]: value }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

function ViewLimitRow () {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const viewLimitSeconds = useSelector((state) => selectCappedViewLimit(state, selectSettings(state).defaultViewLimitSeconds))
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function changeLimit (defaultViewLimitSeconds) {
    dispatch(settingsChangeRequested({ defaultViewLimitSeconds }))
    setIsSheetOpen(false)
  }

  return (
    <>
      <Row
        title={t('expiry.viewLimit')}
        value={viewLimitSeconds === null ? t('expiry.off') : formatDuration(viewLimitSeconds)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('expiry.viewLimit')} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.sheetContent}>
            <Text color='secondaryText'>{t('defaults.viewLimitMessage')}</Text>
            <ViewLimitPicker value={viewLimitSeconds} onChange={changeLimit} />
          </View>
        </Sheet>
      )}
    </>
  )
}

export function DefaultsSection () {
  const { t } = useTranslation('settings')
  return (
    <Section title={t('defaults.section')}>
      <ChoiceRow
        title={t('defaults.transport')}
        settingName='defaultTransport'
        values={Object.values(TransportKind)}
        getLabel={(transport) => t(`transports.${transport}`)}
      />
      <ViewLimitRow />
      <ChoiceRow
        title={t('defaults.appearance')}
        settingName='appearance'
        values={Object.values(Appearance)}
        getLabel={(appearance) => t(`defaults.appearances.${appearance}`)}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  sheetContent: { padding: spacing.lg, gap: spacing.lg }
})
