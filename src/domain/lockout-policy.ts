const ATTEMPT_LIMIT = 5;
const INITIAL_COOLDOWN_MS = 30_000;
const MAX_COOLDOWN_MS = 15 * 60_000;

interface AttemptHistory {
	/** Consecutive failures since the last success. */
	readonly failedAttemptCount: number;
	readonly lastFailureUptimeMs: number;
}

export function calculateRemainingCooldownMs(history: AttemptHistory, uptimeMs: number): number {
	const doublingCount = history.failedAttemptCount - ATTEMPT_LIMIT;
	if (doublingCount < 0) return 0;
	const cooldownMs = Math.min(INITIAL_COOLDOWN_MS * 2 ** doublingCount, MAX_COOLDOWN_MS);
	const elapsedMs = Math.max(0, uptimeMs - history.lastFailureUptimeMs);
	return Math.max(0, cooldownMs - elapsedMs);
}
