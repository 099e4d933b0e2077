import * as fs from 'node:fs';

/** The name becomes an Android resource name, which allows only lower-case letters, digits and underscores. */
const OUTPUT_PATH = 'assets/sounds/timer_done.wav';

/** More than twice the highest partial, 4.7 kHz. */
const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const PEAK_SAMPLE_VALUE = 30_000;

/** The total is 20 s. iOS replaces a notification sound of 30 s or more with its default. */
const PHRASE_SECONDS = 2;
const PHRASE_COUNT = 10;

const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.2;

/** A rising C major arpeggio and two more strikes of its top note, in a range where phone speakers are loud. */
const NOTES = [
  { startSeconds: 0, frequencyHz: 783.99 },
  { startSeconds: 0.14, frequencyHz: 1046.5 },
  { startSeconds: 0.28, frequencyHz: 1318.51 },
  { startSeconds: 0.42, frequencyHz: 1567.98 },
  { startSeconds: 0.84, frequencyHz: 1567.98 },
  { startSeconds: 1.12, frequencyHz: 1567.98 },
];

/** Higher partials decay faster, as in a struck bar. */
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.22 },
  { frequencyRatio: 2, amplitude: 0.4, decaySeconds: 0.12 },
  { frequencyRatio: 3, amplitude: 0.15, decaySeconds: 0.06 },
];

function computeNoteSample(frequencyHz: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;
  let sample = 0;
  for (const { frequencyRatio, amplitude, decaySeconds } of PARTIALS) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSeconds;
    sample += amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
  }
  return sample * Math.min(1, elapsedSeconds / ATTACK_SECONDS);
}

/** The phrase starts and ends at zero, so that it loops without a click. */
function synthesisePhrase(): number[] {
  return Array.from({ length: PHRASE_SECONDS * SAMPLE_RATE_HZ }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    let sample = 0;
    for (const note of NOTES) sample += computeNoteSample(note.frequencyHz, seconds - note.startSeconds);
    return sample * Math.min(1, (PHRASE_SECONDS - seconds) / FADE_OUT_SECONDS);
  });
}

/** Returns `samples` as 16-bit PCM, normalised to `PEAK_SAMPLE_VALUE`. */
function encodePcm(samples: readonly number[]): Buffer {
  const gain = PEAK_SAMPLE_VALUE / Math.max(...samples.map(Math.abs));
  const pcm = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => pcm.writeInt16LE(Math.round(sample * gain), index * BYTES_PER_SAMPLE));
  return pcm;
}

function encodeMonoWav(pcm: Buffer): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}

const phrasePcm = encodePcm(synthesisePhrase());
const wav = encodeMonoWav(Buffer.concat(Array.from({ length: PHRASE_COUNT }, () => phrasePcm)));
fs.writeFileSync(OUTPUT_PATH, wav);
console.log(`Wrote ${OUTPUT_PATH} (${wav.length} bytes)`);
