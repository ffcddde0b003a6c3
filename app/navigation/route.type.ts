import type { ComponentType } from 'react'

/** The screen of each route in `ParamList`. Screens read parameters with `useRouteParams`. */
export type RouteTable<ParamList> = Record<keyof ParamList, ComponentType>
