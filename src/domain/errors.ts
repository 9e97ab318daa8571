/** Base class of expected failures. Components map `code` to the sentence that the user reads. */
export class CodedError<Code extends string> extends Error {
	readonly code: Code;

	constructor(code: Code, message: string, options?: ErrorOptions) {
		super(message, options);
		this.code = code;
	}
}

export type JournalErrorCode =
	'databaseMissing' | 'databaseTooNew' | 'databaseClosed' | 'eventInvalid' | 'eventNotFound';

export class JournalError extends CodedError<JournalErrorCode> {}

const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|QuotaExceeded/i;

/** Inspects the innermost cause only, because a query error's message includes its parameters. */
export function isStorageFullError(error: unknown): boolean {
	if (!(error instanceof Error)) return false;
	return error.cause instanceof Error
		? isStorageFullError(error.cause)
		: STORAGE_FULL_PATTERN.test(`${error.name} ${error.message}`);
}

/** Describes `error` for a log without its message, which can contain the user's text. */
export function summarizeError(error: unknown): string {
	if (!(error instanceof Error)) return `Thrown value of type ${typeof error}`;
	const code = 'code' in error ? ` (${String(error.code)})` : '';
	const stackTrace = error.stack?.split(error.message || '\0').at(-1) ?? '';
	const cause = error.cause ? `\nCaused by ${summarizeError(error.cause)}` : '';
	return `${error.name}${code}${stackTrace}${cause}`;
}
