// A slide in the Editor. It reads its own slide, so a list costs the same at any length.
import { memo, type ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list'
import { Glyph } from '@/components/primitives/Glyph'
import { Type } from '@/components/primitives/Type'
import { useSlide } from '@/hooks/useDeck'
import { SLIDE_TYPE_NAMES, slideDetail, slideName } from '@/lib/deck/words'
import { SYSTEM_MIRRORS } from '@/stores/output'
import { size, space } from '@/tokens/theme'
import type { Slide } from '@/types/deck'
import { PictureCard } from './PictureCard'

interface Props {
  id: string
  index: number
  onOpen: (id: string) => void
  onMenu: (slide: Slide) => void
}

export const SlideCard = memo(function SlideCard({
  id,
  index,
  onOpen,
  onMenu,
}: Props): ReactElement {
  const { data: slide } = useSlide(id)
  const drag = useReorderableDrag()
  const number = index + 1
  const title = slide ? slideName(slide) : ''
  return (
    <PictureCard
      prefix={`Slide ${number}: `}
      slide={slide}
      title={title}
      detail={slide ? slideDetail(slide, { hideNotes: SYSTEM_MIRRORS }) : ''}
      tag={slide ? SLIDE_TYPE_NAMES[slide.type] : ''}
      accent={slide?.type === 'web'}
      sign={Boolean(slide?.presets.length) && <Glyph name="crop" size={14} tone="textSoft" />}
      rail={
        // The slide's menu does the same for the keyboard and for screen readers.
        <Pressable
          aria-hidden
          tabIndex={-1}
          hitSlop={space.small}
          id={`grip-${id}`}
          onPressIn={drag}
          style={styles.rail}
        >
          <Type look="figure" tone="textSoft" maxFontSizeMultiplier={1.2}>
            {number}
          </Type>
          <Glyph name="menu" size={14} tone="textFaint" />
        </Pressable>
      }
      lifted={useIsActive()}
      onPress={() => onOpen(id)}
      onLongPress={drag}
      menuLabel={`Options for slide ${number}`}
      onMenu={() => slide && onMenu(slide)}
    />
  )
})

const styles = StyleSheet.create({
  rail: {
    minWidth: size.header,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    userSelect: 'none',
  },
})
