import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Illustration } from '../../components/Illustration/Illustration';
import { Touchable } from '../../components/Touchable/Touchable';
import { useIsCompact } from '../../hooks/useContentLayout';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { MediaSource } from '../../platform/adapters';
import { useStyles } from './RoleCard.styles';

const ILLUSTRATION_SIZES = { compact: 64, regular: 130, tablet: 260 };

interface RoleCardProps {
  illustration: MediaSource;
  title: string;
  description: string;
  onPress(): void;
}

function useIllustrationSize(): number {
  const { isShort, isWide } = useScreenShape();
  const isCompact = useIsCompact();
  if (isShort || isCompact) {
    return ILLUSTRATION_SIZES.compact;
  }
  return isWide ? ILLUSTRATION_SIZES.tablet : ILLUSTRATION_SIZES.regular;
}

export function RoleCard({
  illustration,
  title,
  description,
  onPress,
}: RoleCardProps): ReactNode {
  const styles = useStyles();
  const illustrationSize = useIllustrationSize();
  return (
    <Touchable onPress={onPress} style={styles.container}>
      <Card style={styles.card}>
        <Illustration source={illustration} size={illustrationSize} />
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
