import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useScreenShape } from '../../hooks/useScreenShape';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './FloatingTabBar.styles';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isNarrow, isLandscapePhone } = useScreenShape();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        isNarrow && styles.narrowContainer,
        { paddingBottom: Math.max(insets.bottom, SPACING.gap) },
      ]}
    >
      <View style={styles.backdrop} />
      <View
        role="tablist"
        style={[styles.bar, isLandscapePhone && styles.landscapeBar]}
      >
        {state.routes.map((route, index) => {
          const {
            title = route.name,
            tabBarIcon,
            tabBarBadge,
          } = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isFocused}
              aria-label={tabBarBadge ? `${title}, ${tabBarBadge} new` : title}
              onPress={() => navigation.navigate(route.name)}
              style={[
                styles.tab,
                isLandscapePhone && [
                  styles.landscapeTab,
                  isFocused && styles.focused,
                ],
              ]}
            >
              <View
                aria-hidden
                style={[
                  styles.icon,
                  isLandscapePhone && styles.landscapeIcon,
                  isFocused && styles.focused,
                ]}
              >
                {tabBarIcon?.({
                  focused: isFocused,
                  color: isFocused ? colors.onTint : colors.mutedText,
                  size: 22,
                })}
                {tabBarBadge !== undefined && (
                  <View style={styles.badge}>
                    <AppText variant="tab" color="onAction" maxScale={1}>
                      {tabBarBadge}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText
                variant="tab"
                color={isFocused ? 'onTint' : 'mutedText'}
                maxScale={1}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
