import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContentLayout, useIsCompact } from '../../hooks/useContentLayout';
import { useScreenShape } from '../../hooks/useScreenShape';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './ScreenHeader.styles';

// Below these content widths, the regular title would wrap or be truncated.
const MIN_REGULAR_WIDTH = 340;
const WIDTH_PER_CHARACTER = 13;
const TITLE_VARIANTS = {
  regular: { root: 'title', nested: 'section' },
  small: { root: 'section', nested: 'largeLabel' },
} as const;

interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  onBack?(): void;
  /** Makes the titles a button that opens a menu. */
  menu?: { label: string; onOpen(): void };
  /** Chips or a search field: below the title, or beside it on a phone in landscape. */
  toolbar?: ReactNode;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  onBack,
  menu,
  toolbar,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { isShort, isWide } = useScreenShape();
  const isSingleRow = isShort && isWide;
  const isTitleTight =
    useContentLayout().width <
    Math.max(MIN_REGULAR_WIDTH, title.length * WIDTH_PER_CHARACTER);
  const titleVariants =
    TITLE_VARIANTS[isTitleTight || isSingleRow ? 'small' : 'regular'];
  const titlesStyle = [
    styles.titles,
    isSingleRow && Boolean(toolbar) && styles.titlesBesideToolbar,
  ];
  const titles = (
    <>
      {overline && (
        <AppText
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          maxScale={1.3}
        >
          {overline}
        </AppText>
      )}
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          style={styles.title}
          variant={onBack ? titleVariants.nested : titleVariants.root}
          numberOfLines={2}
          maxScale={1.3}
        >
          {title}
        </AppText>
        {menu && <Icon icon={ChevronDown} color="mutedText" />}
      </View>
    </>
  );
  return (
    <View style={styles.container}>
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        {onBack && (
          <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
        )}
        {menu ? (
          <Touchable
            aria-label={menu.label}
            onPress={menu.onOpen}
            style={titlesStyle}
          >
            {titles}
          </Touchable>
        ) : (
          <View style={titlesStyle}>{titles}</View>
        )}
        {children}
      </View>
      {toolbar && (
        <View style={isSingleRow && styles.inlineToolbar}>{toolbar}</View>
      )}
    </View>
  );
}
