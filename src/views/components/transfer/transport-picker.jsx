import Bluetooth from 'lucide-react-native/icons/bluetooth'
import Wifi from 'lucide-react-native/icons/wifi'
import { useTranslation } from 'react-i18next'

import { TransportKind } from '#core/connectivity/index.js'
import { SegmentedControl } from '#views/components/form/segmented-control.jsx'

const ICONS = { [TransportKind.WIFI]: Wifi, [TransportKind.BLUETOOTH]: Bluetooth }

export function TransportPicker (props) {
  const { t } = useTranslation()
  const options = Object.entries(ICONS).map(([value, icon]) => ({ value, icon, label: t(`transports.${value}`) }))
  return <SegmentedControl options={options} {...props} />
}
