import Sheet from '../components/common/Sheet';
import ListSetup from '../components/shopping/ListSetup';

const ShoppingListsScreen = () => (
  <Sheet title="Shopping lists">
    <ListSetup />
  </Sheet>
);

export default ShoppingListsScreen;
