import { buildMatch } from '@dev/testing/builders';

import { describePublicLog } from './matchText';

it("shares a child's card as Junior player", () => {
  const card = {
    type: 'card',
    cardColour: 'yellow',
    team: 'home',
    player: { kind: 'child', id: 'child-ruby' },
  };

  expect(describePublicLog(buildMatch([0, 'start'], [90, card]))).toMatch(
    /\n2′ Ash: Yellow card · Junior player$/,
  );
});
