// One web page of a show: as the presenter drives it, or as the audience sees it.
import type { ReactElement } from 'react'
import type { Point } from '@/types/geometry'
import { FollowerView } from './FollowerView'
import { LeaderView } from './LeaderView'
import { ReplicaView, type PageViewProps } from './ReplicaView'

export type LivePageProps = PageViewProps & {
  /** False keeps the page silent and untouchable. Only the leader ever sounds. */
  active: boolean
} & ({ view: 'leader'; url: string; scroll: Point | null } | { view: 'follower' | 'preview' })

export function LivePage(props: LivePageProps): ReactElement {
  const { pageId, viewport, scale } = props
  const shared = { pageId, viewport, scale }
  switch (props.view) {
    case 'leader':
      return <LeaderView key={pageId} {...props} />
    case 'follower':
      return <FollowerView key={pageId} {...shared} />
    case 'preview':
      return <ReplicaView key={pageId} {...shared} use="preview" />
  }
}
