const ShoppingCard = () => null;

export default ShoppingCard;
