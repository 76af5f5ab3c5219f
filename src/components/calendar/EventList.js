import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../config/theme';
import Label from '../common/Label';
import EventRow from './EventRow';

const drawEvent = ({ item }) => <EventRow event={item} />;

const drawTitle = ({ section }) => (
  <Label heading={2} size="large">
    {section.title}
  </Label>
);

/** Events under headings, to fill a sheet. A section is `{ key, title, data }`. */
const EventList = ({ sections, empty }) => (
  <SectionList
    sections={sections}
    renderItem={drawEvent}
    renderSectionHeader={drawTitle}
    stickySectionHeadersEnabled={false}
    initialNumToRender={16}
    ListEmptyComponent={empty}
    contentContainerStyle={[styles.list, { paddingBottom: SPACE.l + useSafeAreaInsets().bottom }]}
  />
);

const styles = StyleSheet.create({ list: { gap: SPACE.s, padding: SPACE.l } });

export default EventList;
