import { buildPhotoFileName, storePhoto } from "../../../backend/src/services/photoService.js";
import { insertPhoto } from "../../../backend/src/repositories/photoRepository.js";
import { encodeJpeg } from "../../../backend/src/utils/photoEncoding.js";
import { deriveId } from "./identifiers.js";

const PICTURE_PIXELS = 512;
const LABEL_COLOR = "#fffaf0";

const drawLogo = (y, accent) =>
  `<circle cx="50" cy="${y}" r="12" fill="${LABEL_COLOR}"/><circle cx="50" cy="${y}" r="6.5" fill="${accent}"/>`;

const drawLabel = ({ x, y, width, height }, accent) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${LABEL_COLOR}"/>
   <circle cx="50" cy="${y + height / 2}" r="${Math.min(width, height) * 0.27}" fill="${accent}"/>`;

// Each shape stands on y = 88 of a 100 × 100 canvas.
const SHAPES = {
  box: (color, accent) => `
    <rect x="30" y="12" width="40" height="76" rx="2" fill="${color}"/>
    <rect x="37" y="24" width="26" height="12" rx="6" fill="${LABEL_COLOR}"/>
    <rect x="37" y="52" width="26" height="26" rx="4" fill="${accent}"/>
    <path d="M42 54v22M47 54v22M53 54v22M58 54v22" stroke="#000" stroke-opacity=".14" stroke-width="1.5"/>`,
  bag: (color, accent) => `
    <path d="M30 20h40l5 68H25z" fill="${color}"/>
    <rect x="29" y="14" width="42" height="8" rx="1" fill="${color}"/>
    <rect x="29" y="14" width="42" height="8" rx="1" opacity=".22"/>${drawLogo(55, accent)}`,
  bottle: (color, accent) => `
    <rect x="44" y="8" width="12" height="7" rx="1.5" fill="${accent}"/>
    <path d="M45 15h10v11c0 7 9 9 9 19v39a4 4 0 0 1-4 4H40a4 4 0 0 1-4-4V45c0-10 9-12 9-19z" fill="${color}"/>
    ${drawLabel({ x: 36, y: 52, width: 28, height: 23 }, accent)}`,
  jar: (color, accent) => `
    <rect x="35" y="20" width="30" height="9" rx="2" fill="${accent}"/>
    <path d="M37 29h26c0 5 8 6 8 14v39a6 6 0 0 1-6 6H35a6 6 0 0 1-6-6V43c0-8 8-9 8-14z" fill="${color}"/>
    ${drawLabel({ x: 29, y: 49, width: 42, height: 27 }, color)}`,
  carton: (color, accent) => `
    <rect x="38" y="10" width="24" height="6" fill="${color}"/>
    <path d="M38 15h24l6 14v59H32V29z" fill="${color}"/>
    <path d="M38 15h24l6 14H32z" fill="#fff" opacity=".3"/>
    ${drawLabel({ x: 32, y: 44, width: 36, height: 30 }, accent)}`,
  can: (color, accent) => `
    <rect x="28" y="32" width="44" height="54" fill="${color}"/>
    <rect x="26.5" y="28" width="47" height="5" rx="2.5" fill="#aab2b8"/>
    <rect x="26.5" y="83" width="47" height="5" rx="2.5" fill="#aab2b8"/>${drawLogo(58, accent)}`,
  tub: (color, accent) => `
    <path d="M24 42h52l-6 43a3 3 0 0 1-3 3H33a3 3 0 0 1-3-3z" fill="${color}"/>
    <rect x="21" y="34" width="58" height="9" rx="3" fill="${accent}"/>${drawLogo(65, accent)}`,
  tray: (color, accent) => `
    <rect x="15" y="32" width="70" height="56" rx="7" fill="${color}"/>
    <rect x="21" y="50" width="58" height="32" rx="5" fill="${LABEL_COLOR}"/>
    <rect x="36" y="38" width="28" height="6" rx="3" fill="${LABEL_COLOR}"/>
    <g fill="${accent}"><circle cx="34" cy="66" r="9"/><circle cx="50" cy="66" r="9"/><circle cx="66" cy="66" r="9"/></g>`,
};

function drawPack({ shape, color, accent }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${PICTURE_PIXELS}" height="${PICTURE_PIXELS}">
    <rect width="100" height="100" fill="#f1ede4"/>
    <ellipse cx="50" cy="89" rx="28" ry="2.5" opacity=".12"/>
    ${SHAPES[shape](color, accent)}
  </svg>`;
}

/** Stores the picture of a pack unless its file exists. @returns {Promise<string>} the photo key */
export async function ensurePackPicture(context, picture) {
  const svg = drawPack(picture);
  const photoKey = deriveId(svg);
  if (await context.mediaStorage.readFile(buildPhotoFileName(photoKey, "thumbnail"))) {
    await insertPhoto(context.database, { photoKey });
  } else {
    await storePhoto(context, await encodeJpeg(Buffer.from(svg), PICTURE_PIXELS), photoKey);
  }
  return photoKey;
}
