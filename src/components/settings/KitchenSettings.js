const KitchenSettings = () => null;

export default KitchenSettings;
