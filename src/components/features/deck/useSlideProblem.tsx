// Why a slide cannot be shown outside a show, and the Retry for it.
import { useId, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Action } from '@/components/primitives/Action'
import { Type } from '@/components/primitives/Type'
import { useMissingFile } from '@/hooks/useMissingFile'
import { describePageFailure, OFFLINE_MESSAGE } from '@/lib/web/failure'
import { useIsOnline } from '@/platform/network'
import { usePage } from '@/stores/pages'
import { space } from '@/tokens/theme'
import type { Slide } from '@/types/deck'

const MISSING =
  'This slide’s file is missing from the app’s storage. Add the file again to show it.'

/** Give `pageId` to the slide's `SlideStage`, and draw `problem` under it. */
export function useSlideProblem(slide: Slide): { pageId: string; problem: ReactNode } {
  const [attempt, setAttempt] = useState(0)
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
  const failure = usePage(pageId, 'failure')
  const pageProblem = failure && (offline ? OFFLINE_MESSAGE : describePageFailure(failure))
  const words = missing ? MISSING : pageProblem
  return {
    pageId,
    problem: words && (
      <View style={styles.problem}>
        <Type role="alert" tone="accentStrong" style={styles.words}>
          {words}
        </Type>
        {!missing && !offline && (
          <Action label="Retry" icon="refresh-cw" onPress={() => setAttempt(attempt + 1)} />
        )}
      </View>
    ),
  }
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1 },
})
