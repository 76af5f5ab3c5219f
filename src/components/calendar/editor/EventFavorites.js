import { useDispatch, useSelector } from 'react-redux';
import { favoriteOf } from '../../../domain/calendar/eventDrafts';
import { titleProblem } from '../../../domain/calendar/eventForm';
import { selectCalendars } from '../../../redux/slices/calendar/calendarLinks';
import {
  selectFavorite,
  selectFavorites,
  toggleFavorite,
} from '../../../redux/slices/favorites/favorites';
import Button from '../../common/Button';
import Field from '../../common/Field';
import Row from '../../common/Row';

/** The starred events; a tap passes one on. */
export const FavoritePicker = ({ onPick }) => {
  const favorites = useSelector((state) => selectFavorites(state, 'event'));
  if (favorites.length === 0) return null;
  return (
    <Field label="Favourites">
      <Row wrap>
        {favorites.map((favorite) => (
          <Button
            key={favorite.id}
            icon="star"
            label={favorite.label}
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
  const isStarred = useSelector((state) => Boolean(selectFavorite(state, 'event', favorite.label)));
  return (
    <Button
      icon={isStarred ? 'star' : 'star-outline'}
      label={isStarred ? 'Remove from favourites' : 'Add to favourites'}
      disabled={Boolean(titleProblem(favorite.label))}
      onPress={() => dispatch(toggleFavorite(favorite))}
    />
  );
};
