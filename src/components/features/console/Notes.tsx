// The notes of the slide on stage. They scroll apart from the rest, by hand or at reading pace.
import { memo, useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Type } from '@/components/primitives/Type'
import { notesPicture } from '@/lib/deck/picture'
import { useConsole } from '@/stores/console'
import { radius, space, typeStyles, usePalette } from '@/tokens/theme'
import type { Slide } from '@/types/deck'
import { NOTES_SCALES, NotesButtons } from './NotesButtons'
import { StillPicture } from './StillPicture'

/** About 150 words a minute, in characters a second. */
const READING_PACE = 15
const ROLL_STEP_MS = 50
const NO_LIMIT = 0

export const Notes = memo(function Notes({ slide }: { slide: Slide }): ReactElement {
  const palette = usePalette()
  const scale = useConsole((state) => NOTES_SCALES[state.notesStep] ?? 1)
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null)
  const offset = useRef(0)
  const [box, setBox] = useState({ width: 0, height: 0 })
  const [contentHeight, setContentHeight] = useState(0)
  const [rolling, setRolling] = useState(false)
  const text = slide.notes.trim()
  const picture = notesPicture(slide)
  const overflow = contentHeight - box.height

  useEffect(() => {
    offset.current = 0
    scroller.current?.scrollTo({ y: 0, animated: false })
  }, [slide.id])

  useEffect(() => {
    if (!rolling || overflow <= 0 || !text) return
    const perStep = ((contentHeight / text.length) * READING_PACE * ROLL_STEP_MS) / 1000
    const roll = setInterval(() => {
      offset.current = Math.min(overflow, offset.current + perStep)
      scroller.current?.scrollTo({ y: offset.current, animated: false })
    }, ROLL_STEP_MS)
    return () => clearInterval(roll)
  }, [rolling, overflow, contentHeight, text])

  const { fontSize, lineHeight } = typeStyles.notes
  const pictureWidth = (box.width - space.medium) * scale
  return (
    <View style={[styles.card, { backgroundColor: palette.raised }]}>
      <ScrollView
        ref={scroller}
        role="region"
        aria-label="Notes"
        tabIndex={0}
        scrollEventThrottle={ROLL_STEP_MS}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          // The view rounds its position, so only a larger difference is the presenter's doing.
          if (Math.abs(contentOffset.y - offset.current) > space.tight)
            offset.current = contentOffset.y
        }}
        onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {picture && (
          <ScrollView horizontal>
            <StillPicture
              source={picture}
              label="The notes half of this page"
              style={{ width: pictureWidth, aspectRatio: picture.size.width / picture.size.height }}
            />
          </ScrollView>
        )}
        {text !== '' && (
          <Type
            look="notes"
            maxFontSizeMultiplier={NO_LIMIT}
            style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
          >
            {text}
          </Type>
        )}
        {!text && !picture && <Type tone="textSoft">No notes for this slide</Type>}
      </ScrollView>
      {(text !== '' || picture) && (
        <NotesButtons
          height={box.height}
          rolling={text !== '' && overflow > 1 ? rolling : null}
          onRoll={setRolling}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', borderRadius: radius.box, overflow: 'hidden' },
  content: { paddingLeft: space.medium, paddingVertical: space.medium, gap: space.medium },
})
