// Joins the parts that one piece of work sends, since a message is a task for each thread on its way.
import { queueMicrotask } from '@/page-script/common/time'

/** A longer batch goes at once, which also keeps it far below the limit for one message. */
const FULL_LENGTH = 64_000

/** JSON holds no raw line break, so each part is a line. */
export function inBatches(post: (lines: string) => void): (part: string) => void {
  let lines = ''
  function flush(): void {
    if (lines) post(lines)
    lines = ''
  }
  return (part) => {
    if (lines.length + part.length > FULL_LENGTH) flush()
    if (!lines) queueMicrotask(flush)
    lines = lines ? `${lines}\n${part}` : part
  }
}
