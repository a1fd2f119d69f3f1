import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {Text} from '@sotto/components/common/Text';

import {FilterTermForm} from './FilterTermForm';
import {FilterTermList} from './FilterTermList';
import {SafetyFilterSwitch} from './SafetyFilterSwitch';

export function FilteredWordsPage(): ReactNode {
  const {t} = useTranslation();

  return (
    <Screen header={<StackHeader title={t('filteredWords.title')} />}>
      <Text color="textMuted">{t('filteredWords.description')}</Text>
      <FilterTermForm />
      <OfflineHint />
      <FilterTermList />
      <RowGroup>
        <SafetyFilterSwitch />
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {t('filteredWords.safetyFilter.limits')}
      </Text>
    </Screen>
  );
}
