import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { themedStyles } from '../../hooks/useTheme';
import { openStorage } from '../../redux/records/persistence';
import { selectTab } from '../../redux/records/storageSlice';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Inert from '../common/Inert';

const COVERS = {
  elsewhere: {
    title: 'Open in another tab',
    message: 'The app runs in one tab at a time, so that no change is lost.',
  },
  waiting: {
    title: 'Waiting for another tab',
    message: 'It is finishing its saves. If this takes long, switch to that tab or close it.',
  },
};

/** Covers the app while another browser tab has the storage. An open form is kept beneath. */
const LiveTab = ({ children }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const tab = useSelector(selectTab);
  return (
    <>
      <Inert when={tab !== 'live'} style={styles.app}>
        {children}
      </Inert>
      {tab !== 'live' && (
        <View role="alert" style={[StyleSheet.absoluteFill, styles.cover]}>
          <EmptyState icon="browsers-outline" {...COVERS[tab]}>
            {tab === 'elsewhere' && (
              <Button kind="primary" label="Use here" onPress={() => dispatch(openStorage())} />
            )}
          </EmptyState>
        </View>
      )}
    </>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({ app: { flex: 1 }, cover: { backgroundColor: colors.background } }),
);

export default LiveTab;
