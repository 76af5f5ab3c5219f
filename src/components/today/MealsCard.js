const MealsCard = () => null;

export default MealsCard;
