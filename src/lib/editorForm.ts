import { toNestErrors } from "@hookform/resolvers";
import type { ErrorCode } from "@tamani/domain";
import { useEffect } from "react";
import { useForm, type DefaultValues, type FieldValues, type Resolver } from "react-hook-form";

type FindIssues<Values> = (values: Values) => { field: string; code: ErrorCode }[];

function createResolver<Values extends FieldValues>(
  findIssues: FindIssues<Values>,
): Resolver<Values> {
  return (values, _context, options) => {
    const errors = findIssues(values).map(({ field, code }) => [
      field,
      { type: code, message: code },
    ]);
    if (errors.length === 0) return { values, errors: {} };
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

/** A form that `findIssues` checks as a whole. A new `findIssues` checks it again. */
export function useEditorForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  findIssues: FindIssues<Values>,
) {
  const form = useForm<Values>({ defaultValues, resolver: createResolver(findIssues) });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // React Hook Form checks only the changed field again, but a rule can span several.
  useEffect(() => {
    if (!isSubmitted) return;
    void trigger();
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [findIssues, isSubmitted, subscribe, trigger]);

  return form;
}
