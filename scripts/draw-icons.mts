// Draws the app icon: a volleyball on the gym floor, whose seams run out from a play button.
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const [FLOOR, PLANK, BOARD, INK, PAINT] = ['#F1DDB8', '#E6CC9E', '#FBF2DF', '#24170D', '#9B1B1E'];
const THIRD = (2 * Math.PI) / 3;

/** On a square from -1 to 1. */
function drawFloor(pen: SKRSContext2D): void {
  pen.fillStyle = FLOOR;
  pen.fillRect(-1, -1, 2, 2);
  pen.fillStyle = PLANK;
  for (let y = -0.75; y < 1; y += 0.25) pen.fillRect(-1, y - 0.008, 2, 0.016);
  pen.fillStyle = PAINT;
  pen.fillRect(-1, 0.25, 2, 0.75);
  pen.fillStyle = INK;
  pen.fillRect(-1, 0.225, 2, 0.05);
}

/** With a radius of 1. */
function drawBall(pen: SKRSContext2D): void {
  Object.assign(pen, { fillStyle: BOARD, strokeStyle: INK, lineWidth: 0.075, lineJoin: 'round' });
  pen.beginPath();
  pen.arc(0, 0, 1, 0, 2 * Math.PI);
  pen.fill();
  pen.stroke();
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
  pen.fillStyle = PAINT;
  pen.beginPath();
  for (const turn of [0, THIRD, -THIRD]) pen.lineTo(0.44 * Math.cos(turn), 0.44 * Math.sin(turn));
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
