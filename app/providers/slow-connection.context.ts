import { createContext } from 'react'

/** Whether the app has been connecting for long enough to say so. */
export const SlowConnectionContext = createContext(false)
