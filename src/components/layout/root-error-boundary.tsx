import { hide as hideSplashScreen } from 'expo-splash-screen';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { FailureScreen } from './failure-screen';
import { HEROUI_CONFIG } from '../overlays/overlay-host';

/** Omits the error's message, which can contain journal text, because no lock covers this screen. */
function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
	return (
		<HeroUINativeProviderRaw config={HEROUI_CONFIG}>
			<FailureScreen
				title="Something went wrong"
				description="Your memories are safe, and so is anything you were writing."
				onRetry={resetErrorBoundary}
			/>
		</HeroUINativeProviderRaw>
	);
}

export function RootErrorBoundary({ children }: PropsWithChildren): ReactNode {
	return (
		<ErrorBoundary FallbackComponent={RenderErrorScreen} onError={() => hideSplashScreen()}>
			{children}
		</ErrorBoundary>
	);
}
