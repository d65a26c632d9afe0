// Synthesizes the reminder tones in apps/mobile/assets/tones. Run: npx tsx dev/generate-tones.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Tone, TONES } from '@fernday/core/constants';
import { sumBy } from 'es-toolkit';

import { ALARM_DURATION_SEC, getToneFileName } from '@/lib/platform/notifications/tones';

type TonePartial = { frequencyRatio: number; gain: number; decaySec: number };
type Note = { startSec: number; frequencyHz: number };
type ToneDesign = { durationSec: number; partials: TonePartial[]; notes: Note[] };

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/assets/tones');
/** Every partial must stay below half this rate. */
const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE_BYTES = 44;
const PEAK_AMPLITUDE = 30_000;
const ATTACK_SEC = 0.005;
const RELEASE_SEC = 0.15;
/** An alarm starts at these volumes, then repeats at full volume. */
const ALARM_INTRO_GAINS = [0.6, 0.8];

function createNotes(intervalSec: number, frequenciesHz: number[]): Note[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    startSec: index * intervalSec,
    frequencyHz,
  }));
}

const DESIGNS: Record<Tone, ToneDesign> = {
  chime: {
    durationSec: 1.6,
    notes: createNotes(0.18, [784, 988, 1319]),
    partials: [
      { frequencyRatio: 1, gain: 1, decaySec: 0.35 },
      { frequencyRatio: 2.76, gain: 0.2, decaySec: 0.12 },
    ],
  },
  marimba: {
    durationSec: 1.4,
    notes: createNotes(0.14, [523, 659, 784, 659, 1047]),
    partials: [
      { frequencyRatio: 1, gain: 1, decaySec: 0.14 },
      { frequencyRatio: 4, gain: 0.35, decaySec: 0.03 },
    ],
  },
  bell: {
    durationSec: 2,
    notes: createNotes(0.55, [880, 698]),
    partials: [
      { frequencyRatio: 0.5, gain: 0.3, decaySec: 0.6 },
      { frequencyRatio: 1, gain: 1, decaySec: 0.45 },
      { frequencyRatio: 2, gain: 0.5, decaySec: 0.3 },
      { frequencyRatio: 2.4, gain: 0.3, decaySec: 0.2 },
      { frequencyRatio: 4.2, gain: 0.15, decaySec: 0.08 },
    ],
  },
  pulse: {
    durationSec: 1.1,
    notes: createNotes(0.15, [1047, 1047, 1047, 1047]),
    partials: [
      { frequencyRatio: 1, gain: 1, decaySec: 0.05 },
      { frequencyRatio: 3, gain: 0.3, decaySec: 0.04 },
    ],
  },
};

function getNoteSample(note: Note, partials: TonePartial[], timeSec: number): number {
  const elapsedSec = timeSec - note.startSec;
  if (elapsedSec < 0) return 0;

  const phase = 2 * Math.PI * note.frequencyHz * elapsedSec;
  const sample = sumBy(
    partials,
    ({ frequencyRatio, gain, decaySec }) =>
      gain * Math.exp(-elapsedSec / decaySec) * Math.sin(phase * frequencyRatio),
  );
  return sample * Math.min(1, elapsedSec / ATTACK_SEC);
}

/** Returns samples normalized to the range -1 to 1. */
function synthesizeTone({ durationSec, notes, partials }: ToneDesign): number[] {
  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const releaseGain = Math.min(1, (durationSec - timeSec) / RELEASE_SEC);
    return releaseGain * sumBy(notes, (note) => getNoteSample(note, partials, timeSec));
  });
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample / peak);
}

function createAlarmSamples(samples: number[]): number[] {
  const repeatCount = Math.floor((ALARM_DURATION_SEC * SAMPLE_RATE_HZ) / samples.length);
  const gains = Array.from({ length: repeatCount }, (_, index) => ALARM_INTRO_GAINS[index] ?? 1);
  return gains.flatMap((gain) => samples.map((sample) => sample * gain));
}

/** Encodes 16-bit mono linear PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const file = Buffer.alloc(HEADER_SIZE_BYTES + samples.length * BYTES_PER_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // Linear PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_SIZE_BYTES, 40);
  samples.forEach((sample, index) => {
    const offset = HEADER_SIZE_BYTES + index * BYTES_PER_SAMPLE;
    file.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), offset);
  });
  return file;
}

function writeWav(fileName: string, samples: number[]): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(samples));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const tone of TONES) {
  const samples = synthesizeTone(DESIGNS[tone]);
  writeWav(getToneFileName({ tone, isAlarm: false }), samples);
  writeWav(getToneFileName({ tone, isAlarm: true }), createAlarmSamples(samples));
}
