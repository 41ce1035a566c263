// Follows one plain web view: where it is, whether it has failed, and when it has loaded.
import { useEffect, useRef, useState, type RefObject } from 'react'
import type {
  PageFailure,
  PageLocation,
  WebSurfaceHandle,
  WebSurfaceProps,
} from '@/platform/web-view/types'

interface PageState {
  location: PageLocation | null
  failure: PageFailure | null
}

export interface PageLoad extends PageState {
  view: RefObject<WebSurfaceHandle | null>
  /** For the `WebSurface`. */
  surface: Pick<WebSurfaceProps, 'ref' | 'boot' | 'onLocation' | 'onFailure'>
  /** Resolves when the load under way ends, or after `limitMs`: some pages never stop loading. */
  loaded(limitMs: number): Promise<PageState>
}

export function usePageLoad(): PageLoad {
  const view = useRef<WebSurfaceHandle>(null)
  const [state, setState] = useState<PageState>({ location: null, failure: null })
  const latest = useRef(state)
  const waiting = useRef<() => void>(undefined)
  const over = ({ location, failure }: PageState) => !!failure || location?.loading === false

  function update(change: Partial<PageState>): void {
    latest.current = { ...latest.current, ...change }
    setState(latest.current)
    if (over(latest.current)) waiting.current?.()
  }

  async function loaded(limitMs: number): Promise<PageState> {
    let timer
    if (!over(latest.current)) {
      await new Promise<void>((resolve) => {
        waiting.current = resolve
        timer = setTimeout(resolve, limitMs)
      })
    }
    clearTimeout(timer)
    return latest.current
  }
  useEffect(() => () => waiting.current?.(), [])

  return {
    ...state,
    view,
    loaded,
    surface: {
      ref: view,
      boot: '',
      onLocation: (location) =>
        update(location.loading ? { location, failure: null } : { location }),
      onFailure: (failure) => update({ failure }),
    },
  }
}
