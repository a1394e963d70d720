/** Remakes the till's tones in assets/tones/. */
import { writeFileSync } from 'node:fs';
import sum from 'lodash/sum';
import { WaveFile } from 'wavefile';

const SAMPLES_A_SECOND = 22_050;
const PEAK = 0.8 * 2 ** 15;

/** How loud each harmonic is. A phone's speaker plays a low note only through its harmonics. */
const BELL = [1, 0.25, 0.08];
const BUZZ = [1, 0.5, 0.7, 0.3, 0.4, 0.15, 0.2];

// They differ in rhythm and direction as well as pitch, so that they can be told apart over a grinder.
const TONES = {
  stamp: { timbre: BELL, hertz: [1319, 1760], apart: 0.06, rings: 0.14 },
  reward: { timbre: BELL, hertz: [1047, 1319, 1568, 2093], apart: 0.1, rings: 0.32 },
  refusal: { timbre: BUZZ, hertz: [311, 233], apart: 0.2, rings: 0.2 },
  look: { timbre: BELL, hertz: [740], apart: 0, rings: 0.22 },
};

for (const [name, { timbre, hertz, apart, rings }] of Object.entries(TONES)) {
  // A note that starts or stops at full volume clicks.
  const volume = (age: number) =>
    age < 0 || age > rings ? 0 : Math.min(age / 0.004, 1 - age / rings) ** 1.5;
  const note = (pitch: number, age: number) =>
    volume(age) * sum(timbre.map((level, i) => level * Math.sin(2 * Math.PI * pitch * (i + 1) * age)));

  const length = Math.ceil((apart * (hertz.length - 1) + rings) * SAMPLES_A_SECOND);
  const wave = Array.from({ length }, (_, sample) =>
    sum(hertz.map((pitch, i) => note(pitch, sample / SAMPLES_A_SECOND - i * apart))),
  );
  const loudest = Math.max(...wave.map(Math.abs));
  const samples = wave.map((level) => Math.round((level / loudest) * PEAK));

  const file = new WaveFile();
  file.fromScratch(1, SAMPLES_A_SECOND, '16', samples);
  writeFileSync(`assets/tones/${name}.wav`, file.toBuffer());
}
