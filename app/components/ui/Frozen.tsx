import { type PropsWithChildren, memo } from 'react'

/** Keeps the last `children` while `isFrozen`, for an exit animation. */
const Frozen = memo<PropsWithChildren<{ isFrozen: boolean }>>(
	({ children }) => children,
	(_, nextProps) => nextProps.isFrozen
)

export default Frozen
