import { createContext } from 'react'

/** Postpones the auto-lock, for user input that is not a touch on the app's views. */
export const ActivityContext = createContext<() => void>(() => undefined)
