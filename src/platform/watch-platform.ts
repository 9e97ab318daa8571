export interface WatchTransport {
	/**
	 * Replaces the payload that the system delivers when the watch is next reachable. Resolves
	 * without an effect when the phone has no watch.
	 */
	readonly sendPayload: (json: string) => Promise<void>;
}

export interface WatchPlatform {
	readonly watchTransport: WatchTransport;
}
