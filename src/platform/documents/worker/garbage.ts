// Makes a worker collect its used JPEGs in time. Left alone, it lets a whole deck's pile up.
const MOST_BYTES = 4_000_000

let garbage = 0

export function noteGarbage(bytes: number): void {
  garbage += bytes
  if (garbage < MOST_BYTES) return
  garbage = 0
  // A large buffer starts a collection, and takes no memory as long as it is not touched.
  void new ArrayBuffer(2 ** 28)
}
