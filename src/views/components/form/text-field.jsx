import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { opacities, sizes, spacing } from '#styles/metrics.js'
import { getMaxFontScale, typography } from '#styles/typography.js'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useIsUnderLock } from '#views/hooks/use-is-under-lock.js'
import { createUseStyles, useTheme } from '#views/hooks/use-theme.js'

/**
 * Returns `value`, or the typed text until `value` changes. In a dialog, `value` passes through the Portal and arrives one
 * commit after the keystroke. TextInput would write the stale text back, which moves the cursor and ends IME composition.
 */
function useOptimisticText (value) {
  const [text, setText] = useState(value)
  const [previousValue, setPreviousValue] = useState(value)
  if (value !== previousValue) {
    setPreviousValue(value)
    setText(value)
  }
  return [text, setText]
}

/**
 * A labelled input with its `error` or `hint` below. Other props go to TextInput.
 * With `isLabelHidden`, where the surroundings already name the field, the label becomes the placeholder.
 */
export function TextField ({
  label, isLabelHidden = false, value, hint, error, trailing, readOnly = false, onChangeText, onBlur, ...props
}) {
  const styles = useStyles()
  const { colors, colorScheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const [text, setText] = useOptimisticText(value)
  const isUnderLock = useIsUnderLock()
  useAnnouncement(error)

  function handleChangeText (typedText) {
    setText(typedText)
    onChangeText(typedText)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text aria-hidden variant='label' color='captionText'>{label}</Text>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid, readOnly && styles.readOnly]}>
        <TextInput
          aria-label={label}
          value={text}
          placeholder={isLabelHidden ? label : undefined}
          readOnly={readOnly || isUnderLock}
          autoCapitalize='none'
          autoCorrect={false}
          disableFullscreenUI
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          placeholderTextColor={colors.captionText}
          cursorColor={colors.accent}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(error) && <FieldError text={error} />}
      {!error && Boolean(hint) && <Text variant='caption' color='captionText'>{hint}</Text>}
    </View>
  )
}

function FieldError ({ text }) {
  const styles = useStyles()
  return (
    <View style={styles.error}>
      <Text aria-hidden variant='secondary' color='error'>!!</Text>
      <Text role='alert' variant='secondary' color='error' style={styles.errorText}>{text}</Text>
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    borderWidth: sizes.line,
    borderColor: colors.controlBorder,
    backgroundColor: colors.overlayBackground
  },
  focused: { borderColor: colors.selection, boxShadow: `0 0 0 2px ${colors.selectionBackground}` },
  invalid: { borderColor: colors.error },
  readOnly: { opacity: opacities.disabled },
  // No lineHeight: it pushes the text of a single-line input off center on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text
  },
  error: { flexDirection: 'row', gap: spacing.sm },
  errorText: { flex: 1, minWidth: 0 }
}))
