export interface PlanText {
  activities: string;
  materials: string;
  evaluation: string;
  reflection: string;
}

/** Keyed by subject. A subject's lessons alternate between its entries. */
export const PLAN_TEXTS: Record<string, readonly PlanText[]> = {
  Reading: [
    {
      activities: 'Warm up with sound cards, build five words with tiles, then partner-read.',
      materials: 'Sound cards, letter tiles, decodable readers',
      evaluation: 'Ten-word probe. Note the most help needed.',
      reflection: 'Tapping each sound helped. Keep the warm-up under five minutes.',
    },
    {
      activities: 'Picture walk, read the story together, then retell it with three picture cards.',
      materials: 'Picture book, first-next-last cards',
      evaluation: 'Retell checklist and five words from the story.',
      reflection: 'The ending was the hardest part. Reread the last page next time.',
    },
  ],
  Math: [
    {
      activities: 'Classroom shop: price three items, pay with mixed coins, check the change.',
      materials: 'Real coins, price tags, hundreds chart, help card',
      evaluation: 'Five purchases each. Score the help needed on most of them.',
      reflection: 'Taking turns as cashier kept everyone busy. Fewer pennies next time.',
    },
    {
      activities: 'Skip-count by fives and tens, sort coins by value, then add two prices.',
      materials: 'Coin mats, base-ten blocks, whiteboards',
      evaluation: 'Four problems each. Wait five seconds before prompting.',
      reflection: 'Starting with the largest coin is becoming a habit.',
    },
  ],
  Speech: [
    {
      activities: 'Mirror practice, twenty picture cards, then a guessing game in sentences.',
      materials: 'Mirror, picture cards, token board',
      evaluation: 'Tally clear sounds out of twenty.',
      reflection: 'Clear in single words. Slowing down helped in sentences.',
    },
  ],
  Writing: [
    {
      activities: 'Say a sentence about a photo, count the words, write it, then check it.',
      materials: 'Photos, raised-line paper, editing checklist',
      evaluation: 'Keep one dated work sample each.',
      reflection: 'Saying it aloud first made for longer sentences.',
    },
  ],
  'Social skills': [
    {
      activities: 'Greeting circle, a short social story, then a board game with a turn card.',
      materials: 'Social story, board game, turn card, visual timer',
      evaluation: 'Watch five turns each and tally the prompts.',
      reflection: 'The timer made the end of the game much calmer.',
    },
  ],
  'Life skills': [
    {
      activities: 'Practice the going-home routine: pack the folder, put on a coat, zip it up.',
      materials: 'Picture checklist, coats, backpacks',
      evaluation: 'Mark the help needed at each step.',
      reflection: 'The ring on the zipper made a real difference.',
    },
  ],
  Art: [
    {
      activities: 'Cut out straight and curved shapes, then glue them into a collage.',
      materials: 'Loop scissors, card stock with bold lines, glue sticks',
      evaluation: 'Check three cuts against the line.',
      reflection: 'Card stock was easier to hold than paper.',
    },
  ],
};
