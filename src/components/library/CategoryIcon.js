import { getTopicCategory } from "../../constant/topicCategories";
import IconCircle from "../common/IconCircle";

const CategoryIcon = ({ category, size }) => {
  const { icon, color } = getTopicCategory(category);
  return <IconCircle icon={icon} color={color} size={size} />;
};

export default CategoryIcon;
