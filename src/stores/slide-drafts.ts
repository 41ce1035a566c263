// Titles and notes on their way to the database. Text stays here until it is saved, on any screen.
import { create } from 'zustand'
import { queryClient } from '@/data/query-client'
import { repository } from '@/data/repository'
import { describeError } from '@/lib/errors'
import type { Slide } from '@/types/deck'
import { reportFailure } from './toasts'

type Draft = Partial<Pick<Slide, 'title' | 'notes'>>

interface Drafts {
  /** By slide id. */
  unsaved: Readonly<Record<string, Draft>>
  /** Why the last save failed, until one works. */
  failure: string | null
}

const RETRY_MS = 2000

export const useSlideDrafts = create<Drafts>(() => ({ unsaved: {}, failure: null }))

let saving = false

async function save(id: string, draft: Draft): Promise<void> {
  await repository.slides.update(id, draft)
  // The field falls back on this as the draft goes, before the slide has been read again.
  queryClient.setQueryData<Slide | null>(['slide', id], (slide) => slide && { ...slide, ...draft })
  useSlideDrafts.setState(({ unsaved }) => ({
    unsaved: Object.fromEntries(Object.entries(unsaved).filter(([, newest]) => newest !== draft)),
    failure: null,
  }))
}

/** One write at a time and no delay: keys pressed meanwhile go together in the next. */
async function saveAll(): Promise<void> {
  saving = true
  for (;;) {
    const [next] = Object.entries(useSlideDrafts.getState().unsaved)
    if (!next) break
    try {
      await save(...next)
    } catch (error) {
      if (!useSlideDrafts.getState().failure) reportFailure('Your text is not saved yet')(error)
      useSlideDrafts.setState({ failure: describeError(error) })
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS))
    }
  }
  saving = false
}

export function editSlideText(id: string, edit: Draft): void {
  useSlideDrafts.setState(({ unsaved }) => ({
    unsaved: { ...unsaved, [id]: { ...unsaved[id], ...edit } },
  }))
  if (!saving) void saveAll()
}
