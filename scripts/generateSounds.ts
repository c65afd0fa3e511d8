import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { WaveFile } from "wavefile";
import type { AlertLevel } from "@/types/alerts";

interface Note {
  startS: number;
  durationS: number;
  frequencyHz: number;
  /** Exponential decay of the amplitude; 0 sustains the note. */
  decayPerS: number;
}

interface Sound {
  notes: Note[];
  /** The amplitude of each harmonic, from the fundamental. */
  harmonics: number[];
  peakAmplitude: number;
}

const OUTPUT_DIRECTORY = "assets/sounds";
const SAMPLE_RATE_HZ = 22_050;
const MAX_SAMPLE_VALUE = 32_767;
/** A Bluetooth headset drops the start of a sound while its link resumes. */
const LEADING_SILENCE_S = 0.15;
/** Prevents a click at either end of a note. */
const FADE_DURATION_S = 0.008;

/** Both sounds lie between 600 and 4,000 Hz: above engine noise, and within a headset's band. */
const SOUNDS: Record<AlertLevel, Sound> = {
  // Six fast pulses that alternate between two pitches.
  warning: {
    notes: Array.from({ length: 6 }, (_, index) => ({
      startS: index * 0.17,
      durationS: 0.13,
      frequencyHz: index % 2 === 0 ? 1320 : 990,
      decayPerS: 0,
    })),
    harmonics: [1, 0.35, 0.45],
    peakAmplitude: 0.95,
  },
  // One bell-like chime of two descending notes.
  caution: {
    notes: [
      { startS: 0, durationS: 1, frequencyHz: 784, decayPerS: 5 },
      { startS: 0.28, durationS: 1, frequencyHz: 622, decayPerS: 4 },
    ],
    harmonics: [1, 0.4, 0.12],
    peakAmplitude: 0.85,
  },
};

function sampleNote(note: Note, harmonics: number[], timeS: number): number {
  const noteTimeS = timeS - note.startS;
  const fade = Math.min(noteTimeS, note.durationS - noteTimeS, FADE_DURATION_S) / FADE_DURATION_S;
  const phaseRad = 2 * Math.PI * note.frequencyHz * noteTimeS;
  const wave = harmonics.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phaseRad),
    0
  );
  return wave * Math.max(fade, 0) * Math.exp(-note.decayPerS * Math.max(noteTimeS, 0));
}

function synthesizeSamples({ notes, harmonics, peakAmplitude }: Sound): number[] {
  const endS = LEADING_SILENCE_S + Math.max(...notes.map((note) => note.startS + note.durationS));
  const samples = Array.from({ length: Math.ceil(endS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ - LEADING_SILENCE_S;
    return notes.reduce((sum, note) => sum + sampleNote(note, harmonics, timeS), 0);
  });
  const gain = (peakAmplitude * MAX_SAMPLE_VALUE) / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => Math.round(sample * gain));
}

for (const [level, sound] of Object.entries(SOUNDS)) {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, "16", synthesizeSamples(sound));
  writeFileSync(join(OUTPUT_DIRECTORY, `${level}.wav`), file.toBuffer());
}
