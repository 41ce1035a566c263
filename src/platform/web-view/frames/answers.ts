// Answers the questions that a document stops and waits for.
import { siteName } from '@/lib/web/address'
import type { Question } from '@/lib/web/signals'
import type { Greeting } from '@/lib/web/wire'
import type { PageDialog } from '@/platform/web-view/types'
import { readCookies, writeCookie } from './cookies'

export interface AskedView {
  greeting: Greeting
  /** Of the top document. */
  origin: string | undefined
  keepsCookies: boolean
  load(url: string): void
  putDialog(question: Omit<PageDialog, 'answer'>): Promise<string | null> | null
}

export const originOf = (url: string): string | undefined => URL.parse(url)?.origin

/** `origin` is the asking document's, as the browser knows it. It may be a nested one. */
export async function answer(
  view: AskedView,
  question: Question,
  origin: string,
): Promise<unknown> {
  switch (question.type) {
    case 'greet':
      return view.greeting
    case 'open':
      return (
        view.greeting.interactive && navigator.userActivation.isActive && view.load(question.url)
      )
    case 'dialog':
      return view.putDialog({ host: siteName(origin), text: question.text, input: question.input })
    case 'readCookies':
    case 'writeCookie':
      if (origin !== view.origin || origin !== originOf(question.url)) return null
      if ('line' in question && view.keepsCookies) await writeCookie(question.url, question.line)
      return readCookies(question.url)
  }
}
