import type { Pathway, Site } from './heartEvents';
import type { HeartTimeline } from './heartTimeline';

const KNOWN_SITES: readonly Site[] = ['sinus', 'junctionalFocus', 'paced', 'ventricularLead'];

function getFocusCaveat({ firings, blocks }: HeartTimeline): string | false {
  const isBlockLocatedByEscape = blocks.some(
    ({ site, endMs }) => endMs === Infinity && site !== 'eitherLevel',
  );
  if (isBlockLocatedByEscape) {
    return 'The block and the escape pacemaker are in typical places, which one lead cannot prove.';
  }
  return (
    firings.some(({ site }) => !KNOWN_SITES.includes(site)) &&
    'One lead cannot place a focus exactly, so its position is an example.'
  );
}

/** Where the picture shows more, or less, than its strip can tell. */
export function listHeartCaveats(timeline: HeartTimeline): string[] {
  const { impulses, atriaUnknownFromMs } = timeline;
  const hasPathway = (name: Pathway): boolean => impulses.some(({ pathway }) => pathway === name);
  return [
    getFocusCaveat(timeline),
    hasPathway('accessory') && 'One lead cannot place the pathway, so its position is an example.',
    hasPathway('slowPathway') &&
      'One lead cannot prove the loop. This is AVNRT, the commonest; AVRT returns by an accessory pathway.',
    Number.isFinite(atriaUnknownFromMs) && 'Grey atria mean that the strip does not show them.',
  ].filter((caveat) => caveat !== false);
}
