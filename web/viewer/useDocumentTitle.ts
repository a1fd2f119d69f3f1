import {useEffect} from 'react';

import {useTranslation} from 'react-i18next';

export function useDocumentTitle(title: string): void {
  const {t} = useTranslation();

  useEffect(() => {
    document.title = t('viewer.documentTitle', {title});
  }, [t, title]);
}
