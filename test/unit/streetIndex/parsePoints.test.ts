// The point arguments of the geocode command.

import { parsePoints } from '../../../scripts/street-index/parsePoints';

test.each([[['50.087,14.421']], [['50.087, 14.421']], [['50.087,', '14.421']]])(
  '%j is one point',
  args => {
    expect(parsePoints(args)).toEqual([{ latitude: 50.087, longitude: 14.421 }]);
  },
);

test.each(['', '50.087', '50.087,', 'Praha', '50,087,14,421', '91,14', '50,181'])(
  '%j is rejected',
  text => {
    expect(() => parsePoints([text])).toThrow(`Invalid point "${text}"`);
  },
);
