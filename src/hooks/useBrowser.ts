// The Browser's state: the typed address, the page, and choosing that page for a slide.
import { useEffect, useEffectEvent, useState } from 'react'
import { NOT_AN_ADDRESS, parseAddress } from '@/lib/web/address'
import { useIsOnline } from '@/platform/network'
import { takeSnapshot } from '@/stores/snapshots'
import { reportFailure } from '@/stores/toasts'
import type { ChosenPage } from '@/stores/web-slides'
import type { Point, Size } from '@/types/geometry'
import { usePageLoad, type PageLoad } from './usePageLoad'

/** How long "Use as slide" waits for a page that is still loading. */
const PATIENCE_MS = 5000

export interface Browser {
  page: PageLoad
  /** The first address opened. There is no view until then. */
  firstUrl: string | null
  online: boolean
  address: string
  addressError: string | null
  type(text: string): void
  /** Opens the address as typed, and gives it. Null when it is none. */
  go(): string | null
  /** Null when the address is none, or the Browser has closed meanwhile. */
  choose(viewport: Size): Promise<ChosenPage | null>
}

export function useBrowser(startUrl: string | null, startScroll: Point | null): Browser {
  const page = usePageLoad()
  const online = useIsOnline()
  const [firstUrl, setFirstUrl] = useState(startUrl)
  const [draft, setDraft] = useState<string | null>(null)
  const [addressError, setAddressError] = useState<string | null>(null)
  const address = draft ?? page.location?.url ?? firstUrl ?? ''

  const [titlesSeen] = useState(() => new Set<string>())
  const title = page.location?.title
  useEffect(() => void (title && titlesSeen.add(title)), [title, titlesSeen])

  const restoreScroll = useEffectEvent(async () => {
    if (!startScroll?.x && !startScroll?.y) return
    await page.loaded(PATIENCE_MS)
    await page.view.current?.settle(startScroll)
  })
  useEffect(() => void restoreScroll(), [])

  const retry = useEffectEvent(() => page.failure && page.view.current?.reload())
  useEffect(() => void (online && retry()), [online])

  function go(): string | null {
    const url = draft === null ? address : parseAddress(draft)
    setAddressError(url ? null : NOT_AN_ADDRESS)
    if (!url) return null
    setDraft(null)
    if (firstUrl) page.view.current?.load(url)
    else setFirstUrl(url)
    return url
  }

  async function choose(viewport: Size): Promise<ChosenPage | null> {
    const typed = draft === null && address ? address : go()
    if (!typed) return null
    const { location, failure } = await page.loaded(PATIENCE_MS)
    const view = page.view.current
    if (!view) return null
    const unseen = {
      url: location?.url ?? typed,
      title: '',
      titlesSeen,
      scroll: null,
      snapshot: null,
    }
    if (failure || !location || (location.loading && !location.title)) return unseen
    const snapshot = await takeSnapshot(view, viewport).catch(
      reportFailure('The slide has no picture of its page'),
    )
    return {
      url: location.url,
      title: location.title,
      titlesSeen,
      scroll: view.scroll(),
      snapshot: snapshot ?? null,
    }
  }

  function type(text: string): void {
    setDraft(text)
    setAddressError(null)
  }

  return { page, firstUrl, online, address, addressError, type, go, choose }
}
