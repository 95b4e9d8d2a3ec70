import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { range } from 'es-toolkit'
import { useMemo } from 'react'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'
import { Tile } from './icon.jsx'

const GRID_SIZE = 5

/** A mirrored grid whose cells follow the hash of `name`, so every device draws the same pattern for it. */
function createPatternPath (name) {
  const digest = sha256(utf8fromStringLoose(name))
  const isFilled = (row, column) => digest[row * GRID_SIZE + Math.min(column, GRID_SIZE - 1 - column)] % 2 === 0
  return range(GRID_SIZE)
    .flatMap((row) => range(GRID_SIZE).filter((column) => isFilled(row, column)).map((column) => `M${column} ${row}h1v1h-1z`))
    .join('')
}

export function Identicon ({ name }) {
  const { colors } = useTheme()
  const path = useMemo(() => createPatternPath(name), [name])
  return (
    <Tile>
      <Svg width={20} height={20} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}><Path d={path} fill={colors.secondaryText} /></Svg>
    </Tile>
  )
}
