import { useDispatch, useSelector } from 'react-redux';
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

export const FavoriteToggle = ({ favorite, disabled }) => {
  const dispatch = useDispatch();
  const isStarred = useSelector((state) => Boolean(selectFavorite(state, 'event', favorite.label)));
  return (
    <Button
      icon={isStarred ? 'star' : 'star-outline'}
      label={isStarred ? 'Remove from favourites' : 'Add to favourites'}
      disabled={disabled}
      onPress={() => dispatch(toggleFavorite(favorite))}
    />
  );
};
