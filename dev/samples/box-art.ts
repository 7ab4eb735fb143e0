import { createRequire } from "node:module";
import { drawCover } from "@studshelf/design";
import sharp, { type OverlayOptions } from "sharp";

export interface BoxFacts {
  brandId: string;
  brandName: string;
  setNumber: string;
  name: string;
  pieces: number | null;
}

const WIDTH = 1000;
const HEIGHT = 750;
const MARGIN = 50;

const FONT_FILE = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/ibm-plex-sans/700Bold/IBMPlexSans_700Bold.ttf",
);

/** White text in the app's own font, so that no system font is needed. */
function label(text: string, size: number, top: number): OverlayOptions[] {
  if (!text) return [];
  const escaped = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  const lettering = {
    text: `<span foreground="white">${escaped}</span>`,
    font: `IBM Plex Sans Bold ${size}`,
    fontfile: FONT_FILE,
    width: WIDTH - 2 * MARGIN,
    rgba: true,
  };
  return [{ input: { text: lettering }, left: MARGIN, top }];
}

/** The front of a made-up box, as a JPEG. An empty brand name or name is left off. */
export function drawBox({
  brandId,
  brandName,
  setNumber,
  name,
  pieces,
}: BoxFacts): Promise<Buffer> {
  const { ground, viewBox, shapes } = drawCover(brandId, setNumber);
  const artwork = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${ground[0]}"/><stop offset="1" stop-color="${ground[1]}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#ground)"/>
    <svg x="440" y="90" width="540" height="540" viewBox="${viewBox}">
      ${shapes.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`).join("")}
    </svg>
  </svg>`;
  return sharp(Buffer.from(artwork))
    .composite([
      ...label(brandName, 76, MARGIN),
      ...label("Ages 8+", 30, 230),
      ...label(setNumber, 56, 300),
      ...label(pieces ? `${pieces} pcs` : "", 34, 390),
      ...label(name, 46, 610),
    ])
    .jpeg({ quality: 88 })
    .toBuffer();
}
