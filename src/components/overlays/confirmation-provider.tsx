import { Dialog } from 'heroui-native/dialog';
import {
	createContext,
	useCallback,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { useIsLocked } from '@/providers/lock-provider';
import { useRequiredContext } from '@/providers/use-required-context';

import { TextButton } from '../ui/text-button';

export interface ConfirmationRequest {
	readonly title: string;
	readonly message: string;
	readonly confirmLabel: string;
	readonly cancelLabel?: string;
	readonly isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationRequest {
	readonly resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

const DismissalContext = createContext<(() => void) | null>(null);

/** The returned function declines the open dialog, if any. */
export function useConfirmationDismissal(): () => void {
	return useRequiredContext(DismissalContext, 'DismissalContext');
}

/** The promise resolves to `false` when the dialog is dismissed or another one replaces it. */
export function useConfirmation(): RequestConfirmation {
	return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
	const isLocked = useIsLocked();
	const [pending, setPending] = useState<PendingConfirmation | null>(null);

	const requestConfirmation = useCallback<RequestConfirmation>((request) => {
		Keyboard.dismiss();
		return new Promise((resolve) =>
			setPending((previous) => {
				previous?.resolve(false);
				return { ...request, resolve };
			}),
		);
	}, []);

	function resolvePending(isConfirmed: boolean): void {
		setPending(null);
		pending?.resolve(isConfirmed);
	}

	return (
		<ConfirmationContext value={requestConfirmation}>
			<View aria-hidden={pending !== null} collapsable={false} className="flex-1">
				<DismissalContext value={() => resolvePending(false)}>{children}</DismissalContext>
			</View>
			{pending && !isLocked && (
				<Dialog isOpen animation="disable-all" onOpenChange={() => resolvePending(false)}>
					{/* On iOS, a full-window overlay would be drawn above the lock screen. */}
					<Dialog.Portal disableFullWindowOverlay>
						<Dialog.Overlay className="bg-black/50" accessible={false} tabIndex={-1} />
						<Dialog.Content isSwipeable={false} className="gap-2 border border-border">
							<Dialog.Title>{pending.title}</Dialog.Title>
							<ScrollView className="max-h-72">
								<Dialog.Description>{pending.message}</Dialog.Description>
							</ScrollView>
							<TextButton
								className="mt-3"
								label={pending.confirmLabel}
								variant={pending.isDestructive ? 'danger' : 'primary'}
								onPress={() => resolvePending(true)}
							/>
							<TextButton
								label={pending.cancelLabel ?? 'Cancel'}
								variant="tertiary"
								onPress={() => resolvePending(false)}
							/>
						</Dialog.Content>
					</Dialog.Portal>
				</Dialog>
			)}
		</ConfirmationContext>
	);
}
