import { type ReactNode, useMemo } from 'react';
import type { TextStyle } from 'react-native';
import type { ColorName } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { splitLinkedText } from '../../domain/textLinks';
import { useAppSelector } from '../../redux/hooks';
import { AppText } from '../AppText/AppText';
import { showToast } from '../ToastHost/showToast';
import { useStyles } from './LinkedText.styles';

interface LinkedTextProps {
  text: string;
  linkColor?: ColorName;
  numberOfLines?: number;
  style?: TextStyle;
}

/** A user's text, in which links, phone numbers, e-mail addresses and street addresses open their apps. */
export function LinkedText({
  text,
  linkColor = 'action',
  numberOfLines,
  style,
}: LinkedTextProps): ReactNode {
  const styles = useStyles();
  const { links } = useServices().adapters;
  const timeZone = useAppSelector(state => state.runtime.timeZone);
  const segments = useMemo(
    () => splitLinkedText(text, timeZone),
    [text, timeZone],
  );

  function openLink(url: string): void {
    links
      .openUrl(url)
      .catch(() => showToast('No app on this phone opened that.'));
  }

  return (
    <AppText numberOfLines={numberOfLines} style={style}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <AppText
            key={index}
            role="link"
            color={linkColor}
            style={[style, styles.link]}
            onPress={() => openLink(url)}
          >
            {segmentText}
          </AppText>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}
