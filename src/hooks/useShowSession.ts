// Runs a show for as long as the calling screen is mounted.
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { repository } from '@/data/repository'
import { describeError } from '@/lib/errors'
import { makeRoomForShow } from '@/stores/pictures'
import { dispatch, endShow, startShow, useShow } from '@/stores/show'
import { withDrafts } from '@/stores/slide-drafts'
import type { StackRoutes } from '@/types/routes'
import { useScreenAwake } from './useScreenAwake'

/** Gives the reason when the show cannot start. `useShow` has the show once it has. */
export function useShowSession(route: StackRoutes['Present']): string | null {
  const { presentationId, index, rehearse } = route
  // Under the key that every change to the deck's slides refreshes, and never kept between shows.
  const { data: deck, error } = useQuery({
    queryKey: ['slides', presentationId, 'show'],
    gcTime: 0,
    queryFn: () =>
      repository.transaction(async (tables) => ({
        presentation: await tables.presentations.get(presentationId),
        slides: await tables.slides.list(presentationId),
      })),
  })

  useScreenAwake()
  useEffect(() => makeRoomForShow(), [])

  useEffect(() => {
    if (!deck?.presentation || deck.slides.length === 0) return
    const { presentation } = deck
    const slides = withDrafts(deck.slides)
    if (useShow.getState().show) dispatch({ action: 'slides', slides })
    else startShow({ presentation, slides, index, rehearsal: rehearse, at: Date.now() })
  }, [deck, index, rehearse])

  useEffect(
    () => () => {
      if (!useShow.getState().interrupted) endShow()
    },
    [],
  )

  if (error) return `The slides could not be read. ${describeError(error)}`
  return deck?.slides.length === 0 ? 'This presentation has no slides.' : null
}
