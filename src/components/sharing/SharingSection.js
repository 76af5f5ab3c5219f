const SharingSection = () => null;

export default SharingSection;
