import type { GoalDefinition } from '../definitions';
import { ON_TRACK_GOALS } from './onTrackGoals';

export const SAMPLE_GOALS = [
  ...ON_TRACK_GOALS,
  // Behind aim.
  {
    key: 'minaHelp',
    studentKey: 'mina',
    text: 'Asks for help with a full sentence',
    area: 'communication',
    subject: 'Math',
    daysUntilTarget: 49,
    levels: [1, 1, 1, 2, 2, 2, 1],
    comments: { 3: 'Used the help card after I pointed to it', 6: 'Tired after the fire drill' },
  },
  // Review teaching.
  {
    key: 'theoBlends',
    studentKey: 'theo',
    text: 'Reads words with beginning blends',
    area: 'academic',
    subject: 'Reading',
    daysUntilTarget: 21,
    levels: [1, 1, 2, 2, 1, 1, 0, 1, 1, 1],
    comments: { 6: 'Left the table twice', 9: 'Still drops the second sound in “stop”' },
  },
  // Ready to mark achieved.
  {
    key: 'theoTurns',
    studentKey: 'theo',
    text: 'Takes turns in a game with two peers',
    area: 'social',
    subject: 'Social skills',
    daysUntilTarget: 28,
    levels: [2, 2, 3, 3, 4, 3, 4],
    comments: { 6: 'Passed the dice without a reminder all game' },
  },
  // Past its target date.
  {
    key: 'owenSentence',
    studentKey: 'owen',
    text: 'Writes a sentence with a capital and a period',
    area: 'academic',
    subject: 'Writing',
    daysUntilTarget: -7,
    levels: [1, 2, 2, 3, 3, 3],
    comments: { 5: 'Needs one reminder for the period' },
  },
  // Not scored for more than 14 days.
  {
    key: 'avaScissors',
    studentKey: 'ava',
    text: 'Cuts along a curved line',
    area: 'motor',
    subject: 'Art',
    daysUntilTarget: 56,
    levels: [1, 1, 2, 2],
    unscoredDayCount: 16,
  },
  // No evaluations.
  {
    key: 'avaGreeting',
    studentKey: 'ava',
    text: 'Greets a classmate by name',
    area: 'social',
    subject: 'Social skills',
    daysUntilTarget: 63,
    levels: [],
  },
  {
    key: 'minaSightWords',
    studentKey: 'mina',
    text: 'Reads twenty sight words',
    area: 'academic',
    subject: 'Reading',
    daysUntilTarget: 7,
    levels: [2, 2, 3, 3, 4, 4],
    comments: { 5: 'All twenty, and very proud of it' },
    unscoredDayCount: 10,
    status: 'achieved',
  },
  {
    key: 'joseShoes',
    studentKey: 'jose',
    text: 'Ties his shoelaces',
    area: 'dailyLiving',
    subject: 'Life skills',
    daysUntilTarget: 42,
    levels: [0, 1, 0],
    comments: { 2: 'Family and OT chose elastic laces instead' },
    unscoredDayCount: 24,
    status: 'dropped',
  },
] as const satisfies readonly GoalDefinition[];
