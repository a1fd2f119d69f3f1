import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {FormTextField} from '@sotto/components/common/FormTextField';
import {getErrorMessage} from '@sotto/lib/api/ApiError';
import {isTermList, normalizeTerm} from '@sotto/lib/filterTerms';
import {findLengthError} from '@sotto/lib/forms/length';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {
  MAX_FILTER_TERM_LENGTH,
  useAddFilterTerm,
} from '@sotto/lib/queries/filterTerms';
import {spacing} from '@sotto/lib/themes';
import {useToast} from '@sotto/lib/toasts/context';

export function FilterTermForm(): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const addFilterTerm = useAddFilterTerm();
  const {control, formState, getValues, handleSubmit, reset, setError} =
    useForm({
      defaultValues: {term: ''},
    });

  function validateTerm(text: string): string | undefined {
    const term = normalizeTerm(text);
    if (term === '') {
      return t('filteredWords.required');
    }
    if (isTermList(term)) {
      return t('filteredWords.oneAtATime');
    }
    return findLengthError(term, MAX_FILTER_TERM_LENGTH);
  }

  const submitTerm = handleSubmit(({term}) => {
    if (!isOnline) {
      return;
    }
    addFilterTerm.mutate(normalizeTerm(term), {
      onSuccess(addedTerm) {
        showToast(t('filteredWords.added', {term: addedTerm.term}));
        // The user may have started the next term during the request.
        if (getValues('term') === term) {
          reset();
        }
      },
      onError: error => setError('term', {message: getErrorMessage(error)}),
    });
  });

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <FormTextField
          control={control}
          name="term"
          rules={{validate: validateTerm}}
          label={t('filteredWords.label')}
          isLabelHidden
          placeholder={t('filteredWords.label')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => submitTerm()}
        />
      </View>
      <Button
        label={t('filteredWords.add')}
        onPress={submitTerm}
        isDisabled={!formState.isDirty || !isOnline}
        isLoading={addFilterTerm.isPending}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  field: {flex: 1},
  button: {minWidth: 72, marginTop: 1},
});
