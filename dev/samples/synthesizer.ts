export const SAMPLE_RATE = 44_100;
const STEPS_PER_BAR = 6;
const RING_SECONDS = 1.5;
const WAV_HEADER_BYTES = 44;

/** A melody in 6/8 time. */
export interface Tune {
  tonicHz: number;
  /** The semitones above the tonic of each scale degree. */
  scale: number[];
  stepSec: number;
  /** Bars of six steps, separated by spaces. A digit is a scale degree; `-` holds the note. */
  melody: string;
  /** One scale degree per bar. */
  bass: string;
}

/** A plucked string: higher harmonics are quieter and decay sooner. */
function samplePluck(frequencyHz: number, timeSec: number): number {
  let level = 0;
  for (let harmonic = 1; harmonic <= 5; harmonic++) {
    const phase = 2 * Math.PI * frequencyHz * harmonic * timeSec;
    level += (Math.sin(phase) * Math.exp(-timeSec * (2 + 1.5 * harmonic))) / harmonic;
  }
  return level * Math.min(1, timeSec / 0.004);
}

/** A frame drum: a low tone whose pitch falls as it decays. */
function sampleDrum(timeSec: number): number {
  const cycleCount = 70 * timeSec + 2 * (1 - Math.exp(-timeSec * 40));
  return Math.sin(2 * Math.PI * cycleCount) * Math.exp(-timeSec * 16);
}

function renderNote(sampleNote: (timeSec: number) => number): Float32Array {
  const note = new Float32Array(RING_SECONDS * SAMPLE_RATE);
  return note.map((_level, index) => sampleNote(index / SAMPLE_RATE));
}

const plucksByFrequency = new Map<number, Float32Array>();

function renderPluck(frequencyHz: number): Float32Array {
  const note =
    plucksByFrequency.get(frequencyHz) ??
    renderNote((timeSec) => samplePluck(frequencyHz, timeSec));
  plucksByFrequency.set(frequencyHz, note);
  return note;
}

export function synthesizeTune({ tonicHz, scale, stepSec, melody, bass }: Tune): Int16Array {
  const steps = [...melody.replaceAll(' ', '')];
  const mix = new Float32Array(Math.ceil((steps.length * stepSec + RING_SECONDS) * SAMPLE_RATE));
  const getFrequency = (degree: string) => tonicHz * 2 ** ((scale[Number(degree)] ?? 0) / 12);
  const drum = renderNote(sampleDrum);

  function addNote(stepIndex: number, gain: number, note: Float32Array) {
    const segment = mix.subarray(Math.floor(stepIndex * stepSec * SAMPLE_RATE));
    for (let index = 0; index < note.length; index++) {
      segment[index] = (segment[index] ?? 0) + gain * (note[index] ?? 0);
    }
  }

  steps.forEach((degree, stepIndex) => {
    const beat = stepIndex % STEPS_PER_BAR;
    const bassHz = getFrequency(bass.charAt(Math.floor(stepIndex / STEPS_PER_BAR))) / 2;
    if (degree !== '-') addNote(stepIndex, 0.22, renderPluck(getFrequency(degree)));
    if (beat % 3 === 0) addNote(stepIndex, 0.13, renderPluck(bassHz));
    if (beat === 0 || beat === 4) addNote(stepIndex, beat === 0 ? 0.25 : 0.12, drum);
  });
  return new Int16Array(mix.map((level) => Math.tanh(level) * 32767));
}

/** Wraps 16-bit mono samples in a WAV container. */
export function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * samples.BYTES_PER_ELEMENT, 28);
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}
