import Svg, { Ellipse, Path, Rect } from "react-native-svg";
import { THEMES } from "@/constants/colors";

const { brand, brandSoft, night } = THEMES.light.colors;

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={brand} />
      <Path
        d="M27 24h42c0 13-10 17-10 24s10 11 10 24c-10 7-32 7-42 0 0-13 10-17 10-24S27 37 27 24z"
        fill={night}
      />
      <Ellipse cx={48} cy={24} rx={21} ry={6} fill={brandSoft} />
      <Path
        d="M37 33l11 39 11-39"
        fill="none"
        stroke={brandSoft}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M20 39q-6 9 0 18M76 39q6 9 0 18"
        fill="none"
        stroke={brandSoft}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
