// Makes a phone lay a page out at the slide's width, whatever the page asks for.
import type { Greeting } from '@/lib/web/wire'
import type { View } from './types'

export function holdViewport(view: View, { width, scale: firstScale }: Greeting): void {
  const own = Object.assign(document.createElement('meta'), { name: 'viewport' })
  let scale = firstScale

  function apply(): void {
    // Without the minimum, a view under a quarter of the width would clip the page.
    const content = `width=${width}, initial-scale=${scale}, minimum-scale=${scale}, maximum-scale=${scale}`
    if (!own.isConnected) document.head?.append(own)
    for (const meta of document.querySelectorAll<HTMLMetaElement>('meta[name="viewport" i]')) {
      if (meta.content !== content) meta.content = content
    }
  }

  // The whole document is watched only until it has a head.
  const observer = new MutationObserver(watch)
  function watch(): void {
    observer.disconnect()
    apply()
    observer.observe(document.head ?? document, {
      childList: true,
      subtree: true,
      attributes: true,
    })
  }
  watch()
  addEventListener('DOMContentLoaded', watch)
  view.on('props', (props) => {
    scale = props.scale
    watch()
  })
}
