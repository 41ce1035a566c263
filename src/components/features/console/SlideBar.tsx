// The controls that only this slide has: its video's, its presets and its page's.
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, type ViewProps } from 'react-native'
import { Type } from '@/components/primitives/Type'
import { clockText } from '@/lib/console/words'
import { slideName } from '@/lib/deck/words'
import { currentPageId, currentSlide } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { dispatch } from '@/stores/show'
import { size, space } from '@/tokens/theme'
import { PageControls } from './PageControls'
import { ToolButton } from './ToolButton'

export function hasSlideBar(show: Show): boolean {
  const { type, presets } = currentSlide(show)
  return type === 'video' || presets.length > 0 || currentPageId(show) !== null || !!show.zoom
}

function VideoControls({ show }: { show: Show }): ReactElement {
  const { id, video } = currentSlide(show)
  const playing = show.videoState === 'playing'
  return (
    <>
      <ToolButton
        tile
        label={playing ? 'Pause' : 'Play'}
        icon={playing ? 'pause' : 'play'}
        onPress={() => dispatch({ action: playing ? 'pause' : 'play' })}
        style={styles.play}
      />
      <ToolButton
        tile
        label="Restart"
        icon="skip-back"
        onPress={() => dispatch({ action: 'restart' })}
      />
      <ToolButton tile label="Stop" icon="square" onPress={() => dispatch({ action: 'stop' })} />
      <Type look="figure" tone="textSoft" style={styles.words}>
        {clockText(show.videoPositions[id] ?? video?.lastPositionSec ?? 0)}
      </Type>
    </>
  )
}

export function SlideBar({ show, style }: Pick<ViewProps, 'style'> & { show: Show }): ReactElement {
  const slide = currentSlide(show)
  const pageId = currentPageId(show)
  return (
    <ScrollView
      key={slide.id}
      horizontal
      role="toolbar"
      aria-label="This slide"
      keyboardShouldPersistTaps="always"
      style={style}
      contentContainerStyle={styles.row}
    >
      {!hasSlideBar(show) && (
        <Type tone="textSoft" numberOfLines={1} style={styles.words}>
          {slideName(slide)}
        </Type>
      )}
      {slide.type === 'video' && <VideoControls show={show} />}
      {show.zoom && (
        <ToolButton
          on
          label={`Zoom ${show.zoom.scale.toFixed(1)}×`}
          icon="zoom-out"
          onPress={() => dispatch({ action: 'zoom', scale: 1, x: 0, y: 0 })}
        />
      )}
      {!show.link &&
        slide.presets.map(({ id, kind, name }) => (
          <ToolButton
            key={id}
            label={name}
            icon={kind === 'crop' ? 'crop' : 'sun'}
            on={id === show.cropId || id === show.highlight?.presetId}
            onPress={() => dispatch({ action: 'preset', presetId: id })}
          />
        ))}
      {pageId && <PageControls show={show} pageId={pageId} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, alignItems: 'center', gap: space.tight },
  // As wide for either word, so that its neighbours hold still.
  play: { flexBasis: size.target },
  words: { paddingHorizontal: space.tight },
})
