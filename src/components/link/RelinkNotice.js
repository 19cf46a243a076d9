import { useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { selectIsLinked } from "../../store/link/linkSlice";
import Notice from "../common/Notice";

const RelinkNotice = () => {
  const { t } = useLocale();
  return useSelector(selectIsLinked) ? <Notice text={t("link.relinkNotice")} /> : null;
};

export default RelinkNotice;
