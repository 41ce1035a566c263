// Reads of presentations and slides. They refresh by themselves after any write to the repository.
import { useIsFocused } from '@react-navigation/native'
import { queryOptions, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { libraryQuery } from '@/data/queries'
import { queryClient } from '@/data/query-client'
import { repository } from '@/data/repository'
import { FIRST_LISTED } from '@/lib/deck/limits'
import { reportFailure } from '@/stores/toasts'
import type { Presentation, PresentationSummary, Slide } from '@/types/deck'

let batch: { ids: string[]; slides: Promise<Slide[]> } | null = null

/** The rows of a list ask in the same tick, and share one query. */
async function readSlide(id: string): Promise<Slide | null> {
  if (!batch) {
    const ids: string[] = []
    const slides = Promise.resolve().then(() => {
      batch = null
      return repository.slides.getMany(ids)
    })
    batch = { ids, slides }
  }
  batch.ids.push(id)
  return (await batch.slides).find((slide) => slide.id === id) ?? null
}

const slideQuery = (id: string | undefined) =>
  queryOptions({ queryKey: ['slide', id], queryFn: id ? () => readSlide(id) : skipToken })

/** Its first slides are read too, so that the Editor does not draw their rows empty first. */
async function readPresentation(id: string): Promise<Presentation | null> {
  const deck = await repository.presentations.get(id)
  const first = deck?.slideIds.slice(0, FIRST_LISTED) ?? []
  await Promise.all(first.map((slideId) => queryClient.prefetchQuery(slideQuery(slideId))))
  return deck
}

export function useLibrary(): UseQueryResult<PresentationSummary[]> {
  return useQuery({ ...libraryQuery, subscribed: useIsFocused() })
}

export function usePresentation(id: string): UseQueryResult<Presentation | null> {
  return useQuery({
    queryKey: ['presentation', id],
    queryFn: () => readPresentation(id),
    subscribed: useIsFocused(),
  })
}

export function useSlide(id: string | undefined): UseQueryResult<Slide | null> {
  return useQuery(slideQuery(id))
}

/** Shows the new order at once, since a dropped row must not jump back while it is saved. */
export function moveSlide(presentationId: string, id: string, to: number): void {
  const queryKey = ['presentation', presentationId]
  queryClient.setQueryData<Presentation | null>(queryKey, (deck) => {
    if (!deck) return deck
    const slideIds = deck.slideIds.filter((other) => other !== id)
    slideIds.splice(to, 0, id)
    return { ...deck, slideIds }
  })
  repository.slides.move(id, to).catch((error: unknown) => {
    reportFailure('The slide was not moved')(error)
    void queryClient.invalidateQueries({ queryKey })
  })
}
