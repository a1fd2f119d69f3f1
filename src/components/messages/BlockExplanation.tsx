import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {RowLayout} from '@sotto/components/common/rows/RowLayout';

export function BlockExplanation(): ReactNode {
  const {t} = useTranslation();

  return (
    <RowGroup>
      <RowLayout
        icon="web"
        label={t('block.scope.label')}
        description={t('block.scope.description')}
      />
      <RowLayout
        icon="incognito"
        label={t('block.anonymity.label')}
        description={t('block.anonymity.description')}
      />
    </RowGroup>
  );
}
