import { Stack } from "@mantine/core";
import type { ReactNode, SubmitEventHandler } from "react";
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form";

interface FormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  onSubmit: SubmitEventHandler;
  children: ReactNode;
}

export function Form<Values extends FieldValues>({
  form,
  onSubmit,
  children,
}: FormProps<Values>): ReactNode {
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={onSubmit}>
        <Stack gap="lg">{children}</Stack>
      </form>
    </FormProvider>
  );
}
