// A still picture to draw, kept up to date with what is wanted of it.
import { useEffect, useEffectEvent, useState } from 'react'
import { describeError } from '@/lib/errors'
import { Withdrawn } from '@/lib/pictures/queue'
import { loadPicture, pictureFile, putOnStage } from '@/stores/pictures'
import type { Picture, PictureSource, PictureWant, Urgency } from '@/types/picture'

export interface PictureState {
  /** Always of this source. While a different want is drawn, it is the one before. */
  picture: Picture | null
  /** Whether `picture` answers the present want. */
  settled: boolean
  /** Why the present want cannot be met, in words for the user. */
  error: string | null
  /** Looks again, and redraws what is lost. For a Retry button. */
  retry(): void
}

interface Outcome {
  sourceKey: string | null
  wantKey: string | null
  picture: Picture | null
  error: string | null
}

const NOTHING: Outcome = { sourceKey: null, wantKey: null, picture: null, error: null }

/** `source` and `want` are compared by value. */
export function usePicture(
  source: PictureSource | null,
  want: PictureWant,
  urgency: Urgency = 'listed',
): PictureState {
  const sourceKey = source && pictureFile(source, 'full')
  const wantKey = source && pictureFile(source, want)
  const [outcome, setOutcome] = useState(NOTHING)
  const [attempt, setAttempt] = useState(0)

  const load = useEffectEvent(async (signal: AbortSignal) => {
    if (!source) return
    try {
      const picture = await loadPicture(source, want, { urgency, signal })
      if (!signal.aborted) setOutcome({ sourceKey, wantKey, picture, error: null })
    } catch (error) {
      if (signal.aborted || error instanceof Withdrawn) return
      setOutcome((last) => {
        const picture = last.sourceKey === sourceKey ? last.picture : null
        return { sourceKey, wantKey, picture, error: describeError(error) }
      })
    }
  })

  useEffect(() => {
    const wish = new AbortController()
    void load(wish.signal)
    return () => wish.abort()
  }, [wantKey, urgency, attempt])

  const file = source?.file
  const pageNumber = source?.kind === 'pdfPage' ? source.pageNumber : 0
  useEffect(() => {
    if (file && urgency === 'shown') return putOnStage({ file, pageNumber })
  }, [file, pageNumber, urgency])

  const picture = outcome.sourceKey === sourceKey ? outcome.picture : null
  return {
    picture,
    settled: picture !== null && picture.file === wantKey,
    error: outcome.wantKey === wantKey ? outcome.error : null,
    retry: () => setAttempt((count) => count + 1),
  }
}
