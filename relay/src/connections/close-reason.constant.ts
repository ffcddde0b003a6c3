/** The WebSocket close code that accompanies each close reason. */
export const CLOSE_CODES = {
	shutting_down: 1001,
	binary_frame: 1003,
	request_rate_exceeded: 1008,
	frame_too_large: 1009,
	client_too_slow: 1013,
	too_many_connections: 1013
} as const

export type CloseReason = keyof typeof CLOSE_CODES
