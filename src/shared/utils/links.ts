import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { showToast } from './toasts';

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', t('common.linkFailed')));
}

export function openDialer(phone: string): void {
  openUrl(`tel:${phone.split(/[a-z]/i)[0].replace(/[^\d+]/g, '')}`);
}

export function openMailComposer(email: string): void {
  openUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);
}

export function openDirections(address: string): void {
  const query = encodeURIComponent(address);
  openUrl(
    Platform.OS === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`,
  );
}
