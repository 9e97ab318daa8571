import { useMemo } from 'react';

import { isStorageFullError } from '@/domain/errors';
import { useRequiredContext } from '@/providers/use-required-context';

import { ToastContext, type ToastContent } from './toast-provider';

interface Toasts {
	readonly showToast: (toast: ToastContent) => void;
	/** Resolves to whether `operation` succeeded. A failure shows `message` with its cause. */
	readonly reportFailure: (message: string, operation: Promise<unknown>) => Promise<boolean>;
}

export function describeFailure(error: unknown): string {
	return isStorageFullError(error)
		? 'Your phone is out of storage. Free some space and try again.'
		: "Daymark couldn't read or write its files. Please try again.";
}

export function useToasts(): Toasts {
	const showToast = useRequiredContext(ToastContext, 'ToastContext');
	return useMemo(
		() => ({
			showToast,
			reportFailure: (message, operation) =>
				operation.then(
					() => true,
					(error) => {
						showToast({ message, description: describeFailure(error) });
						return false;
					},
				),
		}),
		[showToast],
	);
}
