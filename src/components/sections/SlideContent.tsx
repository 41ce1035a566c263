// A slide as the audience will first see it, or why it cannot be shown. It is silent and untouchable.
import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSlideProblem } from '@/components/features/deck/useSlideProblem'
import { SlideStage } from '@/components/features/stage/SlideStage'
import { useOutputAspect } from '@/hooks/useOutputAspect'
import { entryPreset, presetTools } from '@/lib/show/layers'
import { dialogs } from '@/platform/dialog'
import { output, radius, space } from '@/tokens/theme'
import type { Presentation, Slide } from '@/types/deck'

export function SlideContent({ slide, deck }: { slide: Slide; deck: Presentation }): ReactElement {
  const [width, setWidth] = useState(0)
  // A screen over this one may show the same page, which should not run twice.
  const focused = useIsFocused()
  const { pageId, problem } = useSlideProblem(slide)
  const aspectRatio = useOutputAspect(deck.outputFormat)
  return (
    <View style={styles.section}>
      <View
        {...dialogs.unreachable}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.frame, { aspectRatio }]}
      >
        {focused && width > 0 && (
          <SlideStage
            pageId={pageId}
            slide={slide}
            aspect={aspectRatio}
            fitMode={deck.fitMode}
            size={{ width, height: width / aspectRatio }}
            {...presetTools(entryPreset(slide))}
          />
        )}
      </View>
      {problem}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: space.small },
  frame: { borderRadius: radius.box, overflow: 'hidden', backgroundColor: output.black },
})
