// Streams the fonts, icon sheets and backgrounds that the page has loaded from its own origin. A
// replica has another origin, so it would be refused most fonts and anything behind a sign-in.
import { findAll } from '@/page-script/common/roots'
import type { Leader } from '@/page-script/leader/types'
import { cachedFile } from './bytes'
import type { Recording, Sweep } from './recording'

const MAX_ASSETS = 300
const FONT = /\.(woff2?|[ot]tf)([?#]|$)/i
const STYLE_SHEET = /\.css([?#]|$)/i

export function streamAssets(recording: Recording, leader: Leader): Sweep {
  /** True for those that the output could not load for itself. */
  const urls = new Map<string, boolean>()

  async function send([url, needed]: [string, boolean]): Promise<void> {
    await leader.briefed
    // Only for the output is a file that was not cached worth asking for again.
    const insists = needed && leader.settings.audience === 'output'
    const cache = insists ? 'force-cache' : 'only-if-cached'
    if (!recording.isNews(document, `${cache} ${url}`, 'tried')) return
    const { run } = recording
    const dataUrl = await cachedFile(url, cache)
    if (dataUrl && recording.run === run && recording.isNews(document, url, 'sent')) {
      recording.send({ kind: 'asset', url, dataUrl })
    }
  }

  function note(url: string, needed: boolean): void {
    const file = url.split('#')[0]!
    if (urls.size < MAX_ASSETS) urls.set(file, needed || !!urls.get(file))
  }

  function sweep(): Promise<void>[] {
    for (const { href, baseURI } of findAll<SVGUseElement>('use')) {
      if (/^[^#]/.test(href.baseVal)) note(new URL(href.baseVal, baseURI).href, true)
    }
    return [...urls].map(send)
  }

  new PerformanceObserver((entries) => {
    for (const { name, initiatorType } of entries.getEntries() as PerformanceResourceTiming[]) {
      const needed = FONT.test(name) && initiatorType !== 'fetch'
      if (needed || (initiatorType === 'css' && !STYLE_SHEET.test(name))) note(name, needed)
    }
  }).observe({ type: 'resource', buffered: true })
  recording.sweepOn([], sweep)
  return sweep
}
