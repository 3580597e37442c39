import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { AppTextInput } from '../../components/AppTextInput/AppTextInput';
import { DraftAttachment } from '../../components/AttachmentView/DraftAttachment';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { useTeam } from '../../context/TeamContext';
import { findTextError } from '../../domain/textValidation';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { useStyles } from './Composer.styles';
import {
  hasContent,
  selectMessageDraft,
  updateMessageDraft,
} from './messageDraft';

interface ComposerProps {
  onAttach(): void;
  onSend(): void;
}

export function Composer({ onAttach, onSend }: ComposerProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const team = useTeam();
  const { isLandscapePhone } = useScreenShape();
  const draft = useAppSelector(state => selectMessageDraft(state, team.id));
  const lengthError = findTextError(draft.body, {
    maxLength: MAX_MESSAGE_LENGTH,
  });
  const isTooLong = lengthError !== undefined;
  return (
    <Card style={[styles.composer, isTooLong && styles.invalid]}>
      {draft.attachment && (
        <View style={styles.attachment}>
          <DraftAttachment
            attachment={draft.attachment}
            onRemove={() =>
              dispatch(updateMessageDraft(team.id, { attachment: null }))
            }
          />
        </View>
      )}
      {isTooLong && (
        <AppText
          role="alert"
          variant="caption"
          color="danger"
          style={styles.error}
        >
          {lengthError}
        </AppText>
      )}
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon={Paperclip}
          label="Attach a file"
          onPress={onAttach}
        />
        <AppTextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={draft.body}
          onChangeText={body => dispatch(updateMessageDraft(team.id, { body }))}
          style={[styles.input, isLandscapePhone && styles.landscapeInput]}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label="Send"
          disabled={isTooLong || !hasContent(draft)}
          onPress={onSend}
        />
      </View>
    </Card>
  );
}
