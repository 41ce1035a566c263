// Fills a copy's images, canvases and videos with what the leader sends for them.
import type { Part } from '@/lib/mirror/wire'
import { writeCaption } from '@/page-script/common/captions'
import { writePlayback } from '@/page-script/common/media'
import { playFeed, unload } from '@/page-script/feed/play'

export interface Viewing {
  /** The preview, which makes no request. */
  offline: boolean
  /** Hears of a video that this view cannot play itself, such as one behind a sign-in. */
  onStuck(): void
}

/** Keeps an image's place until its bytes come. */
function spacer({ width, height }: Part<'picture'>): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`
  return `data:image/svg+xml,${encodeURIComponent(svg)}`
}

export class Pictures {
  readonly loading = new Set<Promise<void>>()
  private readonly newest = new WeakMap<Element, Part<'picture'>>()
  private readonly files = new WeakMap<HTMLVideoElement, Part<'file'>>()

  constructor(
    private readonly viewing: Viewing,
    private readonly onResize: () => void,
  ) {}

  show(element: Element, picture: Part<'picture'>): void {
    this.newest.set(element, picture)
    if (!picture.url || (this.viewing.offline && !picture.url.startsWith('data:'))) {
      return element.localName === 'img'
        ? element.setAttribute('srcset', spacer(picture))
        : undefined
    }
    const image = Object.assign(new Image(), { src: picture.url })
    const loading = new Promise<void>((resolve) => {
      image.onload = () => resolve(this.draw(element, image, picture))
      image.onerror = () => resolve()
    }).finally(() => this.loading.delete(loading))
    this.loading.add(loading)
  }

  /** The output plays a video file itself, at the file's own rate, and in silence. */
  play(video: HTMLVideoElement, file: Part<'file'>): void {
    if (this.viewing.offline || video.localName !== 'video') return
    if (file.url && file.url !== this.files.get(video)?.url) {
      Object.assign(video, { srcObject: null, src: file.url, muted: true, playsInline: true })
    } else if (!file.url && /^https?:/.test(video.src)) {
      unload(video)
    }
    this.files.set(video, file)
    writeCaption(video, file.caption)
    video.onerror = this.viewing.onStuck
    // Also under a live view, which may go at any moment.
    if (this.playsItself(video)) writePlayback(video, file.playback)
  }

  /** A feed that cannot be played leaves the video to its pictures. */
  feed(video: HTMLVideoElement, { step }: Part<'feed'>): void {
    if (this.viewing.offline || video.localName !== 'video') return
    playFeed(video, step).then(
      () => this.files.get(video)?.playback.paused && this.play(video, this.files.get(video)!),
      () => Object.assign(video, { srcObject: null, src: '' }),
    )
  }

  private playsItself(video: HTMLVideoElement): boolean {
    return !!(video.srcObject ?? video.getAttribute('src')) && !video.error
  }

  private draw(element: Element, image: HTMLImageElement, picture: Part<'picture'>): void {
    if (element.localName === 'img') {
      if (this.newest.get(element) !== picture) return
      // The density gives it the leader's natural size, whatever size the bytes have.
      const density = image.naturalWidth / picture.width || 1
      element.setAttribute(
        'srcset',
        `${picture.url.replace(/\s/g, encodeURIComponent)} ${density}x`,
      )
      return this.onResize()
    }
    if (element.localName === 'canvas') {
      const canvas = element as HTMLCanvasElement
      const pen = canvas.getContext('2d')!
      pen.clearRect(0, 0, canvas.width, canvas.height)
      pen.drawImage(image, 0, 0, canvas.width, canvas.height)
    } else if (!this.playsItself(element as HTMLVideoElement)) {
      element.setAttribute('poster', picture.url)
    }
  }
}
