import { Circle, G, Path, Rect, Svg } from "react-native-svg";
import { BRAND_GRADIENT, WHITE } from "@/constants/colors";

const BARS = [
  [42, 4],
  [49, 2],
  [54, 5],
  [62, 2],
  [66, 2],
  [71, 5],
];

export function LogoMark({ size }) {
  const [brandColor] = BRAND_GRADIENT;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={brandColor} />
      <G transform="rotate(-18 50 50)" fill={brandColor}>
        <Path
          d="M35 33h45v34H35L19 50z"
          fill={WHITE}
          stroke={WHITE}
          strokeWidth={8}
          strokeLinejoin="round"
        />
        <Circle cx={30} cy={50} r={4} />
        {BARS.map(([x, width]) => (
          <Rect key={x} x={x} y={38} width={width} height={24} />
        ))}
      </G>
    </Svg>
  );
}
