export const TINT_NAMES = ['orange', 'green', 'blue', 'purple', 'yellow', 'teal'] as const;

export type TintName = (typeof TINT_NAMES)[number];

export interface Tint {
  background: string;
  foreground: string;
}

export const LIGHT_TINTS: Record<TintName, Tint> = {
  orange: { background: '#FBE3D8', foreground: '#963514' },
  green: { background: '#DDEEE4', foreground: '#1F5F47' },
  blue: { background: '#E0E8FA', foreground: '#2F4B94' },
  purple: { background: '#F0E2F5', foreground: '#70388A' },
  yellow: { background: '#FAECC8', foreground: '#765200' },
  teal: { background: '#D9EEF1', foreground: '#175E69' },
};

export const DARK_TINTS: Record<TintName, Tint> = {
  orange: { background: '#472619', foreground: '#FBB99F' },
  green: { background: '#1C382D', foreground: '#9FDCC1' },
  blue: { background: '#222E4D', foreground: '#B3C6F7' },
  purple: { background: '#3A2544', foreground: '#DDB6EE' },
  yellow: { background: '#3F3214', foreground: '#EFD087' },
  teal: { background: '#17373C', foreground: '#98D9E3' },
};

/** Returns a tint that is stable for a record's `id`. */
export function getTintNameForId(id: string): TintName {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return TINT_NAMES[hash % TINT_NAMES.length] ?? 'orange';
}

/** Returns the tint nearest to `hexColor`, so that any stored color is legible in both schemes. */
export function getTintNameForColor(hexColor: string): TintName {
  const channels = parseChannels(hexColor);
  const getDistance = (name: TintName): number =>
    Math.hypot(
      ...parseChannels(LIGHT_TINTS[name].foreground).map(
        (channel, index) => channel - (channels[index] ?? 0),
      ),
    );
  return TINT_NAMES.reduce((nearest, name) =>
    getDistance(name) < getDistance(nearest) ? name : nearest,
  );
}

/** Accepts `#RGB` and `#RRGGBB`, each with an optional alpha channel, which is ignored. */
function parseChannels(hexColor: string): number[] {
  const digits = hexColor.length <= 5 ? hexColor.slice(1).replace(/./g, '$&$&') : hexColor.slice(1);
  return [0, 2, 4].map((offset) => parseInt(digits.slice(offset, offset + 2), 16));
}
