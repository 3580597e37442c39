import Hash from 'lucide-react-native/icons/hash';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import historyIllustration from '../../../assets/illustrations/history.png';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Column, Columns } from '../../components/Columns/Columns';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { useConsumer } from '../../context/ConsumerContext';
import { formatDuration } from '../../domain/formatting';
import { SECOND_MS } from '../../domain/time';
import type { ApiSchemas } from '../../domain/types';
import { useCountdown } from '../../hooks/useCountdown';
import { useStyles } from './PairingInstructions.styles';

interface PairingInstructionsProps {
  pairingCode: ApiSchemas['PairingCode'];
  requestTime: number;
  onRenew(): void;
}

export function PairingInstructions({
  pairingCode: { code, expires_in_seconds },
  requestTime,
  onRenew,
}: PairingInstructionsProps): ReactNode {
  const styles = useStyles();
  const consumer = useConsumer();
  const remainingSeconds = useCountdown(
    requestTime,
    expires_in_seconds * SECOND_MS,
  );

  if (remainingSeconds === 0) {
    return (
      <EmptyState
        illustration={historyIllustration}
        title="That code has expired"
        action={{ label: 'Get a new code', icon: RotateCw, onPress: onRenew }}
      />
    );
  }
  return (
    <Columns>
      <Column>
        <Card style={styles.codeCard}>
          <AppText color="onTint" isCentered>
            Pairing code for {consumer.display_name}
          </AppText>
          <AppText
            variant="clock"
            color="onTint"
            maxScale={1.3}
            selectable
            style={styles.code}
          >{`${code.slice(0, 3)} ${code.slice(3)}`}</AppText>
          <View style={styles.countdown}>
            <Icon icon={Timer} color="onTint" size={16} />
            <AppText
              variant="caption"
              color="onTint"
              style={styles.countdownText}
            >
              Works once · {formatDuration(remainingSeconds)} left
            </AppText>
          </View>
        </Card>
      </Column>
      <Column>
        <Card>
          <ListRow
            icon={Smartphone}
            title="1. Open Steplark"
            description={`On ${consumer.display_name}'s phone or tablet`}
          />
          <ListRow
            icon={Pointer}
            title="2. Tap “I have a pairing code”"
            description="No account or e-mail is needed"
          />
          <ListRow
            icon={Hash}
            title="3. Type the code"
            description="This screen tells you when it worked"
          />
        </Card>
      </Column>
    </Columns>
  );
}
