import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLocked } from '@/providers/lock-provider';

import { AppText } from '../ui/app-text';
import type { ButtonAction } from '../ui/text-button';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;
const TAB_BAR_CLEARANCE = 94;

export interface ToastContent {
	readonly message: string;
	readonly description?: string;
	readonly action?: ButtonAction;
}

export const ToastContext = createContext<((toast: ToastContent) => void) | null>(null);

/** Shows one toast at a time: beside the floating button, or at the top while a sheet is open. */
export function ToastProvider({
	isModalOpen,
	children,
}: PropsWithChildren<{ readonly isModalOpen: boolean }>): ReactNode {
	const isLocked = useIsLocked();
	const insets = useSafeAreaInsets();
	const [toast, setToast] = useState<ToastContent | null>(null);

	useEffect(() => {
		if (!toast || isLocked) return undefined;
		AccessibilityInfo.announceForAccessibility(`${toast.message} ${toast.description ?? ''}`);
		const timer = setTimeout(
			() => setToast(null),
			toast.action || toast.description ? LONG_DURATION_MS : SHORT_DURATION_MS,
		);
		return () => clearTimeout(timer);
	}, [toast, isLocked]);

	function runAction(): void {
		setToast(null);
		toast?.action?.onPress();
	}

	return (
		<ToastContext value={setToast}>
			{children}
			{toast && (
				<View
					role="status"
					className="absolute right-24 left-4 min-h-14 flex-row items-center rounded-2xl bg-foreground"
					style={{
						...(isModalOpen
							? { top: insets.top + 8 }
							: { bottom: insets.bottom + TAB_BAR_CLEARANCE }),
						pointerEvents: toast.action ? 'auto' : 'none',
					}}
				>
					<View className="flex-1 py-3 pr-2 pl-4">
						<AppText variant="label" className="text-sm text-background">
							{toast.message}
						</AppText>
						{toast.description ? (
							<AppText className="text-sm text-background">
								{toast.description}
							</AppText>
						) : null}
					</View>
					{toast.action && (
						<Pressable
							role="button"
							onPress={runAction}
							className="min-h-14 justify-center px-4 active:opacity-60"
						>
							<AppText className="font-semibold text-sm text-background underline">
								{toast.action.label}
							</AppText>
						</Pressable>
					)}
				</View>
			)}
		</ToastContext>
	);
}
