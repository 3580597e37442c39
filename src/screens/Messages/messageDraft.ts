import type { Fields } from '../../domain/types';
import { deleteDraft, saveDraft } from '../../redux/slices/draftsSlice';
import type { AppThunk, RootState } from '../../redux/store';
import { sendMessage } from '../../redux/thunks/messages';

type MessageDraft = Fields<'messages'>;

const EMPTY_DRAFT: MessageDraft = { body: '', attachment: null };

function getDraftKey(teamId: string): string {
  return `message:${teamId}`;
}

export function hasContent({ body, attachment }: MessageDraft): boolean {
  return body.trim() !== '' || attachment !== null;
}

export function selectMessageDraft(
  state: RootState,
  teamId: string,
): MessageDraft {
  return (state.drafts[getDraftKey(teamId)] ?? EMPTY_DRAFT) as MessageDraft;
}

export function updateMessageDraft(
  teamId: string,
  fields: Partial<MessageDraft>,
): AppThunk {
  return (dispatch, getState) => {
    const values = { ...selectMessageDraft(getState(), teamId), ...fields };
    dispatch(saveDraft({ key: getDraftKey(teamId), values }));
  };
}

/** Reads the draft from the store, so a repeated tap sends nothing. */
export function sendMessageDraft(teamId: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectMessageDraft(getState(), teamId);
    if (hasContent(draft)) {
      dispatch(sendMessage(teamId, draft));
      dispatch(deleteDraft(getDraftKey(teamId)));
    }
  };
}
