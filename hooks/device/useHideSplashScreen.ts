import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';

/** Hides the splash screen once the calling component has rendered. */
export function useHideSplashScreen(): void {
  const { hideSplashScreen, crashReporter } = useServices();
  useEffect(() => {
    hideSplashScreen().catch(error => crashReporter.reportError(error));
  }, [hideSplashScreen, crashReporter]);
}
