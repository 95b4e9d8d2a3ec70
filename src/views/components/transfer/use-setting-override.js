import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectSettings } from '#core/settings/index.js'

/** Like `useState`, starting at the setting `name`, and returning to it when the setting changes. */
export function useSettingOverride (name) {
  const settingValue = useSelector((state) => selectSettings(state)[name])
  const [choice, setChoice] = useState({ settingValue, value: settingValue })
  if (choice.settingValue !== settingValue) setChoice({ settingValue, value: settingValue })
  return [choice.value, (value) => setChoice({ settingValue, value })]
}
