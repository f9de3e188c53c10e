import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { reportError } from '@/services/errorReporting';
import { sessionStore } from '@/services/session/sessionStore';

/**
 * A role change unmounts every screen without a discard prompt. When it unmounts `form`, this adds
 * the text of the changed fields to "Not saved".
 */
export function useTextRecovery<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  isEnabled: boolean,
): void {
  useEffect(() => {
    const { engine } = sessionStore.getState();
    const initialRole = engine?.access.activeRole;
    if (!isEnabled || !initialRole) return;

    return () => {
      const { activeRole } = engine.access;
      // After a removal `activeRole` is null, and the text is erased like a draft.
      if (activeRole === null || activeRole === initialRole) return;
      const defaultValues: FieldValues = form.formState.defaultValues ?? {};
      const changedValues = pickBy<FieldValues>(
        form.getValues(),
        (value, field) => !isEqual(value, defaultValues[field]),
      );
      engine.keepInterruptedText(changedValues).catch(reportError);
    };
  }, [form, isEnabled]);
}
