// The row of the Library and the Editor: a thumbnail, a title, details, tags and a menu button.
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { Tag } from '@/components/primitives/Tag'
import { Tappable, type TappableProps } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { radius, size, space, typeStyles, usePalette } from '@/tokens/theme'
import type { Slide } from '@/types/deck'
import { SlideThumbnail } from './SlideThumbnail'

const LINES =
  typeStyles.lead.lineHeight + typeStyles.figure.lineHeight + typeStyles.label.lineHeight
const AROUND_LINES = 35

/** Every card is this high, so that a list of any length can place them without measuring. */
function useCardHeight(): number {
  return Math.ceil(LINES * Math.max(1, useWindowDimensions().fontScale)) + AROUND_LINES
}

/** The props of a list of cards. It draws a screen's worth at once and few beyond. */
export function useCardList(): Pick<
  FlatListProps<unknown>,
  'getItemLayout' | 'initialNumToRender' | 'windowSize' | 'contentContainerStyle'
> {
  const length = useCardHeight() + space.small
  return {
    getItemLayout: (_, index) => ({ length, offset: length * index, index }),
    initialNumToRender: Math.ceil(useWindowDimensions().height / length),
    windowSize: 3,
    contentContainerStyle: styles.list,
  }
}

interface Props extends Omit<TappableProps, 'children'> {
  slide: Slide | null | undefined
  title: string
  detail: string
  tag: string
  accent?: boolean
  /** A small sign after the tag. */
  sign?: ReactNode
  /** Read by screen readers before the rest. */
  prefix?: string
  /** Drawn before the thumbnail. */
  rail?: ReactNode
  lifted?: boolean
  menuLabel: string
  onMenu: () => void
}

export function PictureCard(props: Props): ReactElement {
  const {
    slide,
    title,
    detail,
    tag,
    accent,
    sign,
    prefix = '',
    rail,
    lifted,
    menuLabel,
    onMenu,
    ...press
  } = props
  const palette = usePalette()
  const height = useCardHeight()
  const { width, fontScale } = useWindowDimensions()
  const cramped = width / fontScale < size.narrowPhone
  const surface = {
    height,
    backgroundColor: palette.raised,
    borderColor: lifted ? palette.accent : palette.lineStrong,
  }
  return (
    <View style={[styles.card, surface]}>
      {rail}
      <Tappable
        row
        aria-label={`${prefix}${title}, ${detail}, ${tag}`}
        {...press}
        style={[styles.body, !rail && styles.inset]}
      >
        <SlideThumbnail slide={slide} size={cramped ? size.smallThumbnail : size.thumbnail} />
        <View style={styles.words}>
          <Type look="lead" numberOfLines={1} style={styles.line}>
            {title}
          </Type>
          <Type look="figure" tone="textSoft" numberOfLines={1} style={styles.line}>
            {detail}
          </Type>
          <View style={styles.tags}>
            {tag !== '' && <Tag label={tag} accent={accent} />}
            {sign}
          </View>
        </View>
      </Tappable>
      <GlyphAction label={menuLabel} icon="more-vertical" onPress={onMenu} />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.small },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.small,
    borderWidth: 1,
    borderRadius: radius.box,
  },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    borderRadius: radius.box,
  },
  inset: { paddingStart: space.medium },
  words: { flex: 1, gap: space.tight },
  // A right-to-left title keeps its direction but starts at the thumbnail like the rest.
  line: { textAlign: 'left' },
  tags: { flexDirection: 'row', alignItems: 'center', gap: space.small, overflow: 'hidden' },
})
