// Puts a page's `confirm` or `prompt` to the presenter, as a sheet that names the site.
import type { ReactElement } from 'react'
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet'
import { PromptSheet } from '@/components/primitives/PromptSheet'
import type { PageDialog } from '@/platform/web-view/types'
import { usePageDialog } from '@/stores/page-voice'
import { useShow } from '@/stores/show'
import { PaletteContext, palettes } from '@/tokens/theme'

export function PageDialogHost(): ReactElement {
  const { dialog } = usePageDialog()
  const presenting = useShow(({ show }) => show !== null)
  return (
    <PaletteContext value={presenting ? palettes.ink : palettes.paper}>
      {dialog && <Question {...dialog} />}
    </PaletteContext>
  )
}

function Question({ host, text, input, answer }: PageDialog): ReactElement {
  // Answering withdraws the dialog, which unmounts the sheet.
  const sheet = {
    title: `${host} asks`,
    message: text,
    onClose() {},
    onDismiss: () => answer(null),
  }
  if (input === null)
    return <ConfirmSheet {...sheet} confirmLabel="OK" onConfirm={() => answer('')} />
  return (
    <PromptSheet
      {...sheet}
      field={{ label: 'Reply', defaultValue: input }}
      submitLabel="OK"
      onSubmit={async (reply) => reply}
      onDone={answer}
    />
  )
}
