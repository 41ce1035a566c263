// The slide in the preset tool: whole, under the rectangle, or as the audience will see it.
import { useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSlideProblem } from '@/components/features/deck/useSlideProblem'
import { RectCanvas } from '@/components/features/preset/RectCanvas'
import { SlideStage } from '@/components/features/stage/SlideStage'
import { Segments } from '@/components/primitives/Segments'
import { Type } from '@/components/primitives/Type'
import type { PresetDraft } from '@/hooks/usePresetDraft'
import { frameSize } from '@/lib/geometry/frame'
import { placeSlide } from '@/lib/geometry/placement'
import { nest } from '@/lib/geometry/rect'
import { dialogs } from '@/platform/dialog'
import { size, space } from '@/tokens/theme'
import type { Presentation, Slide } from '@/types/deck'

const VIEWS = [
  { value: 'adjust', label: 'Adjust' },
  { value: 'result', label: 'Result' },
] as const
/** Of the window's height, so that the whole slide and the Save button are in sight together. */
const MOST_HEIGHT = 0.5

interface Props {
  slide: Slide
  deck: Presentation
  draft: PresetDraft
}

export function PresetStage({ slide, deck, draft }: Props): ReactElement {
  const { kind, rect, lock, aspect, source, dimOpacity } = draft
  const [view, setView] = useState<'adjust' | 'result'>('adjust')
  const [width, setWidth] = useState(0)
  const { height } = useWindowDimensions()
  const frame = frameSize({ width, height: height * MOST_HEIGHT }, aspect)
  const { content } = placeSlide(source, { aspect, fitMode: 'fit' })
  const { pageId, problem } = useSlideProblem(slide)
  const short = height <= size.shortScreen
  const cropped = view === 'result' && kind === 'crop'

  return (
    <View style={styles.column} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <View style={[styles.frame, frame]}>
          <View {...dialogs.unreachable}>
            <SlideStage
              pageId={pageId}
              slide={slide}
              size={frame}
              aspect={aspect}
              fitMode={view === 'adjust' ? 'fit' : deck.fitMode}
              crop={cropped ? rect : null}
              highlight={rect && !cropped ? { rect, dimOpacity } : null}
            />
          </View>
          {view === 'adjust' && (
            <RectCanvas
              content={nest(content, { x: 0, y: 0, w: frame.width, h: frame.height })}
              rect={rect}
              lock={lock}
              onChange={draft.setRect}
            />
          )}
        </View>
      )}
      {problem}
      <View style={short ? styles.row : styles.column}>
        <Type
          role="status"
          tone={draft.faults.rect ? 'accentStrong' : 'textSoft'}
          style={short && styles.half}
        >
          {draft.faults.rect ?? hint(view, rect !== null)}
        </Type>
        <View style={short && styles.half}>
          <Segments bare label="View" options={VIEWS} value={view} onChange={setView} />
        </View>
      </View>
    </View>
  )
}

function hint(view: 'adjust' | 'result', drawn: boolean): string {
  if (view === 'result') return 'This is what the audience sees.'
  return drawn
    ? 'Drag the area to move it, or a corner to resize.'
    : 'Drag over the slide to mark an area.'
}

const styles = StyleSheet.create({
  column: { gap: space.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  half: { flex: 1 },
  frame: { alignSelf: 'center' },
})
