import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useColors } from "../../hooks/useColors";

const Logo = ({ size = 64 }) => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={colors.brand} />
        <Path
          d="M9 39h10l13-25 13 34 4-9h6"
          fill="none"
          stroke={colors.onHeader}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={31.5} cy={38} r={3.6} fill={colors.brandAccent} />
      </Svg>
    </View>
  );
};

export default Logo;
