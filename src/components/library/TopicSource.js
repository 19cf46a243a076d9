import { useState } from "react";

import { useLocale } from "../../hooks/useLocale";
import { useServices } from "../../hooks/useServices";
import Icon from "../common/Icon";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";

const HTTPS_HOST_PATTERN = /^https:\/\/([^/?#]+)/;

/** Renders nothing unless `url` is https. */
const TopicSource = ({ url }) => {
  const { t } = useLocale();
  const { links } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const host = url.match(HTTPS_HOST_PATTERN)?.[1];

  const handlePress = () => {
    setHasFailed(false);
    links.openInAppBrowser(url).catch(() => setHasFailed(true));
  };

  if (!host) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          role="link"
          title={t("library.source")}
          subtitle={host}
          leading={<IconCircle icon="web" />}
          trailing={<Icon name="open-in-new" size={22} />}
          hasChevron={false}
          onPress={handlePress}
        />
      </RowGroup>
      {hasFailed && <Notice isAlert tone="warning" text={t("library.sourceFailed", { url })} />}
    </>
  );
};

export default TopicSource;
