import {
	Fragment,
	createContext,
	useContext,
	useEffectEvent,
	useId,
	useImperativeHandle,
	useLayoutEffect,
	useState
} from 'react'

const SetContentsContext = createContext(null)

function BottomSheetModalProvider({ children }) {
	const [contents, setContents] = useState({})

	return (
		<SetContentsContext value={setContents}>
			{children}
			{Object.entries(contents).map(([id, content]) => (
				<Fragment key={id}>{content}</Fragment>
			))}
		</SetContentsContext>
	)
}

function BottomSheetModal({
	ref,
	onChange,
	containerComponent: Container = Fragment,
	children
}) {
	const id = useId()
	const setContents = useContext(SetContentsContext)
	const [isPresented, setIsPresented] = useState(false)

	useImperativeHandle(
		ref,
		() => ({
			present: () => setIsPresented(true),
			dismiss: () => setIsPresented(false)
		}),
		[]
	)
	const reportOpened = useEffectEvent(() => onChange(0))
	useLayoutEffect(() => {
		if (isPresented) reportOpened()
	}, [isPresented])
	useLayoutEffect(() => {
		if (!isPresented) return
		setContents(contents => ({
			...contents,
			[id]: <Container>{children}</Container>
		}))
		return () => setContents(contents => ({ ...contents, [id]: null }))
	}, [Container, children, id, isPresented, setContents])

	return null
}

/**
 * The real sheet waits for native layout events, and the library's mock renders
 * a dismissed modal. This one renders a presented modal in the provider, as the
 * real portal does.
 */
export const bottomSheetMock = {
	...jest.requireActual('@gorhom/bottom-sheet/mock'),
	BottomSheetModal,
	BottomSheetModalProvider
}
