import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Illustration } from '../../components/Illustration/Illustration';
import { Touchable } from '../../components/Touchable/Touchable';
import { useIsCompact } from '../../hooks/useContentLayout';
import { useScreenShape } from '../../hooks/useScreenShape';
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
  const { isShort } = useScreenShape();
  const isCompact = useIsCompact();
  return (
    <Touchable onPress={onPress} style={styles.container}>
      <Card style={styles.card}>
        <Illustration
          source={illustration}
          size={isShort || isCompact ? 64 : 130}
        />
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
