import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import CategoryIcon from "./CategoryIcon";

const TopicList = ({ topics, showsIcons }) => {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {topics.map((topic) => (
        <ListRow
          key={topic.id}
          label={topic.title}
          title={topic.title}
          leading={showsIcons && <CategoryIcon category={topic.category} />}
          onPress={() => navigation.navigate(ROUTES.topic, { topic })}
        >
          <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
            {topic.summary.split("\n", 1)[0]}
          </AppText>
        </ListRow>
      ))}
    </RowGroup>
  );
};

export default TopicList;
