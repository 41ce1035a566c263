// A live web page on a stage.
import type { ReactElement } from 'react'
import { Placeholder } from './Placeholder'
import type { ContentProps } from './types'

export function PageContent({ size }: ContentProps & { aspect: number }): ReactElement {
  return <Placeholder size={size} />
}
