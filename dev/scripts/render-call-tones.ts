import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** An ffmpeg expression for a bell-like note that begins at `startSec`. */
function buildNote(frequency: number, startSec: number): string {
  const time = `max(t-${startSec},0)`;
  const envelope = `(1-exp(-400*${time}))*exp(-5*${time})`;
  return `0.4*${envelope}*(sin(2*PI*${frequency}*t)+0.25*sin(4*PI*${frequency}*t))`;
}

const MELODY_FREQUENCIES = [587, 698, 880, 784, 698, 784, 880, 1175];
const NOTE_INTERVAL_SEC = 0.1875;

// react-native-incall-manager looks the tones up by these file names.
const TONES = {
  incallmanager_ringtone: MELODY_FREQUENCIES.map((frequency, index) =>
    buildNote(frequency, index * NOTE_INTERVAL_SEC),
  ).join('+'),
  incallmanager_ringback: '0.25*sin(2*PI*425*t)*clip(50*min(t,1-t),0,1)',
};

for (const [name, expression] of Object.entries(TONES)) {
  const outputUrl = new URL(`../../mobile/assets/tones/${name}.mp3`, import.meta.url);
  const input = ['-f', 'lavfi', '-i', `aevalsrc='${expression}':s=22050:d=3.5`];
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...input, '-b:a', '32k', fileURLToPath(outputUrl)]);
}
