import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectSettings } from '#core/settings/index.js'

/** Like `useState`. The value starts as the setting `name`, and is reset whenever that setting changes. */
export function useSettingOverride (name) {
  const settingValue = useSelector((state) => selectSettings(state)[name])
  const [override, setOverride] = useState({ settingValue, value: settingValue })
  if (override.settingValue !== settingValue) setOverride({ settingValue, value: settingValue })
  return [override.value, (value) => setOverride({ settingValue, value })]
}
