import {Linking} from 'react-native';

import {useTranslation} from 'react-i18next';

import {useToast} from '@sotto/lib/toasts/context';

/** Returns a function that opens `url` in another app, and shows an error when none accepts it. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const showToast = useToast();

  return async url => {
    try {
      await Linking.openURL(url);
    } catch {
      showToast(t('errors.openFailed', {url}), 'error');
    }
  };
}
