export const ZOOM_LEVELS = { min: 3, region: 3.3, city: 10.5, district: 13, street: 15, max: 18 };

/** Above this zoom level every marker stands alone. */
export const MAX_CLUSTER_ZOOM = 16;

/** In points. */
export const CLUSTER_RADIUS = 48;
export const MARKER_RADII = { marker: 17, selected: 21, cluster: 21, user: 7 };
export const MARKER_BORDER_WIDTH = 2.5;
/** A multiple of 4: on iOS, Mapbox pads any other size, which moves the icon off centre. */
export const MARKER_ICON_SIZE = 20;
