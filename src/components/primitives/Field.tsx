// A labelled text input, with its error or hint beneath.
import { useState, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { radius, size, space, typeStyles, usePalette } from '@/tokens/theme'
import { Type } from './Type'

export interface FieldProps extends ComponentProps<typeof TextInput> {
  label: string
  /** Leaves the label to screen readers, where the placeholder says enough. */
  bare?: boolean
  hint?: string
  error?: string | null
}

export function Field({ label, bare, hint, error, style, ...input }: FieldProps): ReactElement {
  const palette = usePalette()
  const [focused, setFocused] = useState(false)
  const borderColor = error || focused ? palette.accent : palette.lineStrong
  return (
    <View style={styles.field}>
      {!bare && (
        <Type aria-hidden look="label" tone="textSoft">
          {label}
        </Type>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textSoft}
        selectionColor={palette.accent}
        {...input}
        onFocus={(event) => {
          setFocused(true)
          input.onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          input.onBlur?.(event)
        }}
        style={[
          styles.input,
          { borderColor, color: palette.text, backgroundColor: palette.raised },
          input.multiline && styles.multiline,
          style,
        ]}
      />
      {error ? (
        <Type role="alert" tone="accentStrong">
          {error}
        </Type>
      ) : (
        hint && (
          <Type look="small" tone="textSoft">
            {hint}
          </Type>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.small },
  input: {
    ...typeStyles.input,
    minHeight: size.input,
    paddingHorizontal: space.medium,
    borderWidth: 1,
    borderRadius: radius.box,
  },
  multiline: {
    lineHeight: space.large,
    minHeight: size.input * 3,
    paddingVertical: space.medium,
    textAlignVertical: 'top',
  },
})
