import type { BadgeId } from '@/progress/badges';

export const BADGE_TEXT = {
  firstSession: { name: 'First beat', icon: 'heart', requirement: 'Finish any session' },
  perfectQuiz: {
    name: 'Clean sheet',
    icon: 'star',
    requirement: 'Score 10 in a Rhythm Quiz on the Core 15 or more',
  },
  tenInARow: { name: 'In rhythm', icon: 'pulse', requirement: 'Name 10 strips in a row' },
  twentyFiveInARow: {
    name: 'Marching out',
    icon: 'footsteps',
    requirement: 'Name 25 strips in a row',
  },
  allRhythms: { name: 'Full set', icon: 'albums', requirement: 'Name every Core 15 rhythm' },
  allBlocks: { name: 'Block buster', icon: 'cube', requirement: 'Name each Core 15 block 5 times' },
  arrestRhythms: {
    name: 'Crash call',
    icon: 'medkit',
    requirement: 'Name VT, VF and asystole 5 times each',
  },
  speedTen: {
    name: 'Rapid response',
    icon: 'flash',
    requirement: 'Score 10 in a Speed Round on the Core 15 or more',
  },
  bothRateMethods: {
    name: 'Box counter',
    icon: 'speedometer',
    requirement: 'Get 10 rates right by each method',
  },
  perfectAbg: { name: 'Acid test', icon: 'flask', requirement: 'Score 10 in an ABG Quiz' },
  mockPass: {
    name: 'Exam ready',
    icon: 'school',
    requirement: 'Score 85% in a Mock Exam, with no lethal miss',
  },
  fiveDailies: { name: 'Daily rounds', icon: 'calendar', requirement: 'Finish 5 Daily Challenges' },
  sevenDayStreak: {
    name: 'Regularly regular',
    icon: 'flame',
    requirement: 'Study 7 days in a row',
  },
  tenMissesResolved: {
    name: 'Second opinion',
    icon: 'refresh-circle',
    requirement: 'Resolve 10 misses',
  },
} as const satisfies Record<BadgeId, { name: string; icon: string; requirement: string }>;
