// What a page says to the presenter: its alerts, its questions and the files it offers.
import { create } from 'zustand'
import { siteName } from '@/lib/web/address'
import type { PageDialog, WebSurfaceProps } from '@/platform/web-view/types'
import { showToast } from './toasts'

const TOAST_LENGTH = 200

export const usePageDialog = create<{ dialog: PageDialog | null }>(() => ({ dialog: null }))

/** Props for a view that the presenter touches. */
export const pageVoice: Pick<WebSurfaceProps, 'onDialog' | 'onNotice'> = {
  onDialog: (dialog) => usePageDialog.setState({ dialog }),
  onNotice: (notice) =>
    showToast(
      notice.type === 'alert'
        ? `The page says: ${notice.text.slice(0, TOAST_LENGTH)}`
        : `That link is a file from ${siteName(notice.url)}. Pages cannot download files here.`,
    ),
}
