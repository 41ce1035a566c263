// Streams the fonts and backgrounds that the page's styles have loaded from its own origin. A
// replica has another origin, so it would be refused most fonts and anything behind a sign-in.
import type { Leader } from '@/page-script/leader/types'
import { cachedFile } from './bytes'
import type { Recording } from './recording'

const MAX_ASSETS = 300
const FONT = /\.(woff2?|[ot]tf)([?#]|$)/i
const STYLE_SHEET = /\.css([?#]|$)/i

export function streamAssets(recording: Recording, leader: Leader): () => Promise<unknown> {
  const urls = new Set<string>()

  async function send(url: string): Promise<void> {
    // Only for the output is a font that was not cached worth asking for again.
    const insists = FONT.test(url) && leader.settings.audience === 'output'
    const cache = insists ? 'force-cache' : 'only-if-cached'
    if (!recording.isNews(document, `${cache} ${url}`, 'tried')) return
    const { run } = recording
    const dataUrl = await cachedFile(url, cache)
    if (dataUrl && recording.run === run && recording.isNews(document, url, 'sent')) {
      recording.send({ kind: 'asset', url, dataUrl })
    }
  }

  const sweep = (): Promise<unknown> => Promise.all([...urls].map(send))
  new PerformanceObserver((entries) => {
    for (const { name, initiatorType } of entries.getEntries() as PerformanceResourceTiming[]) {
      const wanted = FONT.test(name) ? initiatorType !== 'fetch' : initiatorType === 'css'
      if (wanted && !STYLE_SHEET.test(name) && urls.size < MAX_ASSETS) urls.add(name)
    }
  }).observe({ type: 'resource', buffered: true })
  recording.sweepOn([], sweep)
  return sweep
}
