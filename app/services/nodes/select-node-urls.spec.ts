import { createNode } from '../relay/test-support/create-scripted-client'

import { selectNodeUrls } from './select-node-urls'

const DEFAULT_PREFERENCES = {
	isAutomatic: true,
	manualNodeUrls: {},
	disabledNodeIds: [],
	customNodes: []
}

const selectUrls = (reportedNodes, { activeUrl, ...preferences } = {}) =>
	selectNodeUrls({
		network: 'ADM',
		reportedNodes,
		activeUrl,
		preferences: { ...DEFAULT_PREFERENCES, ...preferences }
	})

it('prefers the lowest ping within one block of the highest height', () => {
	const nodes = [
		createNode('a', { height: 100, pingMs: 90 }),
		createNode('b', { height: 99, pingMs: 10 })
	]

	expect(selectUrls(nodes)).toEqual(['b', 'a'])
})

it('prefers the highest height to a faster node two blocks behind', () => {
	const nodes = [
		createNode('a', { height: 98, pingMs: 10 }),
		createNode('b', { height: 100, pingMs: 90 })
	]

	expect(selectUrls(nodes)).toEqual(['b', 'a'])
})

it('orders online before slow before offline', () => {
	const nodes = ['offline', 'slow', 'online'].map(status =>
		createNode(status, { status })
	)

	expect(selectUrls(nodes)).toEqual(['online', 'slow', 'offline'])
})

it('keeps the node in use when another is only slightly faster', () => {
	const nodes = [
		createNode('a', { pingMs: 45 }),
		createNode('b', { pingMs: 50 })
	]

	expect(selectUrls(nodes, { activeUrl: 'b' })).toEqual(['b', 'a'])
})

it('includes a custom node that has no report yet', () => {
	expect(
		selectUrls([createNode('a')], {
			customNodes: [{ network: 'ADM', url: 'own' }]
		})
	).toEqual(['a', 'own'])
})

it('selects only the chosen node in manual mode', () => {
	const preferences = { isAutomatic: false, manualNodeUrls: { ADM: 'b' } }

	expect(selectUrls([createNode('a'), createNode('b')], preferences)).toEqual(
		['b']
	)
})

it('selects nothing when the chosen node is disabled', () => {
	const preferences = {
		isAutomatic: false,
		manualNodeUrls: { ADM: 'a' },
		disabledNodeIds: ['ADM:a']
	}

	expect(selectUrls([createNode('a'), createNode('b')], preferences)).toEqual(
		[]
	)
})

it('selects no more nodes than one frame admits', () => {
	const nodes = Array.from({ length: 101 }, (_value, index) =>
		createNode(`node-${index}`)
	)

	expect(selectUrls(nodes)).toHaveLength(100)
})
