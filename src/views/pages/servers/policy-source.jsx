import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { policyRemovalRequested, selectDownloadedFileCount } from '#core/policy/index.js'
import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { SectionBody } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { formatRecentTime, joinDetails, joinSentences } from '#views/format.js'

const MAX_KEY_LIST_LENGTH = 160

function formatKeys (keys) {
  const text = keys.join(', ')
  return text.length > MAX_KEY_LIST_LENGTH ? `${text.slice(0, MAX_KEY_LIST_LENGTH)}…` : text
}

function PolicyRemovalDialog ({ source: { address, serverName }, onClose }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const fileCount = useSelector((state) => selectDownloadedFileCount(state, address))

  function removePolicy () {
    onClose()
    dispatch(policyRemovalRequested(address))
  }

  return (
    <ConfirmDialog
      title={t('rules.dropTitle')}
      message={t('rules.dropMessage', { name: serverName, count: fileCount })}
      confirmLabel={t('rules.dropConfirm')}
      onConfirm={removePolicy}
      onClose={onClose}
    />
  )
}

/** One server's part of Office rules: when it was checked, its problems, and a removal button once the server is removed. */
export function PolicySource ({ source }) {
  const { t } = useTranslation('servers')
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const { serverName: name, fetchedAt, isSaved, restrictedKeys, problem, invalidKeys, unknownKeys } = source
  const hasRestrictions = restrictedKeys.length > 0
  const problemTexts = [
    problem && joinSentences(t(`rules.problems.${problem}`, { name }), hasRestrictions && t('rules.earlierRulesApply')),
    invalidKeys.length > 0 && t('rules.invalidKeys', { name, keys: formatKeys(invalidKeys) }),
    unknownKeys.length > 0 && t('rules.unknownKeys', { name, keys: formatKeys(unknownKeys) })
  ].filter(Boolean)

  return (
    <SectionBody>
      {hasRestrictions && (
        <Text variant='caption' color='captionText'>
          {joinDetails(t('rules.setBy', { name }), t('rules.checked', { time: formatRecentTime(fetchedAt) }))}
          {!isSaved && `\n${t('rules.notSaved')}`}
        </Text>
      )}
      {isSaved
        ? problemTexts.map((text) => <Notice key={text} text={text} />)
        : <Button label={t('rules.drop')} aria-label={t('rules.dropFor', { name })} onPress={() => setIsDialogOpen(true)} />}
      {isDialogOpen && <PolicyRemovalDialog source={source} onClose={() => setIsDialogOpen(false)} />}
    </SectionBody>
  )
}
