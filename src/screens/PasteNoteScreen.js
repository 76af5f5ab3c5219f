import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import CheckRow from '../components/common/CheckRow';
import Field from '../components/common/Field';
import Label from '../components/common/Label';
import ListArea from '../components/common/ListArea';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import { usePastedNote } from '../components/shopping/usePastedNote';
import { SPACE } from '../config/theme';
import { describeRow } from '../domain/shopping/notePreview';
import { selectShownList } from '../redux/slices/shopping/shoppingSlice';
import { counted } from '../utils/text';

/** A row that is too long for an item shows whole, and cannot be ticked. */
const PreviewRow = memo(function PreviewRow({ row, isTicked, onTick }) {
  return row.problem ? (
    <Field
      problem={row.isDoubtful ? undefined : row.problem}
      hint={row.problem}
      style={styles.tooLong}
    >
      <Label>{row.title}</Label>
    </Field>
  ) : (
    <CheckRow
      label={row.title}
      detail={describeRow(row)}
      checked={isTicked}
      onChange={(checked) => onTick(row.key, checked)}
    />
  );
});

const PasteNoteScreen = () => {
  const list = useSelector(selectShownList);
  const { form, rows, problem, ticked, isTicked, tick, add } = usePastedNote(list);
  return (
    <Sheet
      title="Paste note"
      scrolls={false}
      error={form.error}
      action={{
        label: `Add ${counted(ticked.length, 'item')}`,
        disabled: !list || ticked.length === 0 || form.isBusy,
        onPress: add,
      }}
    >
      <ListArea
        data={rows}
        renderItem={({ item }) => <PreviewRow row={item} isTicked={isTicked(item)} onTick={tick} />}
        header={
          <TextField
            multiline
            autoFocus
            label="Note"
            hint={`Paste or type a list. The ticked rows go to “${list?.title ?? 'the list'}”.`}
            problem={problem}
            value={form.values.text}
            onChangeText={(text) => form.change({ text })}
            numberOfLines={5}
          />
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ tooLong: { paddingVertical: SPACE.s } });

export default PasteNoteScreen;
