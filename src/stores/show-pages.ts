// Joins the show to its live web pages, whose state is in the pages and not in the reducer.
import { toSource } from '@/lib/geometry/placement'
import { currentPageId, currentPlacement } from '@/lib/show/selectors'
import type { Show, ShowAction } from '@/lib/show/types'
import { page, pageStatus, usePages } from './pages'

/** Gives the page on stage its part of an action. True when that is all there is to do. */
export function actOnPage(show: Show, event: ShowAction): boolean {
  const id = currentPageId(show)
  if (id === null) return false
  switch (event.action) {
    case 'click': {
      const point = toSource(currentPlacement(show), event)
      if (point) page(id).tapAt(point)
      return true
    }
    case 'back':
      if (!pageStatus(id).canGoBack) return false
      page(id).back()
      return true
    case 'reset':
      if (!show.link) page(id).reset()
      return false
    case 'retry':
      page(id).retry()
      return false
    default:
      return false
  }
}

/** A page that failed while it was loading ahead gets another try when its turn comes. */
export function retryOnEntry(before: Show | null, show: Show): void {
  const id = currentPageId(show)
  if (id === null || (before && id === currentPageId(before))) return
  if (pageStatus(id).failure) page(id).retry()
}

/** Reports what pages do by themselves. */
export function watchPages(report: (action: ShowAction) => void): void {
  usePages.subscribe((pages, earlier) => {
    for (const id of Object.keys({ ...earlier, ...pages })) {
      const [before, now] = [pageStatus(id, earlier), pageStatus(id, pages)]
      if (now.leftAddress !== before.leftAddress || now.moves > before.moves) {
        report({ action: 'pageMoved', id, strayed: now.leftAddress })
      }
      if (now.failure !== before.failure)
        report({ action: now.failure ? 'loadFailed' : 'loaded', id })
    }
  })
}
