import type { MapService } from ".";

export function createMapboxService(_accessToken: string): MapService {
  return {};
}
