/** Has the system ask before the app is closed, whenever `wouldLoseWork` says so. */
export type AskBeforeClosing = (wouldLoseWork: () => boolean) => void
