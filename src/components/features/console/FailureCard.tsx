// Tells the presenter that the slide on stage did not load, and offers to try again.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { Glyph } from '@/components/primitives/Glyph'
import { Type } from '@/components/primitives/Type'
import { usePicture } from '@/hooks/usePicture'
import { failureText } from '@/lib/console/words'
import { slidePicture } from '@/lib/deck/picture'
import { currentId, currentSlide } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { usePage } from '@/stores/pages'
import { dispatch } from '@/stores/show'
import { radius, size, space, usePalette } from '@/tokens/theme'

export function FailureCard({ show }: { show: Show }): ReactElement {
  const palette = usePalette()
  const failure = usePage(currentId(show), 'failure')
  const { error } = usePicture(slidePicture(currentSlide(show)), 'full')
  return (
    <View style={[styles.card, { backgroundColor: palette.panel }]}>
      <Glyph name="alert-triangle" tone="warning" />
      <Type role="alert" style={styles.words}>
        {failureText(show, failure, error)}
      </Type>
      <Action kind="filled" label="Retry" onPress={() => dispatch({ action: 'retry' })} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    maxWidth: size.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.medium,
    borderRadius: radius.box,
  },
  words: { flexShrink: 1, flexGrow: 1 },
})
