import { useMutation } from '@tanstack/react-query';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon/AppIcon';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { EmailForm } from '../../components/EmailForm/EmailForm';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { Screen } from '../../components/Screen/Screen';
import { useServices } from '../../context/ServicesContext';
import { usePendingLink } from '../../hooks/usePendingLink';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { signInWithProof } from '../../services/session/sessionActions';
import { RevocationBanner } from './RevocationBanner';
import { SamplePictures } from './SamplePictures';
import { useStyles } from './SignInScreen.styles';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const { isNarrow, isWide } = useScreenShape();
  const isSigningInAgain = useAppSelector(
    state => state.session.identity !== null,
  );
  const linkSignIn = useMutation({
    mutationFn: (token: string) => signInWithProof(services, { token }),
  });
  usePendingLink('sign-in', token =>
    linkSignIn.mutate(token, {
      onSuccess: isSigningInAgain ? navigation.goBack : undefined,
    }),
  );

  if (linkSignIn.isPending) {
    return (
      <Screen>
        <LoadingState label="Signing you in…" />
      </Screen>
    );
  }

  return (
    <Screen width={isWide ? 'wide' : 'narrow'}>
      <View style={styles.brand}>
        {isSigningInAgain && (
          <IconButton
            icon={ArrowLeft}
            label="Back"
            onPress={navigation.goBack}
          />
        )}
        <AppIcon size={48} />
        <AppText variant="title" maxScale={1}>
          Steplark
        </AppText>
      </View>
      <ErrorBanner error={linkSignIn.error} />
      <RevocationBanner />
      <View style={isWide ? styles.panes : styles.stack}>
        <View style={isWide ? styles.pane : styles.introduction}>
          <SamplePictures />
          <AppText
            role="heading"
            variant={isNarrow ? 'cardTitle' : 'step'}
            isCentered={isWide}
          >
            See it. Hear it. Do it.
          </AppText>
          <AppText color="mutedText" isCentered={isWide}>
            Pictures and a friendly voice for every task of the day.
          </AppText>
        </View>
        <View style={isWide ? styles.pane : styles.stack}>
          <EmailForm
            onSent={email => navigation.navigate('CheckEmail', { email })}
          />
          {!isNarrow && <View style={styles.spacer} />}
          {!isSigningInAgain && (
            <Card>
              <ListRow
                icon={Smartphone}
                title="I have a pairing code"
                description="Set up someone's phone"
                onPress={() => navigation.navigate('Pairing')}
              />
            </Card>
          )}
        </View>
      </View>
    </Screen>
  );
}
