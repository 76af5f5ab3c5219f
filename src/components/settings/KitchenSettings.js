import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectLinkedLists } from '../../redux/slices/shopping/shoppingSlice';
import { listed } from '../../utils/text';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import MealCalendarField from '../meals/MealCalendarField';
import MealCalendarNotice from '../meals/MealCalendarNotice';

const KitchenSettings = () => {
  const { navigate } = useNavigation();
  const lists = useSelector(selectLinkedLists);
  return (
    <Card title="Shopping and meals">
      <ListRow
        label="Shopping lists"
        detail={listed(lists.map((list) => list.title)) || 'None linked'}
        leading={<Icon name="cart-outline" size={24} tone="accent" />}
        onPress={() => navigate('ShoppingLists')}
      />
      <MealCalendarField />
      <MealCalendarNotice />
    </Card>
  );
};

export default KitchenSettings;
