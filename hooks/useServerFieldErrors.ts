import { type FieldPath, type FieldValues, get, type UseFormReturn } from "react-hook-form";

import { ApiError } from "@/api/ApiError";
import { getCodeText, markErrorAsDisplayed } from "@/api/errorText";

/**
 * Return a mutation's `onError` that shows the server's `fieldErrors` beside the fields of `form`.
 * `fieldNames` maps a request field to a form field of another name. The toast still appears when
 * an error has no field in `form`.
 */
export function useServerFieldErrors<TValues extends FieldValues>(
  form: Pick<UseFormReturn<TValues>, "getValues" | "setError">,
  fieldNames: Record<string, FieldPath<TValues>> = {},
): (error: Error) => void {
  function findFormField(requestField: string): FieldPath<TValues> | undefined {
    // An error on a list item, such as `hashtags.2`, belongs to the field of the whole list.
    const path = requestField.replace(/\.\d+(\..*)?$/, "");
    const field = fieldNames[path] ?? (path as FieldPath<TValues>);
    return get(form.getValues(), field) === undefined ? undefined : field;
  }

  return (error) => {
    if (!(error instanceof ApiError) || error.fieldErrors.length === 0) return;
    const fields = error.fieldErrors.map((fieldError, index) => {
      const field = findFormField(fieldError.field);
      if (field) {
        const message = getCodeText(fieldError);
        form.setError(field, { type: "server", message }, { shouldFocus: index === 0 });
      }
      return field;
    });
    if (fields.every(Boolean)) markErrorAsDisplayed(error);
  };
}
