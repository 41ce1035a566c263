// Every slide of the deck, to jump to. The output keeps its slide until one is chosen.
import { memo, useMemo, useState, type ReactElement } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Field } from '@/components/primitives/Field'
import { GlyphAction } from '@/components/primitives/GlyphAction'
import { findSlides } from '@/lib/console/find-slides'
import { closePanel, useConsole } from '@/stores/console'
import { dispatch } from '@/stores/show'
import { space } from '@/tokens/theme'
import type { Slide } from '@/types/deck'
import { JumpCell } from './JumpCell'

const CELL_WIDTH = { least: 150, roomy: 200 }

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
  const [search, setSearch] = useState('')
  const byKey = useConsole((state) => state.byKey)
  const found = useMemo(() => findSlides(slides, search), [slides, search])
  const columns = Math.max(
    2,
    Math.floor(width / (width > 700 ? CELL_WIDTH.roomy : CELL_WIDTH.least)),
  )
  const cell = { width: width / columns, height: Math.round(width / columns / aspect) }

  return (
    <View role="dialog" aria-label="All slides" style={styles.panel}>
      <View style={styles.search}>
        <View style={styles.fill}>
          <Field
            bare
            label="Find a slide"
            placeholder="Slide number or title"
            enterKeyHint="go"
            autoFocus={byKey}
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
          renderItem={({ item: index }) => (
            <JumpCell
              slide={slides[index]!}
              index={index}
              onStage={index === current}
              onPress={jump}
              {...cell}
            />
          )}
          keyExtractor={String}
          getItemLayout={(_, row) => ({
            index: row,
            length: cell.height,
            offset: row * cell.height,
          })}
          initialScrollIndex={search ? 0 : Math.max(0, Math.floor(current / columns) - 1)}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          // The desktop takes the first scroll, to the slide on stage, for a drag too.
          keyboardDismissMode={byKey ? 'none' : 'on-drag'}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  panel: { flex: 1, gap: space.small },
  fill: { flex: 1 },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingLeft: space.tight,
  },
})
