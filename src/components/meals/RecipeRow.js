import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACE } from '../../config/theme';
import { describeRecipe } from '../../domain/meals/recipes';
import { saveRecipe } from '../../redux/slices/meals/recipes';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import Star from '../common/Star';

const RecipeRow = ({ recipe }) => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const { id, name, favorite } = recipe;
  return (
    <Row>
      <ListRow
        label={name}
        detail={describeRecipe(recipe)}
        trailing={null}
        onPress={() => navigate('Recipe', { recipeId: id })}
        style={styles.row}
      />
      <Star
        name={name}
        isStarred={favorite}
        onPress={() => dispatch(saveRecipe({ id, favorite: !favorite }))}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ row: { flex: 1, paddingVertical: SPACE.s } });

export default memo(RecipeRow);
