const ComingUpSection = () => null;

export default ComingUpSection;
