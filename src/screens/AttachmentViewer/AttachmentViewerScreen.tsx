import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Video from 'react-native-video';
import Zoom from 'react-native-zoom-reanimated';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { ErrorState } from '../../components/ErrorState/ErrorState';
import { IconButton } from '../../components/IconButton/IconButton';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { describeAttachment } from '../../domain/media/attachments';
import { useAttachmentAction } from '../../hooks/useAttachmentAction';
import { useMediaSource, useMediaStatus } from '../../hooks/useMedia';
import type { ScreenProps } from '../../navigation/stack';
import { UserError } from '../../services/api/errorMessages';
import { useStyles } from './AttachmentViewerScreen.styles';

const DECODING_ERROR = new UserError(
  "This phone can't show this file. Share it to open it in another app.",
);

function DownloadStatus({ mediaRef }: { mediaRef: string }): ReactNode {
  const styles = useStyles();
  const { media } = useServices();
  const { percent, errorMessage } = useMediaStatus(mediaRef);
  return (
    <View style={styles.status}>
      {errorMessage ? (
        <ErrorState
          title="Couldn't download this"
          error={new UserError(errorMessage)}
          onRetry={media.retryTransfers}
        />
      ) : (
        <LoadingState label={`Downloading · ${percent}%`} />
      )}
    </View>
  );
}

export function AttachmentViewerScreen({
  navigation,
  route,
}: ScreenProps<'AttachmentViewer'>): ReactNode {
  const { attachment } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const uri = useMediaSource(attachment.ref);
  const shareMutation = useAttachmentAction('shareFile');
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [decodingError, setDecodingError] = useState<Error | null>(null);

  function renderContent(): ReactNode {
    if (typeof uri !== 'string') {
      return <DownloadStatus mediaRef={attachment.ref} />;
    }
    const mediaProps = {
      source: { uri },
      style: { width, height },
      onError: () => setDecodingError(DECODING_ERROR),
    };
    return attachment.kind === 'picture' ? (
      <Zoom>
        <Image
          {...mediaProps}
          accessible
          aria-label={attachment.name}
          resizeMode="contain"
        />
      </Zoom>
    ) : (
      <Video
        {...mediaProps}
        controls
        ignoreSilentSwitch="ignore"
        resizeMode="contain"
      />
    );
  }

  return (
    <Screen
      scrolling="custom"
      width="wide"
      header={
        <>
          <ScreenHeader
            overline={describeAttachment(attachment)}
            title={attachment.name}
            onBack={navigation.goBack}
          >
            <IconButton
              icon={Share}
              label="Share"
              disabled={!uri || shareMutation.isPending}
              onPress={() => shareMutation.mutate(attachment)}
            />
          </ScreenHeader>
          <ErrorBanner error={shareMutation.error ?? decodingError} />
        </>
      }
    >
      <View
        style={[styles.content, { marginBottom: insets.bottom }]}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        {renderContent()}
      </View>
    </Screen>
  );
}
