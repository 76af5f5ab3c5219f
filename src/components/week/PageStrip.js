import { memo, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PagesContext } from './Pages';
import { usePageReach } from './usePageReach';

const PageBox = memo(function PageBox({ number, isShown, week, view, width, Page }) {
  return (
    <View
      collapsable={false}
      ref={usePageReach(isShown)}
      aria-hidden={!isShown || undefined}
      style={[styles.page, { left: number * width, width }]}
    >
      <Page week={week} view={view} />
    </View>
  );
});

const PageList = (props) =>
  useContext(PagesContext).map(({ slot, ...page }) => <PageBox key={slot} {...page} {...props} />);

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
  // Apart like this, a page is not painted again when the strip moves or another page changes.
  page: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    ...Platform.select({ web: { contain: 'paint', willChange: 'transform' } }),
  },
});

export default PageStrip;
