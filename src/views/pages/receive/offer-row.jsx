import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { DirectoryIcon, FileIcon } from '#views/components/list/file-icons.jsx'
import { FileName } from '#views/components/list/file-name.jsx'
import { Row } from '#views/components/list/row.jsx'
import { formatBytes, formatDirectoryPath, joinDetails } from '#views/format.js'

/** One entry of an Offer. Other props go to its Row. */
export const OfferRow = memo(function OfferRow ({ entry: { name, directoryPath, sizeBytes }, ...props }) {
  const { t } = useTranslation('send')
  const isDirectory = sizeBytes === null
  return (
    <Row
      leading={isDirectory ? <DirectoryIcon /> : <FileIcon name={name} />}
      title={<FileName name={name} />}
      subtitle={joinDetails(isDirectory ? t('emptyDirectory') : formatBytes(sizeBytes), formatDirectoryPath(directoryPath))}
      {...props}
    />
  )
})
