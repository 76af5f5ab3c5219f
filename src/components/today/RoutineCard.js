const RoutineCard = () => null;

export default RoutineCard;
