import {
  useController,
  type FieldValues,
  type UseControllerProps,
  type FieldPath,
} from "react-hook-form";
import { Field, type FieldProps } from "../Field";
import { Input, type InputProps } from "../Input";

type TextFieldProps<Values extends FieldValues, Output> = Pick<
  UseControllerProps<Values, FieldPath<Values>, Output>,
  "control" | "name"
> &
  Omit<FieldProps, "errorCode"> &
  Omit<InputProps, "value" | "ref">;

/** A labelled text input bound to a string field of a form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  errorDetails,
  ...props
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorCode={error?.message} errorDetails={errorDetails}>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        {...props}
      />
    </Field>
  );
}
