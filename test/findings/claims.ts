import { getDifferences, getRange } from '@test/strips/statistics';
import { sliceWholeGroups } from '@test/strips/wholeGroups';

import { getRateBpm, type Measurements } from './measureStrip';
import * as facts from './stripFacts';

const { isClose } = facts;

/** A sentence, and what must hold of the strip and of the numbers in the sentence. */
type Claim = [RegExp, (measured: Measurements, figures: number[], sentence: string) => boolean];

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const NUMBER_PATTERN = new RegExp(`\\d+(?:\\.\\d+)?|\\b(?:${NUMBER_WORDS.join('|')})\\b`, 'gi');

/** Every number in `text`, whether in digits or in words. */
function listFigures(text: string) {
  return (text.match(NUMBER_PATTERN) ?? []).map((token) =>
    /\d/.test(token) ? Number(token) : NUMBER_WORDS.indexOf(token.toLowerCase()),
  );
}

function isMeanRate(measured, statedBpm) {
  const { rrMs } = measured;
  return statedBpm === getRateBpm(facts.hasDroppedBeats(measured) ? sliceWholeGroups(rrMs) : rrMs);
}

const hasRrRange = ({ shortestRrMs, longestRrMs }, [shortestMs, longestMs]) =>
  shortestMs === shortestRrMs && longestMs === longestRrMs;
const hasRegularAtria = ({ atrialRateBpm, atrialGapsMs }, [statedBpm]) =>
  statedBpm === atrialRateBpm && getRange(atrialGapsMs) <= 95;
const hasSteadySpikes = ({ spikes }, statedBpm) =>
  getRateBpm(spikes.gapsMs) === statedBpm && getRange(spikes.gapsMs) < 10;
const haveWidth = (beats, widthMs) =>
  beats.length > 0 && beats.every((beat) => isClose(beat.widthMs, widthMs, 1));

function isBoxCount(durationMs, boxCount, sentence) {
  const errorMs = durationMs - 40 * boxCount;
  if (sentence.includes('just under')) return errorMs < 0 && errorMs >= -10;
  return sentence.includes('just over') ? errorMs > 0 && errorMs <= 10 : Math.abs(errorMs) <= 10;
}

function hasPauses(measured, [count, longestMs]) {
  return facts.listPausesMs(measured).length === count && longestMs === measured.longestRrMs;
}

function hasEarlyBeats({ earlyBeats }, [count, couplingMs]) {
  const shortestMs = Math.min(...earlyBeats.map(({ rrBeforeMs }) => rrBeforeMs));
  return earlyBeats.length === count && Math.round(shortestMs) === couplingMs;
}

const RATE_CLAIMS: Claim[] = [
  [
    /^The rate here is \d+ bpm: the complexes are about/,
    ({ rateBpm, rrMs }, [statedBpm, boxCount]) =>
      statedBpm === rateBpm && rrMs.every((intervalMs) => isClose(intervalMs, boxCount * 200, 90)),
  ],
  [/^The rate here averages/, (measured, [statedBpm]) => isMeanRate(measured, statedBpm)],
  [
    /in the fast part/,
    ({ run }, [, runBpm]) =>
      runBpm > 100 && runBpm === getRateBpm(getDifferences(run.map(({ peakMs }) => peakMs))),
  ],
  [
    /^Counting the/,
    ({ beats }, [count, , estimateBpm]) =>
      count === beats.filter(({ peakMs }) => peakMs < 6000).length && estimateBpm === count * 10,
  ],
  [/no beats to count|^There are no beats here/, facts.hasNoBeats],
  [/sharp peaks|^The burst of extra waves hides/, facts.hasArtifact],
];

const REGULARITY_CLAIMS: Claim[] = [
  [/^The beats here are evenly spaced\.$/, facts.isRegular],
  [
    /^Every R-R is close to/,
    ({ rrMs }, [typicalMs]) => rrMs.every((intervalMs) => isClose(intervalMs, typicalMs, 53)),
  ],
  [/slow down smoothly/, facts.variesSmoothly],
  [
    /^The R-R (ranges|here varies) from/,
    (measured, figures) => hasRrRange(measured, figures) && !measured.isRegular,
  ],
  [
    /close to a multiple of/,
    ({ rrMs }, [stepMs]) =>
      rrMs.every((intervalMs) => isClose(intervalMs, stepMs * Math.round(intervalMs / stepMs), 45)),
  ],
  [/beats? here comes? early/, hasEarlyBeats],
  [
    /^The rest keep a steady rhythm/,
    ({ beats, earlyBeats, rrMs }) =>
      getRange(
        rrMs.filter(
          (_, index) =>
            !earlyBeats.includes(beats[index]) && !earlyBeats.includes(beats[index + 1]),
        ),
      ) <= 95,
  ],
  [/^A run of \w+ fast beats/, ({ run }, [count]) => count >= 3 && run.length === count],
  [/^It stops by itself/, ({ run, beats }) => run.at(-1) !== beats.at(-1)],
  [/^It is still going/, ({ run, strip }) => run.at(-1).peakMs > strip.durationS * 1000 - 500],
  [
    /come in groups/,
    (measured, figures) => facts.hasDroppedBeats(measured) && hasPauses(measured, figures),
  ],
  [
    /evenly spaced, apart from/,
    (measured, figures) =>
      hasPauses(measured, figures) &&
      getRange(
        measured.rrMs.filter((intervalMs) => !facts.listPausesMs(measured).includes(intervalMs)),
      ) <= 95,
  ],
  [/^No beat comes early/, facts.hasNoEarlyBeats],
  [/swings up and down|only chaotic waves/, ({ isOscillating }) => isOscillating],
  [
    /^Only small, evenly spaced waves|at all, only P waves|^Not one is followed by a QRS/,
    (measured) => facts.hasNoBeats(measured) && measured.uprightCount > 3,
  ],
  [
    /almost flat|^It drifts|drifting line/,
    (measured) =>
      facts.hasNoBeats(measured) && measured.uprightCount === 0 && !measured.isOscillating,
  ],
];

const P_WAVE_CLAIMS: Claim[] = [
  [
    /^One upright P wave leads every QRS|^All have the same shape/,
    (measured) => facts.hasOneUprightPPerQrs(measured) && !facts.hasArtifact(measured),
  ],
  [
    /^The pause is empty/,
    (measured) => facts.listPausesMs(measured).length > 0 && measured.blockedCount === 0,
  ],
  [/^Where the trace is clean/, facts.hasOneUprightPPerQrs],
  [/leads every beat that comes on time/, facts.hasUprightPBeforeRegularBeats],
  [
    /^None leads/,
    ({ earlyBeats }) => earlyBeats.length > 0 && earlyBeats.every(({ leadingP }) => !leadingP),
  ],
  [/^A (distinct )?P wave leads every (beat|QRS) here/, facts.hasPBeforeEveryQrs],
  [
    /P wave is early too/,
    ({ earlyBeats }, _, sentence) =>
      earlyBeats.every(
        ({ leadingP: { focus, polarity } }) =>
          focus !== 'sinus' && polarity === (sentence.match(/inverted|biphasic/)?.[0] ?? 'upright'),
      ),
  ],
  [
    /starts (only )?\d+ ms before its QRS/,
    ({ earlyBeats }, [prMs], sentence) =>
      earlyBeats.every(({ gapMs }) => isClose(gapMs, prMs, 10)) &&
      sentence.includes('only') === prMs < 120,
  ],
  [
    /P wave is inverted, and starts/,
    ({ earlyBeats }) => earlyBeats.every(({ leadingP }) => leadingP?.polarity === 'inverted'),
  ],
  [
    /P wave is inverted, and comes just after/,
    ({ earlyBeats }) =>
      earlyBeats.length > 0 && earlyBeats.every((beat) => beat.hasVisibleTrailingP),
  ],
  [
    /but in \w+ shapes/,
    ({ pShapeCount }, [count], sentence) =>
      count >= 3 &&
      count === pShapeCount &&
      new Set(sentence.match(/\((.*)\)/)[1].split(', ')).size === count,
  ],
  [
    /^No one shape sets the rhythm/,
    ({ strip: { pWaves } }) =>
      pWaves.every(
        ({ focus }) => pWaves.filter((p) => p.focus === focus).length <= 0.6 * pWaves.length,
      ),
  ],
  [
    /^Upright P waves come regularly/,
    (measured, figures) => measured.uprightCount > 0 && hasRegularAtria(measured, figures),
  ],
  [
    /^Most conduct, but/,
    ({ blockedCount, unconductedCount, uprightCount }, [count, totalCount]) =>
      count > 0 &&
      count >= blockedCount &&
      count <= unconductedCount &&
      totalCount === uprightCount &&
      count < totalCount / 2,
  ],
  [/^Every second one is followed by a QRS/, facts.hasTwoPWavesPerQrs],
  [/outnumber the complexes/, ({ uprightCount, beats }) => uprightCount > beats.length],
  [
    /dip just before each QRS/,
    ({ innerBeats }) =>
      innerBeats.every(({ leadingP, gapMs }) => leadingP?.polarity === 'inverted' && gapMs < 120),
  ],
  [
    /dip just after each QRS/,
    ({ innerBeats }) => innerBeats.every((beat) => beat.hasVisibleTrailingP),
  ],
  [
    /sawtooth waves repeat/,
    (measured, figures) => facts.hasFlutterWaves(measured) && hasRegularAtria(measured, figures),
  ],
  [
    /^There are .* for each QRS/,
    ({ rrMs, atrialGapsMs }, ratios) =>
      [...new Set(rrMs.map((intervalMs) => Math.round(intervalMs / atrialGapsMs[0])))]
        .sort()
        .join() === ratios.join(),
  ],
  [/no true P waves|^No P waves can be/, facts.hasNoVisiblePWaves],
  [
    /baseline quivers/,
    ({ strip }, _, sentence) => sentence.includes(`${strip.fibrillation} waves`),
  ],
  [/large waves are the QRS/, facts.isWide],
  [/^The wave after each QRS is its T wave/, facts.isNarrow],
  [
    /paper ends before its QRS/,
    ({ beats, prsMs, strip: { pWaves, durationS } }) =>
      pWaves.at(-1).onsetMs > beats.at(-1).peakMs &&
      pWaves.at(-1).onsetMs + Math.max(...prsMs) + 150 > durationS * 1000,
  ],
];

const PR_CLAIMS: Claim[] = [
  [
    /PR here is \d+ ms/,
    (measured, [prMs, boxCount], sentence) =>
      facts.hasConstantPr(prMs - 10, prMs + 10)(measured) && isBoxCount(prMs, boxCount, sentence),
  ],
  [/shorter than normal/, facts.hasConstantPr(0, 119)],
  [/a normal length/, facts.hasConstantPr(120, 200)],
  [/it is prolonged/, facts.hasConstantPr(201, Infinity)],
  [
    /^The PR here grows/,
    ({ prsMs }, figures) =>
      figures.length > 1 &&
      prsMs.join().includes(figures.join()) &&
      getDifferences(figures).every((gainMs) => gainMs > 0),
  ],
  [
    /^After the pause it is back to/,
    ({ prsMs }, [statedMs]) =>
      prsMs.some((prMs, index) => prMs === statedMs && prsMs[index - 1] > prMs),
  ],
  [
    /^The PR here varies/,
    ({ prsMs }, [minMs, maxMs]) =>
      minMs < maxMs && minMs === Math.min(...prsMs) && maxMs === Math.max(...prsMs),
  ],
  [
    /^Each shape of P wave has its own/,
    ({ innerBeats, pShapeCount }) =>
      new Set(innerBeats.map(({ leadingP, gapMs }) => `${leadingP?.focus} ${gapMs}`)).size <=
      pShapeCount,
  ],
  [
    /gap from P to QRS keeps changing/,
    ({ pToQrsMs, isDissociated }, figures) =>
      isDissociated && figures.join() === pToQrsMs.slice(0, 4).join(),
  ],
  [/no PR to measure/, ({ innerBeats }) => innerBeats.every(({ leadingP }) => !leadingP)],
];

const QRS_CLAIMS: Claim[] = [
  [
    /^Every QRS here has the same shape/,
    ({ beats }, [widthMs, boxCount], sentence) =>
      haveWidth(beats, widthMs) &&
      isBoxCount(widthMs, boxCount, sentence) &&
      sentence.includes(widthMs < 120 ? 'is narrow' : 'is wide'),
  ],
  [/called a delta wave/, facts.hasDeltaWaves],
  [
    /^The (regular|first) beats here are narrow/,
    ({ regularBeats }, [widthMs]) => widthMs < 120 && haveWidth(regularBeats, widthMs),
  ],
  [
    /^(Only the|The one) early beats? (is|are) wide/,
    (measured, _, sentence) =>
      facts.areOnlyEarlyBeatsWide(measured) &&
      sentence.includes(`${Math.max(...measured.widthsMs)} ms`) &&
      sentence.includes('The one') === (measured.wideCount === 1),
  ],
  [/each comes alone/, ({ run }) => run.length === 1],
  [/no more than two come in a row/, ({ run }) => run.length === 2],
  [
    /wide beats in a row, all of one shape/,
    ({ run, isTwisting }, [count, , widthMs]) =>
      count >= 3 &&
      run.length === count &&
      widthMs >= 120 &&
      haveWidth(run, widthMs) &&
      !isTwisting,
  ],
  [
    /swell, shrink and flip over/,
    (measured) => measured.isTwisting && facts.areOnlyEarlyBeatsWide(measured),
  ],
];

const PACING_CLAIMS: Claim[] = [
  [/no pacing spike anywhere|^A spike is a thin/, facts.hasNoSpikes],
  [
    /which starts its P wave|^The QRS follows by itself/,
    facts.isPacedIn({ atrium: true, ventricle: false }),
  ],
  [
    /which starts its QRS|^No spike stands alone/,
    facts.isPacedIn({ atrium: false, ventricle: true }),
  ],
  [
    /two pacing spikes/,
    ({ spikes }, [, delayMs]) => isClose(Math.min(...spikes.gapsMs), delayMs, 1),
  ],
  [/^The first starts the P wave/, facts.isPacedIn({ atrium: true, ventricle: true })],
  [
    /^Pacing spikes come on time/,
    (measured, [rateBpm, count, totalCount]) =>
      hasSteadySpikes(measured, rateBpm) &&
      count > 0 &&
      count === measured.spikes.loneCount &&
      totalCount === measured.spikes.count,
  ],
  [/^Pacing spikes keep coming/, (measured, [rateBpm]) => hasSteadySpikes(measured, rateBpm)],
  [
    /^Those that land in a beat/,
    ({ spikes, beats }) =>
      spikes.inBeatCount > 0 && spikes.loneCount === 0 && beats.some(({ isPaced }) => isPaced),
  ],
];

const CLAIMS = [
  RATE_CLAIMS,
  REGULARITY_CLAIMS,
  P_WAVE_CLAIMS,
  PR_CLAIMS,
  QRS_CLAIMS,
  PACING_CLAIMS,
].flat();

/** Includes any sentence that no claim covers, so new wording needs its own check. */
export function listFalseSentences(measured: Measurements, text: string) {
  return text.split(/(?<=\.) /).filter((sentence) => {
    const claims = CLAIMS.filter(([pattern]) => pattern.test(sentence));
    return (
      claims.length === 0 ||
      claims.some(([, isTrue]) => !isTrue(measured, listFigures(sentence), sentence))
    );
  });
}
