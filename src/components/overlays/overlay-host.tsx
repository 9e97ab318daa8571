import { PortalProvider } from '@gorhom/portal';
import { HeroUINativeProvider, type HeroUINativeConfig } from 'heroui-native/provider';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmationProvider } from './confirmation-provider';
import { ModalCountContext } from './modal-registry';
import { ToastProvider } from './toast-provider';

export const HEROUI_CONFIG: HeroUINativeConfig = {
	devInfo: { stylingPrinciples: false },
	toast: false,
};

/** Hosts the sheets, dialogs and toasts of `children`. All of them stay inside this subtree. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
	const [modalCount, setModalCount] = useState(0);
	return (
		<HeroUINativeProvider config={HEROUI_CONFIG}>
			<ConfirmationProvider>
				<ToastProvider isModalOpen={modalCount > 0}>
					<ModalCountContext value={setModalCount}>
						<PortalProvider>
							<View
								aria-hidden={modalCount > 0}
								collapsable={false}
								className="flex-1"
							>
								{children}
							</View>
						</PortalProvider>
					</ModalCountContext>
				</ToastProvider>
			</ConfirmationProvider>
		</HeroUINativeProvider>
	);
}
