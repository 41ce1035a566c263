// A slide as the audience will first see it, or why it cannot be shown. It is silent and untouchable.
import { useIsFocused } from '@react-navigation/native'
import { useId, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SlideStage } from '@/components/features/stage/SlideStage'
import { Action } from '@/components/primitives/Action'
import { Type } from '@/components/primitives/Type'
import { useMissingFile } from '@/hooks/useMissingFile'
import { usePage } from '@/stores/pages'
import { outputAspect } from '@/lib/geometry/frame'
import { describePageFailure, OFFLINE_MESSAGE } from '@/lib/web/failure'
import { dialogs } from '@/platform/dialog'
import { useIsOnline } from '@/platform/network'
import { output, radius, space } from '@/tokens/theme'
import type { Presentation, Slide } from '@/types/deck'

const MISSING =
  'This slide’s file is missing from the app’s storage. Add the file again to show it.'

export function SlideContent({ slide, deck }: { slide: Slide; deck: Presentation }): ReactElement {
  const [width, setWidth] = useState(0)
  const [attempt, setAttempt] = useState(0)
  // A screen over this one may show the same page, which should not run twice.
  const focused = useIsFocused()
  const isPage = slide.type === 'web'
  const offline = !useIsOnline() && isPage
  const missing = useMissingFile(isPage ? undefined : slide.sourceRef)

  // The page loads again when any of these changes.
  const pageId = JSON.stringify([
    useId(),
    slide.id,
    slide.sourceRef,
    slide.scroll,
    attempt,
    offline,
  ])
  const { failure } = usePage(pageId)
  const pageProblem = failure && (offline ? OFFLINE_MESSAGE : describePageFailure(failure))
  const problem = missing ? MISSING : pageProblem
  const aspectRatio = outputAspect(deck.outputFormat, null)
  const preset = slide.presets.find(({ id }) => id === slide.activePresetId)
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
            outputFormat={deck.outputFormat}
            fitMode={deck.fitMode}
            size={{ width, height: width / aspectRatio }}
            crop={preset?.kind === 'crop' ? preset.rect : null}
            highlight={preset?.kind === 'highlight' ? preset : null}
          />
        )}
      </View>
      {problem && (
        <View style={styles.problem}>
          <Type role="alert" tone="accentStrong" style={styles.words}>
            {problem}
          </Type>
          {!missing && !offline && (
            <Action label="Retry" icon="refresh-cw" onPress={() => setAttempt(attempt + 1)} />
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: space.small },
  frame: { borderRadius: radius.box, overflow: 'hidden', backgroundColor: output.black },
  problem: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1 },
})
