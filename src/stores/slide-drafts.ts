// Titles and notes on their way to the database. Text stays here until it is saved, on any screen.
import { create } from 'zustand'
import { queryClient } from '@/data/query-client'
import { repository } from '@/data/repository'
import { spendReserve } from '@/data/full-disk'
import { describeError, isStorageFull } from '@/lib/errors'
import { askBeforeClosing } from '@/platform/closing'
import type { Slide } from '@/types/deck'
import { setWarning, showToast, useToast } from './toasts'

type Draft = Partial<Pick<Slide, 'title' | 'notes'>>

interface Drafts {
  /** By slide id. */
  unsaved: Readonly<Record<string, Draft>>
  /** Why the last save failed, until one works. */
  failure: string | null
}

const RETRY_MS = 2000
const NEARLY_FULL = 'The device’s storage is nearly full. Free some space soon.'
const AT_RISK = 'Your text is not saved yet, and is lost if you close the app.'

export const useSlideDrafts = create<Drafts>(() => ({ unsaved: {}, failure: null }))

askBeforeClosing(() => useSlideDrafts.getState().failure !== null)

let saving = false

/** A field with no draft shows this until the slide has been read again. */
function showSaved(id: string, text: Draft): void {
  const queryKey = ['slide', id]
  if (!queryClient.setQueryData<Slide>(queryKey, (slide) => slide && { ...slide, ...text })) return
  // Setting it has marked it fresh.
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' })
}

async function save(id: string, draft: Draft): Promise<void> {
  await repository.slides.update(id, draft)
  showSaved(id, draft)
  if (useSlideDrafts.getState().failure) {
    setWarning(null)
    if (!useToast.getState().errorsHeld) showToast('Your text is saved.')
  }
  useSlideDrafts.setState(({ unsaved }) => ({
    unsaved: Object.fromEntries(Object.entries(unsaved).filter(([, newest]) => newest !== draft)),
    failure: null,
  }))
}

async function prepareRetry(error: unknown): Promise<void> {
  if (isStorageFull(error) && (await spendReserve())) return showToast(NEARLY_FULL, 'error')
  const failure = describeError(error)
  if (!useSlideDrafts.getState().failure) setWarning(`${AT_RISK} ${failure}`)
  useSlideDrafts.setState({ failure })
  await new Promise((resolve) => setTimeout(resolve, RETRY_MS))
}

/** One write at a time and no delay: keys pressed meanwhile go together in the next. */
async function saveAll(): Promise<void> {
  saving = true
  for (;;) {
    const [next] = Object.entries(useSlideDrafts.getState().unsaved)
    if (!next) break
    await save(...next).catch(prepareRetry)
  }
  saving = false
}

/** The slides with the text that could not be saved yet. */
export function withDrafts(slides: readonly Slide[]): Slide[] {
  const { unsaved } = useSlideDrafts.getState()
  return slides.map((slide) => (unsaved[slide.id] ? { ...slide, ...unsaved[slide.id] } : slide))
}

export function editSlideText(id: string, edit: Draft): void {
  useSlideDrafts.setState(({ unsaved }) => ({
    unsaved: { ...unsaved, [id]: { ...unsaved[id], ...edit } },
  }))
  if (!saving) void saveAll()
}

/**
 * Call as a change to a slide's text is committed by something other than its fields. What is being
 * typed there began from the text before, so it goes through the same `change`.
 */
export function rebaseDraft(before: Slide, change: (slide: Slide) => Required<Draft>): void {
  const { id } = before
  const draft = useSlideDrafts.getState().unsaved[id]
  const { title, notes } = change({ ...before, ...draft })
  if (draft) editSlideText(id, { title, notes })
  else showSaved(id, { title, notes })
}
