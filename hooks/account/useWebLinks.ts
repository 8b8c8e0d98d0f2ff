import { Linking, Platform } from 'react-native';

import { showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { PLUS_PRODUCT_ID } from '../../domain/entitlement';
import { useSessionState } from './useAccount';

const ANDROID_PACKAGE_NAME = 'app.degchi';

const SUBSCRIPTION_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: `https://play.google.com/store/account/subscriptions?sku=${PLUS_PRODUCT_ID}&package=${ANDROID_PACKAGE_NAME}`,
};

interface WebLinks {
  openTerms: () => void;
  openPrivacyPolicy: () => void;
  /** Opens the store that sold Plus, which can be another platform's. */
  openSubscriptions: () => void;
}

function openUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'danger', message: 'Couldn’t open the page on this phone.' }),
  );
}

export function useWebLinks(): WebLinks {
  const { apiUrl } = useServices();
  const purchaseStore = useSessionState(state => state.entitlement.store);
  const deviceStore = Platform.OS === 'ios' ? 'apple' : 'google';
  return {
    openTerms: () => openUrl(`${apiUrl}/terms`),
    openPrivacyPolicy: () => openUrl(`${apiUrl}/privacy`),
    openSubscriptions: () => openUrl(SUBSCRIPTION_URLS[purchaseStore ?? deviceStore]),
  };
}
