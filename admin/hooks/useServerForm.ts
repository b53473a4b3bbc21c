import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { isEqual, pickBy } from "es-toolkit";
import { type SubmitEventHandler, useId } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { getFieldErrors } from "../lib/errors";

export interface ServerFormOptions<Values, Result> {
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<Partial<Values>>;
  /** An edit sends only `changedValues`, so that it keeps another administrator's other changes. */
  saveValues: (values: Values, changedValues: Partial<Values>) => Promise<Result>;
  onSaved?: (result: Result, values: Values) => void;
}

interface ServerForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitForm: SubmitEventHandler;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  formError: Error | null;
}

/** A form that validates with the endpoint's schema, and shows the server's errors by their fields. */
export function useServerForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  saveValues,
  onSaved,
}: ServerFormOptions<Values, Result>): ServerForm<Values> {
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  function listOwnFieldErrors(error: Error | null): [name: string, message: string][] {
    return Object.entries(getFieldErrors(error)).filter(([name]) => name in form.getValues());
  }

  function getChangedValues(values: Values): Partial<Values> {
    const initialValues: FieldValues = form.formState.defaultValues ?? {};
    return pickBy(values, (value, name) => !isEqual(value, initialValues[String(name)]));
  }

  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const { mutate, isPending, error } = useMutation({
    mutationKey,
    mutationFn: (values: Values) => saveValues(values, getChangedValues(values)),
    onSuccess: onSaved,
    onError: (saveError) => {
      for (const [name, message] of listOwnFieldErrors(saveError)) {
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      }
    },
  });

  function submitValues(values: Values): void {
    // The second click of a double click can precede the render that disables the button.
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(values);
  }

  return {
    form,
    submitForm: (event) => void form.handleSubmit(submitValues)(event),
    isSaving: isPending,
    formError: listOwnFieldErrors(error).length === 0 ? error : null,
  };
}
