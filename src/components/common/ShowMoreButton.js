import { useLocale } from "../../hooks/useLocale";
import Button from "./Button";

const ShowMoreButton = ({ hiddenCount, onPress }) => (
  <Button
    variant="text"
    icon="chevron-down"
    title={useLocale().t("common.showMore", { hiddenCount })}
    onPress={onPress}
  />
);

export default ShowMoreButton;
