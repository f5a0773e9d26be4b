import type { Measurements } from './measureStrip';

/** A pattern of wording, and what must hold of the strip and of the numbers in the text. */
type Claim = [RegExp, (measured: Measurements, figures: number[], text: string) => boolean];

const isClose = (actual, expected, tolerance) => Math.abs(actual - expected) <= tolerance;
const hasNoBeats = ({ strip }) => strip.beats.length === 0;

function isEveryWideBeatEarly({ widthsMs, wideCount, rrMs }) {
  return (
    wideCount > 0 &&
    widthsMs.every(
      (widthMs, index) =>
        widthMs < 120 || (rrMs[index] > 1.5 * rrMs[index - 1] && widthsMs[index + 1] < 120),
    )
  );
}

function hasAtrialRate({ atrialRateBpm, rateBpm }, statedBpm) {
  return statedBpm === atrialRateBpm && statedBpm > rateBpm;
}

function hasRrRange({ shortestRrMs, longestRrMs }, [shortestMs, longestMs]) {
  return shortestMs === shortestRrMs && longestMs === longestRrMs;
}

function hasInvertedPWaves({ strip, uprightCount }, isPositioned) {
  const innerBeats = strip.beats.slice(1, -1);
  return (
    uprightCount === 0 &&
    innerBeats.every(({ qrs }) => strip.pWaves.some((pWave) => isPositioned(pWave, qrs)))
  );
}

const RATE_CLAIMS: Claim[] = [
  [
    /^The rate here is/,
    (measured, [rateBpm, boxCount]) =>
      rateBpm === measured.rateBpm &&
      measured.rrMs.every((rrMs) => isClose(rrMs, boxCount * 200, 70)),
  ],
  [
    /^The rate here averages/,
    (measured, [rateBpm, count, estimateBpm]) =>
      rateBpm === measured.rateBpm &&
      count === measured.strip.beats.filter((beat) => beat.peakMs < 6000).length &&
      estimateBpm === count * 10,
  ],
  [/no beats to count/, hasNoBeats],
];

const REGULARITY_CLAIMS: Claim[] = [
  [/evenly spaced/, ({ rrMs }, [typicalMs]) => rrMs.every((ms) => isClose(ms, typicalMs, 40))],
  [
    /^The R-R here varies/,
    (measured, figures) => hasRrRange(measured, figures) && figures[1] - figures[0] >= 120,
  ],
  [
    /beats? (here comes|come) early/,
    (measured, figures) =>
      isEveryWideBeatEarly(measured) &&
      hasRrRange(measured, figures.slice(-2)) &&
      measured.wideCount === (figures.length === 3 ? figures[0] : 1),
  ],
  [
    /come in groups of/,
    ({ strip, longestRrMs }, [beatCount, pauseMs]) => {
      const pattern = strip.pWaves.map((p) => (p.conduction === 'blocked' ? ' ' : 'c')).join('');
      const groupSizes = pattern.split(' ').map((group) => group.length);
      return beatCount === Math.max(...groupSizes) && pauseMs === longestRrMs;
    },
  ],
  [
    /swings up and down|chaotic waves/,
    (measured) => hasNoBeats(measured) && measured.isOscillating,
  ],
  [/only drifts|drifting line/, (measured) => hasNoBeats(measured) && !measured.isOscillating],
];

const P_WAVE_CLAIMS: Claim[] = [
  [
    /^One upright P wave leads every QRS/,
    ({ strip, prsMs, uprightCount, blockedCount }) =>
      prsMs.length === strip.beats.length &&
      blockedCount === 0 &&
      [0, 1].includes(uprightCount - strip.beats.length),
  ],
  [
    /leads every beat that comes on time/,
    (measured) =>
      isEveryWideBeatEarly(measured) &&
      measured.blockedCount === 0 &&
      measured.prsMs.length === measured.widthsMs.length - measured.wideCount,
  ],
  [
    /^Upright P waves come regularly/,
    (measured, [atrialBpm, blockedCount, pWaveCount]) =>
      hasAtrialRate(measured, atrialBpm) &&
      blockedCount > 0 &&
      blockedCount === measured.blockedCount &&
      pWaveCount === measured.uprightCount,
  ],
  [
    /P waves march at/,
    (measured, [pWaveCount, atrialBpm, beatCount]) =>
      pWaveCount === measured.uprightCount &&
      hasAtrialRate(measured, atrialBpm) &&
      beatCount === measured.strip.beats.length &&
      measured.isRegular,
  ],
  [
    /dip just before/,
    (measured) => hasInvertedPWaves(measured, (p, qrs) => isClose(qrs.onsetMs - p.endMs, 30, 30)),
  ],
  [
    /dip just after/,
    (measured) => hasInvertedPWaves(measured, (p, qrs) => isClose(p.onsetMs - qrs.endMs, 40, 40)),
  ],
  [
    /downward teeth/,
    (measured, [atrialBpm, ratio]) =>
      measured.strip.flutterWaves.length > 0 &&
      hasAtrialRate(measured, atrialBpm) &&
      isClose(atrialBpm / ratio, measured.rateBpm, 2),
  ],
  [
    /baseline quivers/,
    ({ strip }, _, text) =>
      strip.pWaves.length === 0 && text.includes(`${strip.fibrillation} waves`),
  ],
  [
    /^No (atrial|P) waves can be/,
    (measured) =>
      measured.atrialRateBpm === 0 ||
      hasInvertedPWaves(measured, (p, qrs) => isClose(p.endMs, qrs.endMs, 30)),
  ],
  [
    /large waves are the QRS/,
    ({ wideCount, widthsMs }) => wideCount > 0 && wideCount === widthsMs.length,
  ],
];

const PR_CLAIMS: Claim[] = [
  [
    /^The PR here is/,
    ({ prsMs }, [prMs, boxCount]) =>
      new Set(prsMs).size === 1 && prsMs[0] === prMs && isClose(boxCount * 40, prMs, 10),
  ],
  [/shorter than normal/, (_, [prMs]) => prMs < 120],
  [/a normal length/, (_, [prMs]) => prMs >= 120 && prMs <= 200],
  [/too long/, (_, [prMs]) => prMs > 200],
  [
    /^The PR here grows/,
    ({ prsMs }, figures) =>
      prsMs.join().includes(figures.join()) &&
      figures.slice(1, -1).every((prMs, index) => prMs > figures[index]) &&
      figures.at(-1) === figures[0],
  ],
  [
    /gap from P to QRS wanders/,
    ({ pToQrsMs }, _, text) =>
      text.includes(`(${pToQrsMs.slice(0, 4).join(', ')} ms)`) &&
      Math.max(...pToQrsMs) - Math.min(...pToQrsMs) > 100,
  ],
  [
    /no PR to measure/,
    ({ uprightCount, prsMs }) => uprightCount === 0 && !(Math.min(...prsMs) < 200),
  ],
];

const QRS_CLAIMS: Claim[] = [
  [
    /complexes of one shape/,
    ({ widthsMs }, [count, widthMs, boxCount], text) =>
      count === widthsMs.length &&
      widthsMs.every((ms) => ms === widthMs) &&
      isClose(boxCount * 40, widthMs, 10) &&
      text.includes(widthMs < 120 ? 'is narrow' : 'is wide'),
  ],
  [
    /^Most beats here are narrow/,
    (measured, [narrowMs, wideMs]) =>
      isEveryWideBeatEarly(measured) &&
      measured.wideCount < measured.widthsMs.length / 2 &&
      narrowMs === Math.min(...measured.widthsMs) &&
      wideMs === Math.max(...measured.widthsMs),
  ],
];

const CLAIMS = [RATE_CLAIMS, REGULARITY_CLAIMS, P_WAVE_CLAIMS, PR_CLAIMS, QRS_CLAIMS].flat();

/** False also for wording that no claim covers, so new wording needs its own check. */
export function isEvidenceTrue(measured: Measurements, text: string): boolean {
  const figures = (text.match(/\d+(\.\d+)?/g) ?? []).map(Number);
  const claims = CLAIMS.filter(([pattern]) => pattern.test(text));
  return claims.length > 0 && claims.every(([, isTrue]) => isTrue(measured, figures, text));
}
