// The shape of a deck's output outside a show, so that crops and exports agree with the show.
import { outputAspect } from '@/lib/geometry/frame'
import { useOutput } from '@/stores/output'
import type { OutputFormat } from '@/types/deck'
import { useBlackDisplay } from './useBlackDisplay'

export function useOutputAspect(format: OutputFormat): number {
  // A display gives its size only while it is held.
  useBlackDisplay(format === 'match')
  return useOutput(({ display }) => outputAspect(format, display?.size ?? null))
}
