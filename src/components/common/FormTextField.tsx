import type {ReactNode} from 'react';

import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

export type FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = TextFieldProps &
  Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>;

/** A `TextField` that is bound to a react-hook-form field. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  rules,
  errorMessage,
  ...props
}: FormTextFieldProps<Values, Name>): ReactNode {
  const {field, fieldState} = useController({control, name, rules});

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message ?? errorMessage}
      {...props}
    />
  );
}
