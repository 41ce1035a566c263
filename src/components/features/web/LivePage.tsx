// One web page of a show: as the presenter drives it, or as the audience sees it.
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Point } from '@/types/geometry'
import { FollowerView } from './FollowerView'
import { LeaderView } from './LeaderView'
import { ReplicaView, type PageViewProps } from './ReplicaView'

export type LivePageProps = PageViewProps & {
  /** False keeps the page silent and untouchable. Only the leader ever sounds. */
  active: boolean
} & ({ view: 'leader'; url: string; scroll: Point | null } | { view: 'follower' | 'preview' })

export function LivePage(props: LivePageProps): ReactElement {
  return (
    <View key={props.pageId} testID={`page-${props.view}`}>
      {props.view === 'leader' && <LeaderView {...props} />}
      {props.view === 'follower' && <FollowerView {...props} />}
      {props.view === 'preview' && <ReplicaView {...props} use="preview" />}
    </View>
  )
}
