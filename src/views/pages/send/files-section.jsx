import Timer from 'lucide-react-native/icons/timer'
import X from 'lucide-react-native/icons/x'
import { memo, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { isDirectory, selectExportPlan, selectItemsById } from '#core/library/index.js'
import { sendItemRemoved, sendItemsAdded } from '#core/send-session/index.js'
import { translateErrorCode } from '#locales/index.js'
import { Button, IconButton, TextButton } from '#views/components/button.jsx'
import { ItemIcon } from '#views/components/library/item-icon.jsx'
import { ItemPickerSheet } from '#views/components/library/item-picker-sheet.jsx'
import { FileName } from '#views/components/list/file-name.jsx'
import { Row } from '#views/components/list/row.jsx'
import { Notice } from '#views/components/notice.jsx'
import { Section, SectionBody } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { describeContent } from '#views/components/transfer/describe-content.js'
import { formatBytes, joinDetails } from '#views/format.js'

const INITIAL_ROW_COUNT = 3
const ROW_COUNT_STEP = 50

const DraftRow = memo(function DraftRow ({ item }) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const itemIds = useMemo(() => [item.id], [item.id])
  const { files, totalBytes, excludedCount } = useSelector((state) => selectExportPlan(state, itemIds))
  const sizeText = isDirectory(item) ? describeContent({ fileCount: files.length, totalBytes }) : formatBytes(totalBytes)
  const removeItem = () => dispatch(sendItemRemoved(item.id))
  return (
    <Row
      leading={<ItemIcon item={item} />}
      title={<FileName name={item.name} />}
      subtitle={files.length === 0 && excludedCount > 0 ? t('files.leftOut') : sizeText}
      accessory={<IconButton label={t('files.remove', { name: item.name })} icon={X} onPress={removeItem} />}
    />
  )
})

export function FilesSection ({ itemIds, plan, exceededLimit }) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const itemsById = useSelector(selectItemsById)
  const items = itemIds.map((itemId) => itemsById[itemId]).filter(Boolean)
  const nextRowCount = Math.min(items.length - rowCount, ROW_COUNT_STEP)
  const addButtonProps = { label: t('files.add'), onPress: () => setIsPickerOpen(true) }
  const showMoreRows = () => setRowCount(rowCount + nextRowCount)
  const moreButtonProps = { label: t('files.showMore', { count: nextRowCount }), onPress: showMoreRows }
  const summaryText = joinDetails(String(plan.files.length), formatBytes(plan.totalBytes))
  const closePicker = () => setIsPickerOpen(false)

  function addItems (addedItemIds) {
    closePicker()
    dispatch(sendItemsAdded(addedItemIds))
  }

  return (
    <>
      <Section title={t('files.title')} detail={items.length > 0 && summaryText}>
        {items.slice(0, rowCount).map((item) => <DraftRow key={item.id} item={item} />)}
        {items.length === 0 && (
          <SectionBody>
            <Text variant='secondary' color='secondaryText'>{t('files.empty')}</Text>
            <Button variant='filled' {...addButtonProps} />
          </SectionBody>
        )}
        {items.length > 0 && (
          <View style={styles.toolbar}>
            <View>{nextRowCount > 0 && <TextButton color='captionText' {...moreButtonProps} />}</View>
            <TextButton {...addButtonProps} />
          </View>
        )}
      </Section>
      {plan.excludedCount > 0 && <Notice icon={Timer} text={t('files.excluded', { count: plan.excludedCount })} />}
      {exceededLimit && <Notice tone='error' text={translateErrorCode(exceededLimit, { namespace: 'send' })} />}
      {isPickerOpen && (
        <ItemPickerSheet title={t('files.add')} confirmLabel={t('files.confirmAdd')} onConfirm={addItems} onClose={closePicker} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' }
})
