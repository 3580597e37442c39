import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Illustration } from '../../components/Illustration/Illustration';
import { Touchable } from '../../components/Touchable/Touchable';
import type { MediaSource } from '../../platform/adapters';
import { useStyles } from './RoleCard.styles';

interface RoleCardProps {
  illustration: MediaSource;
  title: string;
  description: string;
  onPress(): void;
}

export function RoleCard({
  illustration,
  title,
  description,
  onPress,
}: RoleCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <Illustration source={illustration} size={130} />
        <AppText variant="section" isCentered>
          {title}
        </AppText>
        <AppText color="mutedText" isCentered>
          {description}
        </AppText>
      </Card>
    </Touchable>
  );
}
