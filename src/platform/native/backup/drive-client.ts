import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { BackupError, type BackupErrorCode } from '@/domain/backup-errors';

import type { HttpRequest, HttpResponse, HttpTransport } from './http-transport';

export interface AccessTokenSource {
	readonly getAccessToken: () => Promise<string>;
	/** Makes the next `getAccessToken` call return a new token. */
	readonly invalidateAccessToken: (accessToken: string) => Promise<unknown>;
}

/** Rejects with a `BackupError` unless the status is 2xx or one of `acceptedStatuses`. */
export type DriveClient = (
	request: HttpRequest,
	acceptedStatuses?: readonly number[],
) => Promise<HttpResponse>;

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];
const errorBodySchema = z.object({
	error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** Returns `null` when the body is not JSON that matches `schema`. */
export function parseResponseBody<Body>(
	{ body }: HttpResponse,
	schema: z.ZodType<Body>,
): Body | null {
	try {
		return schema.parse(JSON.parse(body));
	} catch {
		return null;
	}
}

function classifyResponse(response: HttpResponse): BackupErrorCode {
	if (response.status === 401) return 'signedOut';
	if (response.status !== 403) return 'retryable';
	const reasons =
		parseResponseBody(response, errorBodySchema)?.error.errors.map(({ reason }) => reason) ??
		[];
	if (reasons.includes('storageQuotaExceeded')) return 'quotaExceeded';
	return reasons.some((reason) => RATE_LIMIT_REASONS.includes(reason))
		? 'retryable'
		: 'accessDenied';
}

/** Authorizes requests, renews a rejected access token once, and classifies failures. */
export function createDriveClient(
	sendRequest: HttpTransport,
	tokenSource: AccessTokenSource,
): DriveClient {
	// Google Sign-In rejects a token request when another one starts.
	const tokenMutex = new Mutex();

	function sendWithToken(request: HttpRequest, accessToken: string): Promise<HttpResponse> {
		const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
		return sendRequest({ ...request, headers }).catch((cause) => {
			throw new BackupError(
				'offline',
				`The Drive ${request.method} request did not complete`,
				{ cause },
			);
		});
	}

	return async (request, acceptedStatuses = []) => {
		const accessToken = await tokenMutex.runExclusive(tokenSource.getAccessToken);
		let response = await sendWithToken(request, accessToken);
		if (response.status === 401) {
			const renewedToken = await tokenMutex.runExclusive(async () => {
				await tokenSource.invalidateAccessToken(accessToken);
				return tokenSource.getAccessToken();
			});
			response = await sendWithToken(request, renewedToken);
		}
		if (response.status < 300 || acceptedStatuses.includes(response.status)) return response;
		throw new BackupError(
			classifyResponse(response),
			`The Drive ${request.method} request returned status ${response.status}`,
		);
	};
}
