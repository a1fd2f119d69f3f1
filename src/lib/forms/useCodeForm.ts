import {useController, useForm} from 'react-hook-form';

interface CodeFormOptions {
  length: number;
  incompleteMessage: string;
  onSubmit: (code: string) => void;
}

interface CodeForm {
  code: string;
  errorMessage: string | undefined;
  /** Also submits the form when `newCode` is complete and differs from `code`. */
  changeCode: (newCode: string) => void;
  submitForm: () => void;
  resetForm: () => void;
}

export function useCodeForm({
  length,
  incompleteMessage,
  onSubmit,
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
  const submitForm = handleSubmit(({code}) => onSubmit(code));

  function changeCode(newCode: string): void {
    field.onChange(newCode);
    if (newCode.length === length && newCode !== field.value) {
      submitForm();
    }
  }

  return {
    code: field.value,
    errorMessage: fieldState.error?.message,
    changeCode,
    submitForm,
    resetForm: reset,
  };
}
