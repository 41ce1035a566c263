// A tab that follows a link to another site sends that site's `SameSite=Lax` cookies; a frame does
// not, which signs the presenter out and breaks single sign-on. So the app follows such a link
// itself. Its own requests carry every cookie, so it holds back the `Strict` ones, as a tab would.
import { formatCookies } from '@/lib/web/cookie'
import { withoutSentCookies, type Header } from '@/lib/web/headers'
import type { Request } from './owners'

/** Without the public suffix list this may take two sites for one, and then no cookie is sent. */
const siteOf = (url: string) => new URL(url).hostname.split('.').slice(-2).join('.')

export class SiteCrossing {
  private strict: string[] = []

  static isNeeded({ method, initiator = '', url }: Request): boolean {
    return method === 'GET' && /^https?:/.test(initiator) && siteOf(initiator) !== siteOf(url)
  }

  async follow(frame: HTMLIFrameElement, url: string): Promise<void> {
    const cookies = await chrome.cookies.getAll({})
    this.strict = cookies
      .filter(({ sameSite }) => sameSite === 'strict')
      .map((cookie) => formatCookies([cookie]))
    if (frame.contentWindow) frame.contentWindow.location.href = url
  }

  /** Call it when the navigation is over, or the app starts one of its own. */
  end(): void {
    this.strict = []
  }

  trim(headers: Header[]): Header[] {
    return withoutSentCookies(headers, this.strict)
  }
}
