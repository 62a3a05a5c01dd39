import { Linking, Platform } from 'react-native';
import { showBanner } from '@/services/banner';
import { directionsLink, type Destination } from '@/utils/directions';

/** Hands the job's place to the device's maps app. */
export function navigateTo(job: Destination): void {
  const onAndroid = Platform.OS === 'web' ? navigator.userAgent.includes('Android') : Platform.OS === 'android';
  Linking.openURL(directionsLink(job, onAndroid ? 'geo' : 'apple')).catch(() =>
    showBanner({ tone: 'warning', title: 'No maps app opened', detail: 'Install one, or copy the address.' }),
  );
}
