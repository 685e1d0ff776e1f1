import type { Tone } from './theme';

export interface Position {
  lat: number;
  lng: number;
}

export interface Pin extends Position {
  id: string;
  name: string;
  /** A word for what the tone means. */
  state?: string;
  tone?: Tone;
}

/** What the phone's map and the web's each take. */
export interface PinMapProps {
  label: string;
  height: number;
  pins: readonly Pin[];
  onOpen?: (id: string) => void;
  /** Makes it a map for placing one pin, by a tap or a drag. */
  onPlace?: (position: Position) => void;
}

/** Where a map with no pins starts. */
export const EUROPE: Position[] = [
  { lat: 41, lng: -6 },
  { lat: 59, lng: 24 },
];

export function hasPosition<Place extends { lat: number | null; lng: number | null }>(
  place: Place,
): place is Place & Position {
  return place.lat !== null && place.lng !== null;
}

/** To about a metre. */
export function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(5)));
}

const GRAVITY: Record<Tone, number> = { ok: 0, idle: 1, warn: 2, alarm: 3 };

/** Gathers the pins that would hide each other, each group under its gravest pin. */
export function groupPins(pins: readonly Pin[], overlap: (one: Pin, other: Pin) => boolean): [Pin, ...Pin[]][] {
  const groups: [Pin, ...Pin[]][] = [];
  for (const pin of [...pins].sort((a, b) => GRAVITY[b.tone ?? 'ok'] - GRAVITY[a.tone ?? 'ok'])) {
    const group = groups.find(([shown]) => overlap(shown, pin));
    if (group) group.push(pin);
    else groups.push([pin]);
  }
  return groups;
}
