/** Draws the app's mark, a summons with a map pin, into the icon and splash files. */
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { palettes } from '../constants/theme';

const { colors, gradients } = palettes.dark;

const gradient = (id: string, [from, to]: readonly string[]): string =>
  `<linearGradient id="${id}" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`;

const ground = (corner: number): string => `
  <clipPath id="tile"><rect width="1024" height="1024" rx="${corner}"/></clipPath>
  <g clip-path="url(#tile)">
    <rect width="1024" height="1024" fill="url(#ground)"/>
    <circle cx="930" cy="90" r="330" fill="${colors.disc}"/><circle cx="70" cy="980" r="250" fill="${colors.disc}"/>
  </g>`;

const mark = (scale: number): string => `
  <g transform="translate(512 512) scale(${scale}) translate(-528 -524)">
    <path d="M296 190h262l152 152v398a56 56 0 0 1-56 56H296a56 56 0 0 1-56-56V246a56 56 0 0 1 56-56z" fill="${colors.paper}"/>
    <path d="M558 190l152 152H602a44 44 0 0 1-44-44z" fill="${colors.teal}"/>
    <path d="M328 340h130M328 440h190M328 540h120M328 640h110" stroke="${gradients.jobs[0]}" stroke-width="38" stroke-linecap="round"/>
    <path d="M668 872c-40-48-158-146-158-260a158 158 0 0 1 316 0c0 114-118 212-158 260z" fill="url(#pin)" stroke="${colors.ink}" stroke-width="26" stroke-linejoin="round"/>
    <path d="M602 616l48 48 88-96" fill="none" stroke="${colors.ink}" stroke-width="40" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

const PICTURES: [file: string, size: number, body: string][] = [
  ['assets/icon.png', 1024, ground(0) + mark(1)],
  // Android may crop an adaptive icon to a circle two thirds as wide.
  ['assets/adaptive-icon.png', 1024, mark(0.66)],
  ['assets/splash.png', 512, ground(230) + mark(1)],
  ['assets/favicon.png', 96, ground(230) + mark(1.1)],
  ['public/icon.png', 512, ground(0) + mark(0.9)],
];

mkdirSync('assets', { recursive: true });
for (const [file, size, body] of PICTURES) {
  const defs = gradient('ground', gradients.jobs) + gradient('pin', [colors.teal, gradients.primary[0]]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><defs>${defs}</defs>${body}</svg>`;
  void sharp(Buffer.from(svg)).resize(size).png().toFile(file);
}
