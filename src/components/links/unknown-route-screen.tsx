import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { returnToTimeline } from '../layout/navigation-actions';

export function UnknownRouteScreen(): ReactNode {
	useFocusEffect(returnToTimeline);
	return null;
}
