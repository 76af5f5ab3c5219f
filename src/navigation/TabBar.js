import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../components/common/Icon';
import Label from '../components/common/Label';
import Tap from '../components/common/Tap';
import { SPACE } from '../config/theme';
import { themedStyles, useIsTablet } from '../hooks/useTheme';
import { TABS } from './screens';

const Tab = memo(function Tab({ name, icon, isActive, onOpen }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const tone = isActive ? 'accent' : 'quiet';
  return (
    <Tap
      role="tab"
      aria-label={name}
      aria-selected={isActive}
      onPress={() => onOpen(name)}
      style={[styles.tab, isTablet && styles.wideTab]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Label
        size={isTablet ? 'body' : 'caption'}
        tone={tone}
        bold={isActive}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {name}
      </Label>
    </Tap>
  );
});

const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, index) => (
        <Tab
          key={name}
          name={name}
          icon={icon}
          isActive={index === state.index}
          onOpen={navigation.navigate}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.bar,
    },
    tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center' },
    wideTab: { flexDirection: 'row', gap: SPACE.s },
  }),
);

export default TabBar;
