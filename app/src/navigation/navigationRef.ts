import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** For navigating from outside a screen, as on a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
