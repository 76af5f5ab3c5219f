export { keepListsRead } from './shoppingLists';
