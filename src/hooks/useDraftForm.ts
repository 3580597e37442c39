import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useAppStore } from '../redux/hooks';
import { deleteDraft, saveDraft } from '../redux/slices/draftsSlice';

/**
 * A form whose changes are stored as the draft `draftKey`, and restored when it mounts again.
 * Dispatch deleteDraft after saving.
 */
export function useDraftForm<Values extends FieldValues>(
  draftKey: string,
  initialValues: Values,
): UseFormReturn<Values> {
  const store = useAppStore();
  const [initialJson] = useState(() => JSON.stringify(initialValues));
  const form = useForm<Values>({
    defaultValues: (store.getState().drafts[draftKey] ??
      initialValues) as DefaultValues<Values>,
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const json = JSON.stringify(values);
          // The store freezes what it receives, and the form mutates its values, so it gets a copy.
          store.dispatch(
            json === initialJson
              ? deleteDraft(draftKey)
              : saveDraft({ key: draftKey, values: JSON.parse(json) }),
          );
        },
      }),
    [draftKey, initialJson, store, subscribe],
  );

  return form;
}
