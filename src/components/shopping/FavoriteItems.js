import { useState } from 'react';
import { useSelector } from 'react-redux';
import { fromFavorite } from '../../domain/shopping/items';
import { useAttempt } from '../../hooks/useFeedback';
import { selectFavorites, toggleFavorite } from '../../redux/slices/favorites';
import { addUnlessOpen } from '../../redux/slices/shoppingItems';
import Button from '../common/Button';
import Field from '../common/Field';
import Row from '../common/Row';

/** The starred items. A tap adds one to the list or, while they are edited, unstars it. */
const FavoriteItems = ({ listId }) => {
  const attempt = useAttempt();
  const favorites = useSelector((state) => selectFavorites(state, 'item'));
  const [isEditing, setIsEditing] = useState(false);

  function choose(favorite) {
    attempt(isEditing ? toggleFavorite(favorite) : addUnlessOpen(listId, fromFavorite(favorite)));
    if (favorites.length === 1) setIsEditing(false);
  }

  if (favorites.length === 0) return null;
  return (
    <Field label="Favourites">
      <Row wrap>
        {favorites.map((favorite) => (
          <Button
            key={favorite.id}
            icon={isEditing ? 'close' : 'add'}
            label={favorite.label}
            aria-label={`${isEditing ? 'Remove favourite' : 'Add'} ${favorite.label}`}
            onPress={() => choose(favorite)}
          />
        ))}
        <Button
          kind="plain"
          label={isEditing ? 'Done' : 'Edit'}
          aria-label={isEditing ? 'Done editing favourites' : 'Edit favourites'}
          onPress={() => setIsEditing(!isEditing)}
        />
      </Row>
    </Field>
  );
};

export default FavoriteItems;
