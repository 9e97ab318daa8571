export interface HttpRequest {
	readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
	readonly url: string;
	readonly headers?: Record<string, string>;
	readonly body?: string;
	/** The `FileStore` path of the body of a PUT request. */
	readonly uploadPath?: string;
	/** The `FileStore` path that receives the body of a successful response to a GET request. */
	readonly downloadPath?: string;
	readonly signal: AbortSignal;
}

export interface HttpResponse {
	readonly status: number;
	readonly body: string;
	readonly locationHeader?: string | null;
}

/** Resolves for any HTTP status, and rejects when the exchange does not complete. */
export type HttpTransport = (request: HttpRequest) => Promise<HttpResponse>;

const REQUEST_TIMEOUT_MS = 60_000;

/** Sends a request that transfers no file. Android's `fetch` has no timeout of its own. */
export async function sendTextRequest({
	url,
	method,
	headers,
	body,
	signal,
}: HttpRequest): Promise<HttpResponse> {
	const response = await fetch(url, {
		method,
		headers,
		body,
		signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
	});
	return {
		status: response.status,
		body: await response.text(),
		locationHeader: response.headers.get('Location'),
	};
}
