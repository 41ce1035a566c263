// A bordered group of rows under a label, with a hairline between them.
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, usePalette } from '@/tokens/theme'
import { Type } from './Type'

export function Group({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  const palette = usePalette()
  const divider = { borderTopWidth: 1, borderColor: palette.line }
  return (
    <View style={styles.group}>
      {label && (
        <Type role="heading" aria-level={2} look="label" tone="textSoft">
          {label}
        </Type>
      )}
      <View
        style={[styles.box, { backgroundColor: palette.raised, borderColor: palette.lineStrong }]}
      >
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && divider}>
              {row}
            </View>
          ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: space.small },
  box: { borderWidth: 1, borderRadius: radius.box },
})
