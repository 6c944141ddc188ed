import { groupEventsByVenue, type Bounds, type City, type Venue } from "@tamani/domain";
import { replaceEqualDeep } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CATEGORY_ICONS } from "@/components/EventCard/categoryIcons";
import { IconButton } from "@/components/IconButton";
import { RADII, RAISED_SHADOW, SPACING } from "@/constants/layout";
import { useRuntime } from "@/contexts/runtime";
import { createThemedStyles, useTheme } from "@/contexts/theme";
import { useToast } from "@/contexts/toast";
import { useMapEvents } from "@/lib/map/mapEvents";
import { useUserPosition } from "@/lib/map/userPosition";
import type { MapMarker } from "@/services/map";
import { ZOOM_LEVELS } from "@/services/map/constants";
import { AreaStatus } from "./AreaStatus";
import { getInitialCamera, REGION_CAMERA } from "./camera";
import { VenueCards } from "./VenueCards";

function createMarker({ position, events }: Venue): MapMarker {
  const [{ id, category }] = events;
  const label = events.map((event) => event.title).join(", ");
  return { id, position, label, iconName: category, count: events.length };
}

interface InteractiveMapProps {
  city: City | null;
  onLoadError: () => void;
}

export function InteractiveMap({ city, onLoadError }: InteractiveMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const { MarkerMap } = useRuntime().map;
  const showToast = useToast();
  const { position, isLocating, requestPosition } = useUserPosition();
  const [camera, setCamera] = useState(() => getInitialCamera(city, position));
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const [selectedEventId, setSelectedEventId] = useState<string | null>(null);
  const [appliedCity, setAppliedCity] = useState(city);
  const mapEvents = useMapEvents(bounds);

  // The tab stays mounted while the user changes city on Home.
  if (city !== appliedCity) {
    setAppliedCity(city);
    setCamera(getInitialCamera(city, position));
  }

  const venues = useMemo(() => groupEventsByVenue(mapEvents.events), [mapEvents.events]);
  const markers = useMemo(() => venues.map(createMarker), [venues]);
  const selectedVenue = venues.find(({ events }) =>
    events.some(({ id }) => id === selectedEventId),
  );

  // Mapbox reports the same area again each time that it redraws the markers.
  const updateBounds = useCallback(
    (nextBounds: Bounds) => setBounds((current) => replaceEqualDeep(current, nextBounds)),
    [],
  );

  async function recenterMap() {
    const { position: center, problem } = await requestPosition();
    if (center) return setCamera({ center, zoom: ZOOM_LEVELS.district });
    showToast(t(`map.location.${problem}`));
    setCamera({ ...getInitialCamera(city, null) });
  }

  return (
    <View style={styles.frame}>
      <MarkerMap
        label={t("map.label")}
        colorScheme={isDark ? "dark" : "light"}
        camera={camera}
        markers={markers}
        icons={CATEGORY_ICONS}
        selectedMarkerId={selectedVenue?.events[0].id ?? null}
        userPosition={position}
        onSelect={setSelectedEventId}
        onBoundsChange={updateBounds}
        onLoadError={onLoadError}
      />
      <View style={styles.overlay}>
        <IconButton
          icon={LocateFixed}
          color="link"
          label={t("map.recenter")}
          aria-busy={isLocating}
          isDisabled={isLocating}
          style={styles.recenterButton}
          onPress={() => void recenterMap()}
        />
        {selectedVenue ? (
          <VenueCards key={selectedEventId} events={selectedVenue.events} />
        ) : (
          <AreaStatus {...mapEvents} onShowRegion={() => setCamera({ ...REGION_CAMERA })} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    marginTop: SPACING.xs,
    overflow: "hidden",
    borderTopLeftRadius: RADII.banner,
    borderTopRightRadius: RADII.banner,
    backgroundColor: colors.track,
  },
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  recenterButton: { alignSelf: "flex-end", marginRight: SPACING.md, boxShadow: RAISED_SHADOW },
}));
