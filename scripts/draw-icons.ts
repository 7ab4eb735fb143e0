import { fileURLToPath } from "node:url";
import { drawMark } from "@studshelf/design";
import sharp from "sharp";

const SIDE = 1024;

const { viewBox, shapes, ground } = drawMark();

async function draw(name: string, margin: number, withGround: boolean): Promise<void> {
  const paths = shapes.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`).join("");
  const side = SIDE - 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <linearGradient id="ground" x2="0.6" y2="1">
      <stop stop-color="${ground[0]}"/><stop offset="1" stop-color="${ground[1]}"/>
    </linearGradient>
    ${withGround ? '<rect width="100%" height="100%" fill="url(#ground)"/>' : ""}
    <svg x="${margin}" y="${margin}" width="${side}" height="${side}" viewBox="${viewBox}">${paths}</svg>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png()
    .toFile(fileURLToPath(new URL(`../apps/mobile/assets/${name}`, import.meta.url)));
}

await draw("icon.png", 30, true);
// Android crops an adaptive icon to its middle two thirds.
await draw("mark.png", 170, false);
