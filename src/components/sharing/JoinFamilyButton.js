const JoinFamilyButton = () => null;

export default JoinFamilyButton;
