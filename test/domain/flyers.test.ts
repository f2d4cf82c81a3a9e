import {runsOn} from '../../domain/flyers';

const flyer = {validFrom: '2026-12-30', validTo: '2027-01-05'};

test.each(['2026-12-30', '2027-01-05'])(
  'a flyer runs on its edge day %s',
  date => {
    expect(runsOn(flyer, date)).toBe(true);
  },
);

test.each(['2026-12-29', '2027-01-06'])(
  'a flyer does not run on %s, a day outside',
  date => {
    expect(runsOn(flyer, date)).toBe(false);
  },
);
