// A still picture on a stage.
import type { ReactElement } from 'react'
import type { PictureSource } from '@/types/picture'
import { Placeholder } from './Placeholder'
import type { ContentProps } from './types'

export function PictureContent({ size }: ContentProps & { source: PictureSource }): ReactElement {
  return <Placeholder size={size} />
}
