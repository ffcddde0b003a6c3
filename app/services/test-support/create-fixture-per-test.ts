import type { TestNetwork } from '../../../dev/testing/create-test-network'

/**
 * Calls `createFixture` before each test of the calling file, and stops its network afterwards.
 * The result holds the current test's fixture, so read its fields only inside a test or a hook.
 */
export function createFixturePerTest<Fixture extends { network: TestNetwork }>(
	createFixture: () => Promise<Fixture>
): Fixture {
	const fixture = {} as Fixture
	beforeEach(async () => {
		Object.assign(fixture, await createFixture())
	})
	afterEach(() => fixture.network.stop())
	return fixture
}
