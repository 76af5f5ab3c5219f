import { useEffect, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { DARK, LIGHT, TABLET_WIDTH } from '../../config/theme';
import { ReducedMotionContext, TabletContext, ThemeContext } from '../../hooks/useTheme';
import { selectSettings } from '../../redux/slices/settings/settings';

/** Follows the theme, the window's width and the reduced-motion setting for the whole app. */
const AppearanceProvider = ({ children }) => {
  const choice = useSelector((state) => selectSettings(state).theme);
  const system = useColorScheme();
  const { width } = useWindowDimensions();
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  const isDark = (choice === 'system' ? system : choice) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK : LIGHT}>
      <TabletContext value={width >= TABLET_WIDTH}>
        <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
      </TabletContext>
    </ThemeContext>
  );
};

export default AppearanceProvider;
