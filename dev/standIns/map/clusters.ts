import type { Coordinates } from "@tamani/domain";
import type { MapMarker } from "@/services/map";
import { CLUSTER_RADIUS, MAX_CLUSTER_ZOOM } from "@/services/map/constants";
import { projectToWorld } from "./projection";

/** The first marker gives the cluster its position. */
export type Cluster = [MapMarker, ...MapMarker[]];

function getScreenDistance(from: Coordinates, to: Coordinates, zoom: number): number {
  const start = projectToWorld(from, zoom);
  const end = projectToWorld(to, zoom);
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function createClusters(markers: MapMarker[], zoom: number): Cluster[] {
  if (zoom > MAX_CLUSTER_ZOOM) return markers.map((marker) => [marker]);
  const clusters: Cluster[] = [];
  for (const marker of markers) {
    const cluster = clusters.find(
      ([first]) => getScreenDistance(first.position, marker.position, zoom) < CLUSTER_RADIUS,
    );
    if (cluster) cluster.push(marker);
    else clusters.push([marker]);
  }
  return clusters;
}

/** Returns the first zoom level above `zoom` at which `cluster` splits. */
export function getExpansionZoom(cluster: Cluster, zoom: number): number {
  const nextZoom = zoom + 1;
  const hasSplit = createClusters(cluster, nextZoom).length > 1;
  return hasSplit ? nextZoom : getExpansionZoom(cluster, nextZoom);
}
