import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { lockRequestCleared, selectIsLocked, selectIsLockEnabled } from '#core/app-lock/index.js'
import { SwitchRow } from '#views/components/form/switch-row.jsx'
import { Row } from '#views/components/list/row.jsx'
import { Section } from '#views/components/section.jsx'
import { LockChange, LockDialog } from './lock-dialog.jsx'

export function LockSection () {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const isEnabled = useSelector(selectIsLockEnabled)
  const isLocked = useSelector(selectIsLocked)
  const [change, setChange] = useState(null)
  const closeDialog = useCallback(() => setChange(null), [])

  // Locking closes the dialog, which discards any password typed into it.
  if (isLocked && change) closeDialog()

  function openDialog (lockChange) {
    dispatch(lockRequestCleared())
    setChange(lockChange)
  }

  return (
    <>
      <Section title={t('lock.section')}>
        <SwitchRow
          label={t('lock.switch')}
          isOn={isEnabled}
          onChange={(isOn) => openDialog(isOn ? LockChange.ENABLE : LockChange.DISABLE)}
        />
        {isEnabled && <Row title={t('lock.replace.title')} hasChevron onPress={() => openDialog(LockChange.REPLACE)} />}
      </Section>
      {change && <LockDialog change={change} onClose={closeDialog} />}
    </>
  )
}
