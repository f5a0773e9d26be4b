import { readStrip } from '@test/reader/readStrip';
import { getSampleIndex } from '@test/strips/signalAnalysis';

import { findMonitorTrace, MONITOR_RHYTHM_IDS } from './monitorTrace';

const TRACES_PER_RHYTHM = 4;

function readLeadIn(rhythmId, seed) {
  const trace = findMonitorTrace({ rhythmId, seed, durationS: 10, level: 'ward' });
  const samples = trace.samples.slice(0, getSampleIndex(trace.changeMs ?? trace.durationMs));
  return readStrip({ samples, sampleRateHz: trace.sampleRateHz, spikeTimesMs: [] }).rhythmId;
}

test('the blind reader names at least 97% of lead-ins normal sinus', () => {
  const rhythmIds = MONITOR_RHYTHM_IDS.flatMap((rhythmId) =>
    Array(TRACES_PER_RHYTHM).fill(rhythmId),
  );
  const names = rhythmIds.map((rhythmId, seed) => readLeadIn(rhythmId, seed));
  const namedCount = names.filter((name) => name === 'normalSinus').length;
  expect(namedCount / names.length).toBeGreaterThanOrEqual(0.97);
});
