import { CITIES, getDistanceKm } from "@tamani/domain";
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Text,
} from "react-native-svg";
import type { ColorScheme } from "@/constants/colors";
import { FONTS } from "@/constants/typography";
import { getVisibleLabels } from "./labels";
import { hasOverlap, OUTLINE_ZOOM, type Outline } from "./outlines";
import {
  getPositionAt,
  getVisibleBounds,
  getWorldSize,
  projectToScreen,
  type Viewport,
} from "./projection";

const PALETTES = {
  light: {
    water: "#AFD8F0",
    land: "#EDF1E0",
    urban: "#F9F1E4",
    border: "#B3B09C",
    grid: "rgba(71, 85, 105, 0.09)",
    city: "#1E293B",
    district: "#5B6678",
  },
  dark: {
    water: "#0E1A2E",
    land: "#222638",
    urban: "#2D3044",
    border: "#4C5270",
    grid: "rgba(169, 180, 198, 0.08)",
    city: "#E2E8F0",
    district: "#A9B4C6",
  },
};
const URBAN_RADIUS_DEGREES = 0.15;
const MAX_SCALE_BAR_WIDTH = 90;

/** Returns the largest of 1, 2 and 5 times a power of ten that does not exceed `value`. */
function getRoundStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((factor) => factor * power <= value) ?? 1);
}

function createGraticulePath(viewport: Viewport): string {
  const { south, west, north, east } = getVisibleBounds(viewport);
  const step = getRoundStep((east - west) / 4);
  const lines: string[] = [];
  for (let lng = Math.ceil(west / step) * step; lng < east; lng += step)
    lines.push(`M${projectToScreen({ lat: 0, lng }, viewport).x} 0V${viewport.height}`);
  for (let lat = Math.ceil(south / step) * step; lat < north; lat += step)
    lines.push(`M0 ${projectToScreen({ lat, lng: 0 }, viewport).y}H${viewport.width}`);
  return lines.join("");
}

function ScaleBar({ viewport, color }: { viewport: Viewport; color: string }) {
  const end = { x: viewport.width / 2 + MAX_SCALE_BAR_WIDTH, y: viewport.height / 2 };
  const maxDistanceKm = getDistanceKm(viewport.center, getPositionAt(end, viewport));
  const distanceKm = getRoundStep(maxDistanceKm);
  const width = (distanceKm / maxDistanceKm) * MAX_SCALE_BAR_WIDTH;
  return (
    <>
      <Path d={`M12 26v5h${width}v-5`} fill="none" stroke={color} strokeWidth={1.5} />
      <Text x={12} y={21} fill={color} fontFamily={FONTS.semibold} fontSize={11}>
        {distanceKm < 1 ? `${Math.round(distanceKm * 1000)} m` : `${distanceKm} km`}
      </Text>
    </>
  );
}

interface BasemapProps {
  viewport: Viewport;
  colorScheme: ColorScheme;
  outlines: Outline[];
}

export function Basemap({ viewport, colorScheme, outlines }: BasemapProps) {
  const palette = PALETTES[colorScheme];
  const bounds = getVisibleBounds(viewport);
  const origin = projectToScreen({ lat: 0, lng: 0 }, viewport);
  const scale = 2 ** (viewport.zoom - OUTLINE_ZOOM);
  const land = {
    d: outlines
      .flatMap((outline) => (hasOverlap(outline.bounds, bounds) ? outline.path : []))
      .join(""),
    transform: `translate(${origin.x} ${origin.y}) scale(${scale})`,
  };
  const urbanRadius = (URBAN_RADIUS_DEGREES / 360) * getWorldSize(viewport.zoom);

  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Defs>
        <ClipPath id="land">
          <Path {...land} />
        </ClipPath>
        <RadialGradient id="urban">
          <Stop offset={0.55} stopColor={palette.urban} />
          <Stop offset={1} stopColor={palette.urban} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={outlines.length > 0 ? palette.water : palette.land} />
      <Path {...land} fill={palette.land} stroke={palette.border} strokeWidth={1 / scale} />
      <G clipPath="url(#land)">
        {CITIES.map((city) => {
          const { x, y } = projectToScreen(city, viewport);
          return <Circle key={city.id} cx={x} cy={y} r={urbanRadius} fill="url(#urban)" />;
        })}
      </G>
      <Path d={createGraticulePath(viewport)} stroke={palette.grid} />
      {getVisibleLabels(viewport).map(({ name, x, y, isCity }) => (
        <G key={name} fill={isCity ? palette.city : palette.district}>
          {isCity && <Circle cx={x} cy={y} r={2.5} />}
          <Text
            x={x}
            y={y - 7}
            textAnchor="middle"
            fontFamily={FONTS.semibold}
            fontSize={isCity ? 12 : 10}
          >
            {isCity ? name : name.toUpperCase()}
          </Text>
        </G>
      ))}
      <ScaleBar viewport={viewport} color={palette.district} />
    </Svg>
  );
}
