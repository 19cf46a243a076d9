import { useState } from "react";
import { RefreshControl } from "react-native";
import { useDispatch } from "react-redux";

import { useColors } from "../../hooks/useColors";
import { synchronize } from "../../store/sync/synchronize";

/** For a list's `refreshControl`. On Android the list passes its content in through `props`. */
const SyncRefreshControl = (props) => {
  const dispatch = useDispatch();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await dispatch(synchronize());
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
};

export default SyncRefreshControl;
