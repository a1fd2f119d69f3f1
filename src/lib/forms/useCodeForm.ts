import type {UseMutationResult} from '@tanstack/react-query';
import {useController, useForm} from 'react-hook-form';

import {getErrorMessage, hasStatus} from '@sotto/lib/api/ApiError';

interface CodeFormOptions {
  length: number;
  incompleteMessage: string;
  normalizeCode: (text: string) => string;
  /** Sends a complete code. */
  mutation: UseMutationResult<unknown, Error, string>;
  isDisabled?: boolean;
}

interface CodeForm {
  code: string;
  errorMessage: string | undefined;
  /** Also submits the form when `text` completes a new code. */
  changeText: (text: string) => void;
  submitForm: () => void;
  resetForm: () => void;
}

export function useCodeForm({
  length,
  incompleteMessage,
  normalizeCode,
  mutation,
  isDisabled = false,
}: CodeFormOptions): CodeForm {
  const {control, handleSubmit, reset} = useForm({
    defaultValues: {code: ''},
    reValidateMode: 'onSubmit',
  });
  const {field, fieldState} = useController({
    control,
    name: 'code',
    rules: {validate: code => code.length === length || incompleteMessage},
  });
  const submitForm = handleSubmit(({code}) => {
    if (!isDisabled) {
      mutation.mutate(code);
    }
  });

  function changeText(text: string): void {
    // A code completed during the request would not be sent, yet would show its refusal.
    if (mutation.isPending) {
      return;
    }
    // The field is full after a refusal, so typing or pasting then starts a new code.
    const isRefused =
      hasStatus(mutation.error, 422) && mutation.variables === field.value;
    const newCode = normalizeCode(
      isRefused ? text.replace(field.value, '') : text,
    );
    field.onChange(newCode);
    if (newCode.length === length && newCode !== field.value) {
      submitForm();
    }
  }

  function resetForm(): void {
    reset();
    mutation.reset();
  }

  const requestErrorMessage = mutation.error
    ? getErrorMessage(mutation.error)
    : undefined;

  return {
    code: field.value,
    errorMessage: fieldState.error?.message ?? requestErrorMessage,
    changeText,
    submitForm,
    resetForm,
  };
}
