export const palette = {
  canvas: "#0E0F12",
  card: "#181A1F",
  raised: "#22252C",
  well: "#08090B",
  hairline: "#282C34",
  outline: "#3A3F4A",
  text: "#F4F3F0",
  secondary: "#A3A8B1",
  faint: "#858B96",
  accent: "#FFB224",
  ember: "#FF7A45",
  onAccent: "#1F1400",
  info: "#5AA9FF",
  success: "#46D39A",
  danger: "#FF7070",
  photoTile: "#FFFFFF",
  scrim: "#000000A6",
} as const;

export type Tone = keyof typeof palette;

export const accentGradient = [palette.accent, palette.ember] as const;

export const chartColors = ["#FFB224", "#5AA9FF", "#FF7A45", "#46D39A", "#D9C7A0"] as const;

/** Dark enough to carry `palette.text`. */
export const wheelColors = [
  "#2C4A70",
  "#6E3826",
  "#255A46",
  "#5A5446",
  "#21565C",
  "#6C3236",
  "#424857",
  "#4B3A6E",
] as const;

export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { small: 10, medium: 16, large: 22, pill: 999 } as const;

/** The smallest target for a thumb, in points. */
export const thumb = 44;

export const typeface = {
  wordmark: "Syne_700Bold",
  regular: "IBMPlexSans_400Regular",
  semibold: "IBMPlexSans_600SemiBold",
  bold: "IBMPlexSans_700Bold",
  mono: "IBMPlexMono_500Medium",
} as const;

export const textStyles = {
  wordmark: { fontFamily: typeface.wordmark, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: typeface.bold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: typeface.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: typeface.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: typeface.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typeface.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: typeface.semibold, fontSize: 13, lineHeight: 18 },
  note: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: typeface.semibold, fontSize: 11, lineHeight: 15 },
} as const;

export const pressSpring = { damping: 20, stiffness: 420, mass: 0.6 } as const;

/** `share` of `color` mixed into `ground`; both are `#RRGGBB`. */
export function blend(color: string, ground: string, share: number): string {
  const channel = (hex: string, at: number): number => Number.parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(color, at) * share + channel(ground, at) * (1 - share))
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${mixed.join("")}`;
}
