import { CodedError } from '@/domain/errors';

export type PdfErrorCode =
	'selectionEmpty' | 'renderFailed' | 'renderTimedOut' | 'shareFailed' | 'cancelled';

export class PdfError extends CodedError<PdfErrorCode> {}
