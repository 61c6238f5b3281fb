import { Dice } from './dice';
import type { SimulatedMatch } from './match';
import type { SoundCue } from './script/stage';

export interface SampleRange {
  readonly firstSample: number;
  readonly sampleCount: number;
  readonly sampleRate: number;
}

/** How a cue sounds on one court of one match. */
interface Room {
  readonly sampleRate: number;
  readonly whistleHertz: number;
  /** The time in which an echo falls to about a third. */
  readonly echoS: number;
}

/** A sound's level at each moment from its start. It is asked once for every sample, in order. */
type Voice = (timeS: number) => number;

const TURN = 2 * Math.PI;
const LONGEST_CUE_S = 3.5;
const NEIGHBOUR_GAIN = 0.45;
/** Not a whole number of feature steps, so that the repeat leaves no pattern in them. */
const HUM_LOOP_S = 7.37;

/** Noise between two pitches, about as loud at any sample rate. */
function rustle(dice: Dice, sampleRate: number, lowHertz: number, highHertz: number): () => number {
  const [fast, slow] = [highHertz, lowHertz].map((hz) => 1 - Math.exp((-TURN * hz) / sampleRate));
  const gain = Math.sqrt(sampleRate / highHertz);
  let [first, second, below] = [0, 0, 0];
  return () => {
    first += fast! * (dice.within(1) - first);
    second += fast! * (first - second);
    below += slow! * (second - below);
    return (second - below) * gain;
  };
}

/** A trilling or steady tone with a breath in it, which rings on in a hall. */
function whistle(strength: number, dice: Dice, room: Room): [number, Voice] {
  const blowS = 0.2 + 0.7 * strength;
  const [hertz, trillHertz] = [room.whistleHertz * dice.between(0.98, 1.02), dice.between(25, 45)];
  const breath = rustle(dice, room.sampleRate, 2000, 5000);
  return [
    blowS + 3 * room.echoS,
    (t) => {
      const level = Math.min(1, t / 0.03) * Math.exp((-2 * Math.max(0, t - blowS)) / room.echoS);
      const phase = TURN * hertz * t + 2.2 * Math.sin(TURN * trillHertz * t);
      return level * (0.2 * Math.sin(phase) + 0.05 * Math.sin(0.93 * phase) + 0.02 * breath());
    },
  ];
}

/** A slap and the ball's own low note, then the room's echo. */
function thump(strength: number, slap: number, dice: Dice, room: Room): [number, Voice] {
  const hertz = dice.between(110, 220);
  const crack = rustle(dice, room.sampleRate, 300, dice.between(1500, 3500));
  const loudness = strength * dice.between(0.3, 0.55);
  return [
    0.1 + 3 * room.echoS,
    (t) => {
      const fading = slap * Math.exp(-t / 0.012) + 0.12 * Math.exp(-t / room.echoS);
      return loudness * (fading * crack() + 0.6 * Math.exp(-t / 0.03) * Math.sin(TURN * hertz * t));
    },
  ];
}

/** A shoe's short glide in pitch, in the band of a whistle. */
function squeak(strength: number, dice: Dice): [number, Voice] {
  const [lengthS, hertz, glide] = [
    dice.between(0.05, 0.18),
    dice.between(1800, 3600),
    dice.within(3000),
  ];
  return [
    lengthS,
    (t) => {
      const phase = TURN * (hertz + glide * t) * t;
      const level = (0.02 + 0.06 * strength) * Math.sin((Math.PI * t) / lengthS);
      return level * (Math.sin(phase) + 0.4 * Math.sin(2 * phase));
    },
  ];
}

/** A swell of voices, with clapping. */
function cheer(strength: number, dice: Dice, { sampleRate }: Room): [number, Voice] {
  const [voices, hands] = [rustle(dice, sampleRate, 350, 900), rustle(dice, sampleRate, 900, 2500)];
  const clapFade = Math.exp(-1 / (0.008 * sampleRate));
  let clap = 0;
  return [
    LONGEST_CUE_S,
    (t) => {
      clap = dice.chance(22 / sampleRate) ? dice.between(0.3, 1) : clap * clapFade;
      const swell = Math.min(1, t / 0.35) * (1 - t / LONGEST_CUE_S) ** 2;
      return strength * swell * (0.13 * voices() + 0.2 * clap * hands());
    },
  ];
}

const VOICES: Record<
  SoundCue['kind'],
  (strength: number, dice: Dice, room: Room) => [number, Voice]
> = {
  whistle,
  hit: (strength, dice, room) => thump(strength, 1, dice, room),
  bounce: (strength, dice, room) => thump(strength, 0.35, dice, room),
  squeak,
  cheer,
};

/** Ventilation or wind, and the murmur of a crowd. */
function addBackground(
  { scenario }: SimulatedMatch,
  range: SampleRange,
  samples: Float32Array,
): void {
  const { firstSample, sampleRate } = range;
  const dice = new Dice(scenario.seed, 'background');
  const [hum, murmur] = [
    dice.between(0.003, 0.012),
    scenario.crowd ? dice.between(0.006, 0.02) : 0,
  ];
  const [low, voices] = [rustle(dice, sampleRate, 40, 400), rustle(dice, sampleRate, 250, 1400)];
  const loop = Float32Array.from({ length: HUM_LOOP_S * sampleRate }, (_, n) => {
    const phase = (TURN * n) / (HUM_LOOP_S * sampleRate);
    return hum * low() + murmur * voices() * (1 + 0.4 * Math.sin(3 * phase) * Math.sin(17 * phase));
  });
  for (let n = Math.max(0, -firstSample); n < samples.length; n++) {
    samples[n] = loop[(firstSample + n) % loop.length]!;
  }
}

/** Mono sound. A sample is the same whatever range it is asked in; there is silence before zero. */
export function renderSound(match: SimulatedMatch, range: SampleRange): Float32Array {
  const { firstSample, sampleCount, sampleRate } = range;
  const { seed, venue, crowd, sound } = match.scenario;
  const samples = new Float32Array(sampleCount);
  if (!sound) return samples;
  addBackground(match, range, samples);
  match.games.forEach(({ cues }, court) => {
    const whistleHertz = new Dice(seed, `whistle ${court}`).between(3000, 4300);
    const room = { sampleRate, whistleHertz, echoS: venue === 'hall' ? 0.22 : 0.03 };
    cues.forEach(({ kind, timeS, strength }, index) => {
      const start = Math.round(timeS * sampleRate) - firstSample;
      if (timeS < 0 || start >= sampleCount || start < -LONGEST_CUE_S * sampleRate) return;
      const gain = (court > 0 ? NEIGHBOUR_GAIN : 1) * (kind === 'cheer' && !crowd ? 0.25 : 1);
      const [lengthS, voice] = VOICES[kind](strength, new Dice(seed + index, kind + court), room);
      const count = Math.min(lengthS * sampleRate, sampleCount - start);
      for (let n = 0; n < count; n++) {
        const level = gain * voice(n / sampleRate);
        if (start + n >= 0) samples[start + n]! += level;
      }
    });
  });
  return samples.map((level) => level / Math.sqrt(1 + level * level));
}
