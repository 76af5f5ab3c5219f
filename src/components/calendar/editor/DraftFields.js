// The two ways to fill a new event's form in one go: a sentence and a favourite.
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { favoriteName, favoriteOf } from '../../../domain/calendar/eventDrafts';
import { titleProblem } from '../../../domain/calendar/eventForm';
import { selectCalendars } from '../../../redux/slices/calendar/calendarLinks';
import { selectMemberAliases, selectMembers } from '../../../redux/slices/family/family';
import {
  selectFavorites,
  selectIsFavorite,
  toggleFavorite,
} from '../../../redux/slices/favorites/favorites';
import { selectHour12 } from '../../../redux/slices/settings/settings';
import Button from '../../common/Button';
import Field from '../../common/Field';
import Row from '../../common/Row';
import TextField from '../../common/TextField';

/** Takes a sentence that describes a new event. */
export const SentenceField = ({ value, problem, onChange, onFill }) => (
  <Field problem={problem}>
    <Row>
      <TextField
        hideLabel
        label="Describe it: swim Thursday 4pm"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onFill}
        style={styles.input}
      />
      <Button label="Fill in" onPress={onFill} />
    </Row>
  </Field>
);

/** The starred events; a tap passes one on. */
export const FavoritePicker = ({ onPick }) => {
  const favorites = useSelector((state) => selectFavorites(state, 'event'));
  const aliases = useSelector(selectMemberAliases);
  const members = useSelector(selectMembers);
  const hour12 = useSelector(selectHour12);
  if (favorites.length === 0) return null;
  return (
    <Field label="Favourites">
      <Row wrap>
        {favorites.map((favorite) => (
          <Button
            key={favorite.id}
            icon="star"
            label={favoriteName(favorite, favorites, { aliases, members, hour12 })}
            onPress={() => onPick(favorite)}
          />
        ))}
      </Row>
    </Field>
  );
};

export const FavoriteToggle = ({ form }) => {
  const dispatch = useDispatch();
  const calendar = useSelector(selectCalendars).find(({ id }) => id === form.calendarId);
  const favorite = favoriteOf(form.values, form.memberIds, calendar);
  const isStarred = useSelector((state) => selectIsFavorite(state, favorite));
  return (
    <Button
      icon={isStarred ? 'star' : 'star-outline'}
      label={isStarred ? 'Remove from favourites' : 'Add to favourites'}
      disabled={Boolean(titleProblem(favorite.label))}
      onPress={() => dispatch(toggleFavorite(favorite))}
    />
  );
};

const styles = StyleSheet.create({ input: { flex: 1 } });
