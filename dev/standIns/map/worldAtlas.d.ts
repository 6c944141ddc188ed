// Without this declaration tsc would infer a type from 3.6 MB of JSON.
declare module "world-atlas/countries-10m.json" {
  type Topology = Parameters<typeof import("topojson-client").feature>[0];
  const topology: Topology & { objects: { countries: Topology["objects"][string] } };
  export default topology;
}
