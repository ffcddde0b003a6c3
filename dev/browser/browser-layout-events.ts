/**
 * A phone calls `onLayout` when a view moves. react-native-web calls it only
 * when a `ResizeObserver` reports the element, so a list would keep the old
 * offsets of the rows that follow an inserted row.
 */
class LayoutObserver extends ResizeObserver {
	private readonly targets = new WeakSet<Node>()

	constructor(callback: ResizeObserverCallback) {
		super(callback)
		new MutationObserver(records =>
			records.forEach(({ nextSibling }) => this.reportMove(nextSibling))
		).observe(document.body, { childList: true, subtree: true })
	}

	override observe(target: Element): void {
		this.targets.add(target)
		super.observe(target)
	}

	override unobserve(target: Element): void {
		this.targets.delete(target)
		super.unobserve(target)
	}

	/** A new observation always reports its element once. */
	private reportMove(firstMovedNode: Node | null): void {
		for (let node = firstMovedNode; node; node = node.nextSibling) {
			if (!(node instanceof Element) || !this.targets.has(node)) continue
			super.unobserve(node)
			super.observe(node)
		}
	}
}

/** Must run before the first render, when react-native-web creates its observer. */
export function installLayoutEvents(): void {
	window.ResizeObserver = LayoutObserver
}
