import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import ScrollArea from '../components/common/ScrollArea';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import FoundEvents from '../components/week/FoundEvents';
import MonthPicker from '../components/week/MonthPicker';
import { SPACE } from '../config/theme';
import { useIsTablet } from '../hooks/useTheme';
import { goToDay, returnedToToday, showDay } from '../redux/slices/week/weekSlice';

/** A month's height. A floating sheet keeps it for the results too, so that the field stays still. */
const BODY_HEIGHT = 424;

/** Goes to the week of any day, or of an event that is found by its title or place. */
const MonthScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const { fontScale } = useWindowDimensions();
  const [query, setQuery] = useState('');

  const leaveWith = useCallback(
    (action) => {
      dispatch(action);
      navigation.goBack();
    },
    [dispatch, navigation],
  );
  const showFound = useCallback((day) => leaveWith(showDay(day)), [leaveWith]);

  return (
    <Sheet
      title="Go to a week"
      action={{ label: 'Today', onPress: () => leaveWith(returnedToToday()) }}
      scrolls={false}
      fitsContent
    >
      <TextField
        hideLabel
        label="Find an event"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        style={styles.field}
      />
      <View style={isTablet ? { height: BODY_HEIGHT * fontScale, flexShrink: 1 } : styles.filling}>
        <FoundEvents query={query} onChoose={showFound}>
          <ScrollArea contentStyle={styles.picker}>
            <MonthPicker onChoose={(day) => leaveWith(goToDay(day))} />
          </ScrollArea>
        </FoundEvents>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l },
  filling: { flex: 1 },
  picker: { paddingBottom: SPACE.l },
});

export default MonthScreen;
