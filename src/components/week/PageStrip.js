import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PagesContext } from './Pages';
import { useTabStops } from './useTabStops';

const PageBox = memo(function PageBox({ number, isShown, week, view, width, Page }) {
  return (
    <View
      ref={useTabStops(isShown)}
      testID="week-page"
      collapsable={false}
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
      <Animated.View style={[StyleSheet.absoluteFill, slide]}>
        <PageList width={width} Page={Page} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, right: 0, bottom: 0, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0 },
});

export default PageStrip;
