// Puts a page's `confirm` or `prompt` to the presenter, as a sheet that names the site.
import type { ReactElement } from 'react'
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet'
import { PromptSheet } from '@/components/primitives/PromptSheet'
import { usePageDialog } from '@/stores/page-voice'

export function PageDialogHost(): ReactElement | null {
  const { dialog } = usePageDialog()
  if (!dialog) return null
  const { host, text, input, answer } = dialog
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
