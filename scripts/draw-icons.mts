// Draws the app icon: a volleyball on the dark court, whose seams run out from a play button.
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { PALETTES } from '../src/app/palettes';

const { background, accent, accentFill } = PALETTES.dark;
const THIRD = (2 * Math.PI) / 3;

/** On a square from -1 to 1. */
function drawFloor(pen: SKRSContext2D): void {
  const light = pen.createLinearGradient(0, -1, 0, 1);
  light.addColorStop(0, accentFill);
  light.addColorStop(1, background);
  pen.fillStyle = light;
  pen.fillRect(-1, -1, 2, 2);
}

/** With a radius of 1. */
function drawBall(pen: SKRSContext2D): void {
  Object.assign(pen, {
    fillStyle: accent,
    strokeStyle: background,
    lineWidth: 0.06,
    lineJoin: 'round',
  });
  pen.beginPath();
  pen.arc(0, 0, 1, 0, 2 * Math.PI);
  pen.fill();
  pen.clip();
  for (let panel = 0; panel < 3; panel++) {
    pen.rotate(THIRD);
    pen.save();
    // A panel's stripes run beside one main seam, and end on the next.
    pen.beginPath();
    pen.arc(Math.cos(THIRD), Math.sin(THIRD), 1, 0, 2 * Math.PI);
    pen.clip();
    for (const radius of [1, 1.38, 1.7]) {
      pen.beginPath();
      pen.arc(1, 0, radius, 0, 2 * Math.PI);
      pen.stroke();
    }
    pen.restore();
  }
  Object.assign(pen, { fillStyle: '#FFFFFF', lineWidth: 0.1 });
  pen.beginPath();
  for (const turn of [0, THIRD, -THIRD]) pen.lineTo(0.48 * Math.cos(turn), 0.48 * Math.sin(turn));
  pen.closePath();
  pen.fill();
  pen.stroke();
}

function write(path: string, side: number, { floor = true, radius = 0.7 } = {}): void {
  const canvas = createCanvas(side, side);
  const pen = canvas.getContext('2d');
  pen.setTransform(side / 2, 0, 0, side / 2, side / 2, side / 2);
  if (floor) drawFloor(pen);
  pen.scale(radius, radius);
  drawBall(pen);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, canvas.toBuffer('image/png'));
}

write('assets/icons/icon.png', 1024);
// Android crops an adaptive icon to the middle three fifths.
write('assets/icons/mark.png', 1024, { floor: false, radius: 0.52 });
write('public/icon-512.png', 512);
write('public/icon-192.png', 192);
