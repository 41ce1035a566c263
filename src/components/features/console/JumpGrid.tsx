// Every slide of the deck, to jump to. The output keeps its slide until one is chosen.
import { memo, useMemo, useState, type ReactElement } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { SlideThumbnail } from '@/components/features/deck/SlideThumbnail'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Field } from '@/components/primitives/Field'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { Tappable } from '@/components/primitives/Tappable'
import { Type } from '@/components/primitives/Type'
import { findSlides } from '@/lib/console/find-slides'
import { slideName } from '@/lib/deck/words'
import { closePanel } from '@/stores/console'
import { dispatch } from '@/stores/show'
import { radius, space, usePalette } from '@/tokens/theme'
import type { Slide } from '@/types/deck'

const CELL_WIDTH = { least: 112, roomy: 180 }
const CAPTION_HEIGHT = 28
/** Around each picture: the cell's padding and its border. */
const INSET = space.tight + space.hair

interface Props {
  slides: readonly Slide[]
  current: number
  width: number
  aspect: number
}

function jump(index: number | undefined): void {
  if (index === undefined) return
  dispatch({ action: 'jump', index })
  closePanel()
}

export const JumpGrid = memo(function JumpGrid(props: Props): ReactElement {
  const { slides, current, width, aspect } = props
  const palette = usePalette()
  const [search, setSearch] = useState('')
  const found = useMemo(() => findSlides(slides, search), [slides, search])
  const columns = Math.max(
    2,
    Math.floor(width / (width > 700 ? CELL_WIDTH.roomy : CELL_WIDTH.least)),
  )
  const pictureWidth = width / columns - 2 * INSET
  const picture = { width: pictureWidth, height: Math.round(pictureWidth / aspect) }
  const cell = { width: width / columns, height: picture.height + CAPTION_HEIGHT + 2 * INSET }

  function renderCell({ item: index }: { item: number }): ReactElement {
    const slide = slides[index]!
    const onStage = index === current
    return (
      <Tappable
        aria-label={`Go to slide ${index + 1}: ${slideName(slide)}`}
        aria-current={onStage}
        onPress={() => jump(index)}
        style={[styles.cell, cell, { borderColor: onStage ? palette.accent : 'transparent' }]}
      >
        <SlideThumbnail slide={slide} size={picture} />
        <View style={styles.caption}>
          <Type look="figure" tone={onStage ? 'accentStrong' : 'text'}>
            {index + 1}
          </Type>
          <Type look="small" tone="textSoft" numberOfLines={1} style={styles.fill}>
            {slideName(slide)}
          </Type>
        </View>
      </Tappable>
    )
  }

  return (
    <View role="dialog" aria-label="All slides" style={styles.panel}>
      <View style={styles.search}>
        <View style={styles.fill}>
          <Field
            bare
            label="Find a slide"
            placeholder="Slide number or title"
            enterKeyHint="go"
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
            onSubmitEditing={() => search.trim() && jump(found[0])}
          />
        </View>
        <GlyphAction label="Close" icon="x" onPress={closePanel} />
      </View>
      {found.length === 0 ? (
        <EmptyState icon="search" title="No such slide" message="Try another number or word." />
      ) : (
        <FlatList
          // A list can change neither its columns nor its first row once it is mounted.
          key={`${columns} ${search}`}
          data={found}
          extraData={current}
          numColumns={columns}
          renderItem={renderCell}
          keyExtractor={String}
          getItemLayout={(_, row) => ({
            index: row,
            length: cell.height,
            offset: row * cell.height,
          })}
          initialScrollIndex={search ? 0 : Math.max(0, Math.floor(current / columns) - 1)}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  panel: { flex: 1, gap: space.small },
  fill: { flex: 1 },
  search: { flexDirection: 'row', alignItems: 'center', gap: space.tight, paddingLeft: INSET },
  cell: { padding: space.tight, borderWidth: space.hair, borderRadius: radius.box },
  caption: { height: CAPTION_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.small },
})
