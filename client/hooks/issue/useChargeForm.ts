import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { type FieldErrors, useForm, useFormState, useWatch } from "react-hook-form";

import { useSession } from "@/context/SessionContext";
import { type ChargeDraft, type DraftChanges, ISSUE_STEPS } from "@/lib/issue/chargeDraft";
import {
  chargeFormSchema,
  type CompleteDraft,
  findStepOfFields,
  STEP_FIELDS,
} from "@/lib/issue/chargeForm";
import { playWarningHaptic } from "@/services/haptics";

export interface ChargeForm {
  draft: ChargeDraft;
  errors: FieldErrors<ChargeDraft>;
  /** How often `submitStep` or `submitForm` has found an invalid field. */
  failedSubmitCount: number;
  /** Also clears the errors of the changed fields. */
  updateDraft: (changes: DraftChanges) => void;
  /** Opens the next step, or shows the errors of the current one. */
  submitStep: () => void;
  /** Calls `onComplete`, or opens the first step that has an error. */
  submitForm: (onComplete: (draft: CompleteDraft) => Promise<void>) => Promise<void>;
}

/** The form of the issue flow. It saves every change to the draft store. */
export function useChargeForm(initialDraft: ChargeDraft): ChargeForm {
  const session = useSession();
  const { control, subscribe, setValues, clearErrors, trigger, handleSubmit } = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(chargeFormSchema),
  });
  // Without `compute`, the result's type would make every field optional.
  const draft = useWatch({ control, compute: (values: ChargeDraft) => ({ ...values }) });
  const { errors } = useFormState({ control });
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);

  useEffect(() => {
    function showSaveFailure(error: unknown): void {
      session.reportError(error);
      const message = "Couldn't save the draft. Free up storage on this phone.";
      session.toasts.showToast({ tone: "danger", message });
    }
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => void session.draft.saveDraft({ ...values }).catch(showSaveFailure),
    });
  }, [session, subscribe]);

  function updateDraft(changes: DraftChanges): void {
    setValues(changes);
    const invalidFields = STEP_FIELDS[draft.step].filter((name) => name in changes && errors[name]);
    if (invalidFields.length > 0) clearErrors(invalidFields);
  }

  function reportFailedSubmit(): void {
    playWarningHaptic();
    setFailedSubmitCount((count) => count + 1);
  }

  async function submitStep(): Promise<void> {
    const isValid = await trigger(STEP_FIELDS[draft.step]);
    // The other steps of a correction are already complete.
    const nextStep = draft.replacesChargeId
      ? "evidence"
      : ISSUE_STEPS[ISSUE_STEPS.indexOf(draft.step) + 1];
    if (!isValid || !nextStep) return reportFailedSubmit();
    clearErrors();
    setValues({ step: nextStep, detailsPlate: draft.plate });
  }

  function showInvalidStep(fieldErrors: FieldErrors<ChargeDraft>): void {
    reportFailedSubmit();
    setValues({ step: findStepOfFields(Object.keys(fieldErrors)) ?? draft.step });
  }

  return {
    draft,
    errors,
    failedSubmitCount,
    updateDraft,
    submitStep: () => void submitStep(),
    submitForm: (onComplete) => handleSubmit(onComplete, showInvalidStep)(),
  };
}
