// A still picture to draw, kept up to date with what is wanted of it.
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { describeError } from '@/lib/errors'
import { Withdrawn } from '@/lib/pictures/queue'
import { drawOnFrom, loadPicture, pictureFile } from '@/stores/pictures'
import type { Picture, PictureSource, PictureWant, Urgency } from '@/types/picture'

export interface PictureState {
  /** Always of this source. While a different want is drawn, it is the one before. */
  picture: Picture | null
  /** Whether `picture` answers the present want. */
  settled: boolean
  /** Why the present want cannot be met, in words for the user. */
  error: string | null
}

interface Outcome {
  sourceKey: string | null
  wantKey: string | null
  picture: Picture | null
  error: string | null
}

/** A pinch changes the want at every frame, and only where it comes to rest is worth drawing. */
const REST_MS = 150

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
  const last = useRef({ sourceKey, wantKey, changedAt: 0 })

  const load = useEffectEvent(async (signal: AbortSignal) => {
    // A change of urgency asks nothing more of a picture that is already here.
    if (!source || (outcome.wantKey === wantKey && !outcome.error)) return
    try {
      const picture = await loadPicture(source, want, { urgency, signal })
      if (!signal.aborted) setOutcome({ sourceKey, wantKey, picture, error: null })
    } catch (error) {
      if (signal.aborted || error instanceof Withdrawn) return
      setOutcome((old) => {
        const picture = old.sourceKey === sourceKey ? old.picture : null
        return { sourceKey, wantKey, picture, error: describeError(error) }
      })
    }
  })

  useEffect(() => {
    const wish = new AbortController()
    const changed = sourceKey === last.current.sourceKey && wantKey !== last.current.wantKey
    const moving = changed && Date.now() - last.current.changedAt < REST_MS
    last.current = { sourceKey, wantKey, changedAt: changed ? Date.now() : 0 }
    const timer = moving ? setTimeout(() => load(wish.signal), REST_MS) : void load(wish.signal)
    return () => {
      clearTimeout(timer)
      wish.abort()
    }
  }, [sourceKey, wantKey, urgency])

  const onShown = useEffectEvent(() => source?.kind === 'pdfPage' && drawOnFrom(source))
  useEffect(() => {
    if (urgency === 'shown') onShown()
  }, [sourceKey, urgency])

  const picture = outcome.sourceKey === sourceKey ? outcome.picture : null
  return {
    picture,
    settled: picture !== null && picture.file === wantKey,
    error: outcome.wantKey === wantKey ? outcome.error : null,
  }
}
