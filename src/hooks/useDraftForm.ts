import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { pickChangedFields } from '../domain/changes';
import { useAppStore } from '../redux/hooks';
import { selectModeConsumer } from '../redux/selectors/session';
import { deleteDraft, saveDraft } from '../redux/slices/draftsSlice';

/**
 * A form whose changes are stored as the draft `draftKey`, and restored when it mounts again.
 * Dispatch deleteDraft after saving. With `draftScope` "changedFields", the other fields come from
 * `initialValues` each time, so a restored draft does not revert someone else's edit.
 */
export function useDraftForm<Values extends FieldValues>(
  draftKey: string,
  initialValues: Values,
  draftScope: 'changedFields' | 'allFields' = 'changedFields',
): UseFormReturn<Values> {
  const store = useAppStore();
  const [initialJson] = useState(() => JSON.stringify(initialValues));
  const form = useForm<Values>({
    defaultValues: {
      ...initialValues,
      ...(store.getState().drafts[draftKey] as object),
    } as DefaultValues<Values>,
  });
  const { subscribe } = form;

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        // The store freezes what it receives, and the form mutates its values, so it gets a copy.
        const copy = JSON.parse(json);
        const draft =
          draftScope === 'allFields'
            ? copy
            : pickChangedFields(JSON.parse(initialJson), copy);
        store.dispatch(
          json === initialJson
            ? deleteDraft(draftKey)
            : saveDraft({ key: draftKey, values: draft }),
        );
      },
    });
    return () => {
      // The idle return can unmount a form while the camera is open. The capture must still reach the draft.
      if (!selectModeConsumer(store.getState())) {
        unsubscribe();
      }
    };
  }, [draftKey, draftScope, initialJson, store, subscribe]);

  return form;
}
