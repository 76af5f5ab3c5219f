import { useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PagesContext } from './Pages';
import { usePageReach } from './usePageReach';

const PageBox = ({ isShown, left, width, children }) => (
  <View
    collapsable={false}
    ref={usePageReach(isShown)}
    aria-hidden={!isShown || undefined}
    style={[styles.page, { left, width }]}
  >
    {children}
  </View>
);

const PageList = ({ width, Page }) =>
  useContext(PagesContext).map(({ slot, number, isShown, week, view }) => (
    <PageBox key={slot} isShown={isShown} left={number * width} width={width}>
      <Page week={week} view={view} />
    </PageBox>
  ));

/** Weeks side by side, slid so that the one at `position` shows. `Page` draws each of them. */
const PageStrip = ({ position, width, Page }) => {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));
  return (
    <View style={[styles.window, { width }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.strip, slide]}>
        <PageList width={width} Page={Page} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, right: 0, bottom: 0, overflow: 'hidden' },
  // A browser then paints the neighbours ahead too, and a turn only moves what is painted.
  strip: Platform.select({ web: { willChange: 'transform' }, default: {} }),
  page: { position: 'absolute', top: 0, bottom: 0 },
});

export default PageStrip;
