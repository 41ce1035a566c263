// Joins the parts that one piece of work sends, since a message is a task for each thread on its way.
import { MAX_BATCH_PARTS } from '@/lib/mirror/limits'
import { queueMicrotask } from '@/page-script/common/time'

/** A longer batch goes at once, which also keeps it far below the limit for one message. */
const FULL_LENGTH = 64_000

/** JSON holds no raw line break, so each part is a line. */
export function inBatches(post: (lines: string) => void): (part: string) => void {
  let lines = ''
  let count = 0
  function flush(): void {
    if (lines) post(lines)
    lines = ''
    count = 0
  }
  return (part) => {
    if (count === MAX_BATCH_PARTS || lines.length + part.length > FULL_LENGTH) flush()
    if (count++ === 0) queueMicrotask(flush)
    lines = lines ? `${lines}\n${part}` : part
  }
}
