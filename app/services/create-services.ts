import type { AppDependencies } from '@/types/dependencies.type'

import { createAccountService } from './account/account.service'
import type { AccountService } from './account/account.type'
import type { ServiceHost } from './service-host.type'
import {
	type SessionManager,
	createSessionManager
} from './session/session-manager'

export interface AppServices {
	dependencies: AppDependencies
	account: AccountService
	sessions: SessionManager
}

export function createServices(
	dependencies: AppDependencies,
	host: ServiceHost
): AppServices {
	const sessions = createSessionManager(dependencies, host)
	const account = createAccountService(dependencies, host, sessions)
	return { dependencies, account, sessions }
}
