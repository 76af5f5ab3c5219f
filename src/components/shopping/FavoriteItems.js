import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { fromFavorite } from '../../domain/shopping/items';
import { useAttempt } from '../../hooks/useFeedback';
import { useIsTablet } from '../../hooks/useTheme';
import { selectFavorites, toggleFavorite } from '../../redux/slices/favorites/favorites';
import { addUnlessOpen } from '../../redux/slices/shopping/shoppingItems';
import Button from '../common/Button';
import Chip from '../common/Chip';
import Field from '../common/Field';
import Row from '../common/Row';

/** On a phone the buttons keep to one line that scrolls, so that the list stays in view. */
const Shelf = ({ children }) =>
  useIsTablet() ? (
    <Row wrap>{children}</Row>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
    >
      <Row style={styles.line}>{children}</Row>
    </ScrollView>
  );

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
      <Shelf>
        {favorites.map((favorite) => (
          <Chip
            key={favorite.id}
            role="button"
            aria-checked={undefined}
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
      </Shelf>
    </Field>
  );
};

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -SPACE.l },
  line: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
});

export default FavoriteItems;
