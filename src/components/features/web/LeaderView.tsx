// The phone's view of a page: the only one that the presenter touches and that sounds.
import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react'
import type { Boot } from '@/lib/mirror/wire'
import { WebSurface } from '@/platform/web-view'
import { pageVoice } from '@/stores/page-voice'
import { page, usePage } from '@/stores/pages'
import type { Point } from '@/types/geometry'
import type { PageViewProps } from './ReplicaView'
import { useBridge } from './useBridge'

const BOOT = JSON.stringify({ role: 'leader' } satisfies Boot)

interface Props extends PageViewProps {
  url: string
  scroll: Point | null
  active: boolean
}

export function LeaderView({ pageId, viewport, scale, url, scroll, active }: Props): ReactElement {
  const current = page(pageId)
  const { relay } = current
  const attempt = usePage(pageId, 'attempt')
  const retryAt = usePage(pageId, 'retryAt')
  const { surface, post, onMessage } = useBridge(
    (text, frame) => relay.hearLeader(text, frame),
    () => relay.resend(),
  )

  const start = useEffectEvent(() => current.start(surface.current, post, retryAt ? null : scroll))
  useLayoutEffect(() => start(), [url, attempt])
  useLayoutEffect(() => () => current.forget(), [current])
  useLayoutEffect(() => relay.setActive(active), [relay, active])

  return (
    <WebSurface
      key={`${attempt} ${url}`}
      ref={surface}
      source={{ url: retryAt ?? url }}
      viewport={viewport}
      scale={scale}
      boot={BOOT}
      interactive={active}
      {...pageVoice}
      onMessage={onMessage}
      onLocation={(location) => current.noteLocation(location)}
      onFailure={(failure) => current.noteFailure(failure)}
    />
  )
}
