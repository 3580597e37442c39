import ContactRound from 'lucide-react-native/icons/contact-round';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { AttachmentView } from '../../components/AttachmentView/AttachmentView';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { LinkedText } from '../../components/LinkedText/LinkedText';
import { ListRow } from '../../components/ListRow/ListRow';
import type { Resource } from '../../domain/types';
import { useStyles } from './Resources.styles';

const MAX_UNCOLLAPSED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 5;

interface ResourceCardProps {
  resource: Resource;
  onOpenOptions(): void;
}

export function ResourceCard({
  resource: { title, note, file },
  onOpenOptions,
}: ResourceCardProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = note.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <ListRow
        icon={file ? Paperclip : ContactRound}
        title={title}
        trailing={
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label={`Options for ${title}`}
            onPress={onOpenOptions}
            style={styles.optionsButton}
          />
        }
      />
      {note !== '' && (
        <LinkedText
          text={note}
          style={styles.note}
          numberOfLines={
            isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
          }
        />
      )}
      {isCollapsible && (
        <Button
          variant="text"
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {file && <AttachmentView attachment={file} />}
    </Card>
  );
}
