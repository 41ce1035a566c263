// Everything around the slide when the audience has a screen of its own, or in a rehearsal.
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ConsoleHeader } from '@/components/features/console/ConsoleHeader'
import { FailureCard } from '@/components/features/console/FailureCard'
import { FloatingPreview } from '@/components/features/console/FloatingPreview'
import { NextSlide } from '@/components/features/console/NextSlide'
import { Notes } from '@/components/features/console/Notes'
import { SlideBar } from '@/components/features/console/SlideBar'
import { ToolRow } from '@/components/features/console/ToolRow'
import { Transport } from '@/components/features/console/Transport'
import { Type } from '@/components/primitives/Type'
import type { ConsoleLayout } from '@/lib/console/layout'
import { placed } from '@/lib/geometry/rect'
import { currentSlide, nextSlide, showAspect } from '@/lib/show/selectors'
import type { Show } from '@/lib/show/types'
import { useConsole } from '@/stores/console'
import { radius, space, usePalette } from '@/tokens/theme'
import type { Rect } from '@/types/geometry'

interface Props {
  show: Show
  layout: ConsoleLayout
  safe: Rect
  onEnd: () => void
}

export function PresenterView({ show, layout, safe, onEnd }: Props): ReactElement {
  const palette = usePalette()
  const drawing = useConsole((state) => state.drawing)
  const notice =
    (drawing && !show.highlight && 'Drag over the slide to highlight') ||
    (show.blank && 'The audience sees black')
  return (
    <>
      <ConsoleHeader show={show} onEnd={onEnd} style={placed(layout.header)} />
      <View
        style={[
          placed(layout.stage),
          styles.notice,
          { borderColor: notice ? palette.accent : palette.line },
        ]}
      >
        {notice && (
          <Type
            role="status"
            look="label"
            style={[styles.words, { backgroundColor: palette.canvas }]}
          >
            {notice}
          </Type>
        )}
      </View>
      {show.failed && (
        <View style={[placed(layout.stage), styles.failure]}>
          <FailureCard show={show} />
        </View>
      )}
      <View style={placed(layout.next)}>
        <NextSlide
          slide={nextSlide(show)}
          width={layout.next.w}
          height={layout.next.h}
          aspect={showAspect(show)}
        />
      </View>
      <View style={placed(layout.notes)}>
        <Notes slide={currentSlide(show)} />
      </View>
      {layout.slideBar.h > 0 && <SlideBar show={show} style={placed(layout.slideBar)} />}
      <ToolRow show={show} style={placed(layout.tools)} />
      <Transport show={show} style={placed(layout.transport)} />
      <FloatingPreview
        show={show}
        home={layout.preview}
        bounds={safe}
        startsCollapsed={layout.cramped}
      />
    </>
  )
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.small,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  words: { paddingHorizontal: space.small, paddingVertical: space.tight, borderRadius: radius.box },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.small,
    pointerEvents: 'box-none',
  },
})
