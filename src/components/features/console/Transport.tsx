// Prev and Next. Next is the larger and lies under the right thumb, so it can be hit unseen.
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Glyph } from '@/components/primitives/Glyph'
import { Tappable } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { nextSlide } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { dispatch } from '@/stores/show'
import { radius, space, usePalette } from '@/tokens/theme'

export function Transport({
  show,
  style,
}: Pick<ViewProps, 'style'> & { show: Show }): ReactElement {
  const palette = usePalette()
  // At an end they stay pressable and do nothing, so that the keyboard's focus stays on them.
  const backTone = show.index > 0 || show.link ? 'text' : 'textSoft'
  const more = nextSlide(show) !== null
  return (
    <View style={[styles.row, style]}>
      <Tappable
        row
        onPress={() => dispatch({ action: 'prev' })}
        style={[
          styles.button,
          styles.prev,
          { borderColor: palette.line },
          { backgroundColor: palette.raised },
        ]}
      >
        <Glyph name="chevron-left" size={24} tone={backTone} />
        <Type look="subtitle" tone={backTone}>
          Prev
        </Type>
      </Tappable>
      <Tappable
        row
        onPress={() => dispatch({ action: 'next' })}
        style={[
          styles.button,
          styles.next,
          { borderColor: palette.lineStrong },
          { backgroundColor: more ? palette.panelStrong : palette.raised },
        ]}
      >
        <Type look="subtitle" tone={more ? 'text' : 'textSoft'}>
          Next
        </Type>
        <Glyph name="chevron-right" size={24} tone={more ? 'accent' : 'textFaint'} />
      </Tappable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.small },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    borderWidth: 1,
    borderRadius: radius.box,
  },
  prev: { flex: 2 },
  next: { flex: 3 },
})
