import { File } from 'expo-file-system';

import { getFileUri, prepareDestinationFile } from '../native-file-store';
import { sendTextRequest, type HttpRequest, type HttpResponse } from './http-transport';

async function downloadFile(request: HttpRequest, path: string): Promise<HttpResponse> {
	const { url, headers, signal } = request;
	const destination = prepareDestinationFile(path);
	try {
		await File.downloadFileAsync(url, destination, { headers, signal, idempotent: true });
		return { status: 200, body: '' };
	} catch (error) {
		// The rejection omits the response, so a request for one byte retrieves its status and body.
		const response = await sendTextRequest({
			...request,
			headers: { ...headers, Range: 'bytes=0-0' },
		});
		if (response.status < 300) throw error;
		return response;
	}
}

/** Streams files natively, so that a snapshot is never held in memory. */
export function sendNativeRequest(request: HttpRequest): Promise<HttpResponse> {
	const { url, headers, signal, uploadPath, downloadPath } = request;
	if (uploadPath)
		return new File(getFileUri(uploadPath)).upload(url, { httpMethod: 'PUT', headers, signal });
	return downloadPath ? downloadFile(request, downloadPath) : sendTextRequest(request);
}
