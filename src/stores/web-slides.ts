// Saves the Browser's page as a slide.
import { repository } from '@/data/repository'
import { LIMITS } from '@/lib/deck/limits'
import { clip, UNTITLED_DECK } from '@/lib/deck/words'
import { siteName } from '@/lib/web/address'
import type { Slide } from '@/types/deck'
import type { Point } from '@/types/geometry'
import type { Placement } from '@/types/routes'
import { discardSnapshot, type Snapshot } from './snapshots'

export interface ChosenPage {
  url: string
  title: string
  /** Of every page that the Browser has shown on the way here. */
  titlesSeen: ReadonlySet<string>
  /** Null, like the snapshot, for a page that is not showing. */
  scroll: Point | null
  snapshot: Snapshot | null
}

const nameOf = (url: string, title: string): string =>
  clip(title.trim() || siteName(url), LIMITS.titleLength)

function slideFields({ url, title, scroll, snapshot }: ChosenPage) {
  const picture = snapshot ?? { stillRef: null, thumbRef: null, size: null }
  return { sourceRef: url, title: nameOf(url, title), scroll, ...picture }
}

/** A slide keeps a title of the user's, and on its own address whatever could not be read anew. */
function changes(slide: Slide, page: ChosenPage) {
  if (page.url === slide.sourceRef) return { scroll: page.scroll ?? slide.scroll, ...page.snapshot }
  const fromPage = ['', ...page.titlesSeen].some(
    (seen) => nameOf(slide.sourceRef, seen) === slide.title,
  )
  return { ...slideFields(page), ...(slide.title && !fromPage && { title: slide.title }) }
}

/** Changes a slide, adds one at a placement, or with null starts a new presentation with it. */
export async function saveWebSlide(
  target: Slide | Placement | null,
  page: ChosenPage,
): Promise<void> {
  try {
    await repository.transaction(async ({ presentations, slides }) => {
      if (target && 'id' in target) return slides.update(target.id, changes(target, page))
      const placement = target ?? { presentationId: await presentations.create(UNTITLED_DECK) }
      await slides.add(placement, [{ type: 'web', ...slideFields(page) }])
    })
  } catch (error) {
    if (page.snapshot) await discardSnapshot(page.snapshot)
    throw error
  }
}
