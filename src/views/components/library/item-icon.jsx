import { useEffect, useState } from 'react'
import { Image } from 'react-native'

import { getContentPath, isDirectory } from '#core/library/index.js'
import { sizes } from '#styles/metrics.js'
import { DirectoryIcon, FileIcon } from '#views/components/list/file-icons.jsx'
import { useServices } from '#views/hooks/use-services.js'
import { createUseStyles } from '#views/hooks/use-theme.js'

const THUMBNAIL_MIME_TYPES = /^image\/(jpeg|png|gif|webp|bmp|heic)$/
const MAX_THUMBNAIL_SOURCE_BYTES = 30_000_000

/** Shows the file's plain icon until the image is located, and when it cannot be decoded. */
function Thumbnail ({ item }) {
  const styles = useStyles()
  const { fileSystem } = useServices()
  const [uri, setUri] = useState(null)
  const path = getContentPath(fileSystem, item)
  useEffect(() => {
    fileSystem.getFileUri(path).then(setUri, () => setUri(null))
  }, [fileSystem, path])

  if (uri === null) return <FileIcon name={item.name} />
  return <Image aria-hidden source={{ uri }} resizeMethod='resize' onError={() => setUri(null)} style={styles.thumbnail} />
}

/** An expiring image gets no thumbnail, because the system's image cache would outlive the file. */
export function ItemIcon ({ item }) {
  if (isDirectory(item)) return <DirectoryIcon />
  const hasThumbnail = !item.expiresAt && THUMBNAIL_MIME_TYPES.test(item.mimeType) && item.sizeBytes <= MAX_THUMBNAIL_SOURCE_BYTES
  return hasThumbnail ? <Thumbnail key={item.id} item={item} /> : <FileIcon name={item.name} />
}

const useStyles = createUseStyles(({ colors }) => ({
  thumbnail: {
    width: sizes.tile,
    height: sizes.tile,
    borderWidth: sizes.line,
    borderColor: colors.controlBorder,
    backgroundColor: colors.overlayBackground
  }
}))
