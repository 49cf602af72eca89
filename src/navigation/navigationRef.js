import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef();
