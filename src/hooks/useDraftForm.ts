import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useAppStore } from '../redux/hooks';
import { selectModeConsumer } from '../redux/selectors/session';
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

  useEffect(() => {
    const unsubscribe = subscribe({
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
    });
    return () => {
      // The idle return can unmount a form while the camera is open. The capture must still reach the draft.
      if (!selectModeConsumer(store.getState())) {
        unsubscribe();
      }
    };
  }, [draftKey, initialJson, store, subscribe]);

  return form;
}
