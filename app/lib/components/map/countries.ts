import type { Position } from 'geojson';
import type { LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-110m.json';

/** A ring that crosses the date line runs on past it, or else it would be drawn across the world. */
function unbroken(ring: Position[]): LatLngTuple[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [lat, previous];
  });
}

/** Natural Earth's countries, each piece of land as its rings. Antarctica has no outline on this projection. */
export function countryOutlines(): LatLngTuple[][][] {
  const world = atlas as unknown as Topology<{ countries: GeometryCollection<{ name: string }> }>;
  return feature(world, world.objects.countries)
    .features.filter(({ properties }) => properties.name !== 'Antarctica')
    .flatMap(({ geometry }) => {
      if (geometry.type === 'Polygon') return [geometry.coordinates];
      return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
    })
    .map((rings) => rings.map(unbroken));
}
