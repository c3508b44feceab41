// Renders every figure to build/figures, to be checked by eye.
// Usage: npm run figures [-- WORD...], where a word picks exercises by id or name.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import catalogue from '../src/catalogue/exercises.json';
import { FIGURES } from '../src/catalogue/figures';
import { findFaults } from '../src/catalogue/rig/faults';
import { createMotion } from '../src/catalogue/rig/motion';
import {
  createFilm,
  keyStrip,
  paintOf,
  type Picture,
  stillPicture,
  viewBoxOf,
} from '../src/catalogue/rig/picture';
import type { Figure } from '../src/catalogue/rig/pose';

const FOLDER = 'build/figures';
const COLORS = { color: '#2A1245', sceneryColor: '#BFAFD6', backgroundColor: '#FFFFFF' };
const CELL = { width: 196, height: 176, label: 24 };
const COLUMNS = 6;
const ROWS_PER_SHEET = 5;

interface Cell {
  picture: Picture;
  label: string;
}

function drawCell({ picture, label }: Cell, column: number, row: number) {
  const x = column * CELL.width;
  const y = row * (CELL.height + CELL.label);
  const paths = picture.layers.map(({ ink, path, shift = 0 }) => {
    const { fill, fillOpacity } = paintOf(ink, COLORS);
    return `<path d="${path}" fill="${fill}" fill-opacity="${fillOpacity}" transform="translate(${shift})"/>`;
  });
  return `<text x="${x + 6}" y="${y + 18}" font-size="15" font-family="Nunito">${label}</text>
    <svg x="${x + 4}" y="${y + CELL.label}" width="${CELL.width - 8}" height="${CELL.height}"
      viewBox="${viewBoxOf(picture.box)}">${paths.join('')}</svg>`;
}

const inGroupsOf = <T>(size: number, items: T[]) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

function writeSheets(name: string, rows: Cell[][]) {
  inGroupsOf(ROWS_PER_SHEET, rows).forEach((sheet, index) => {
    const cells = sheet.flatMap((row, y) => row.map((cell, x) => drawCell(cell, x, y)));
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMNS * CELL.width}"
      height="${sheet.length * (CELL.height + CELL.label)}">${cells.join('')}</svg>`;
    const image = new Resvg(svg, {
      background: COLORS.backgroundColor,
      font: {
        loadSystemFonts: false,
        fontFiles: ['node_modules/@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'],
      },
    });
    const file = `${FOLDER}/${name}-${index + 1}.png`;
    writeFileSync(file, image.render().asPng());
    console.log(file);
  });
}

/** Each beat and at least one frame after it, in as many rows as that takes. */
function framesOf(name: string, figure: Figure): Cell[][] {
  const film = createFilm(figure);
  const motion = createMotion(figure);
  const perBeat = Math.max(2, Math.floor(COLUMNS / figure.beats.length));
  const cells = Array.from({ length: figure.beats.length * perBeat }, (_, index) => {
    const beat = index / perBeat;
    const layers = [...film.behind, ...film.layersAt(motion.timeOf(beat)), ...film.inFront];
    return { picture: { box: film.box, layers }, label: index ? `${+beat.toFixed(2)}` : name };
  });
  return inGroupsOf(COLUMNS, cells);
}

const words = process.argv.slice(2).map((word) => word.toLowerCase());
const chosen = catalogue.exercises.flatMap(({ id, name }) => {
  const figure = FIGURES.get(id);
  const isChosen = !words.length || words.some((w) => `${id} ${name}`.toLowerCase().includes(w));
  return figure && isChosen ? [{ name, figure }] : [];
});

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });
writeSheets(
  'frames',
  chosen.flatMap(({ name, figure }) => framesOf(name, figure)),
);
for (const [sheet, draw] of Object.entries({ stills: stillPicture, keys: keyStrip })) {
  const cells = chosen.map(({ name, figure }) => ({ picture: draw(figure), label: name }));
  writeSheets(sheet, inGroupsOf(COLUMNS, cells));
}
for (const { name, figure } of chosen) {
  const faults = findFaults(figure);
  if (faults.length) console.log(`${name}: ${faults.join('; ')}`);
}
