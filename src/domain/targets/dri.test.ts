import { createDemographics, VIEWED_DAY } from '../../../test/target-fixtures';
import { NUTRIENTS } from '../nutrients';
import { toAgeYears } from './age';
import { DRI_GROUPS, getDriGroup, getDriRow, listDriGroups } from './dri';
import { formatGroupName } from './group-format';

describe('published values', () => {
  const COLUMNS = [
    createDemographics('male', 0),
    createDemographics('female', 5),
    createDemographics('female', 25),
    createDemographics('male', 75),
    createDemographics('female', 17, 'pregnancy'),
    createDemographics('female', 35, 'lactation'),
  ];

  /** Returns "recommendation/UL". As in the published tables, * marks an AI and ND a missing UL. */
  function formatCell({ rda, ai, ul }) {
    return `${rda ?? `${ai}*`}/${ul ?? 'ND'}`;
  }

  test.each([
    ['vitamin-a', '400*/600 400/900 700/3000 900/3000 750/2800 1300/3000'],
    ['vitamin-c', '40*/ND 25/650 75/2000 90/2000 80/1800 120/2000'],
    ['vitamin-d', '10*/25 15/75 15/100 20/100 15/100 15/100'],
    ['vitamin-e', '4*/ND 7/300 15/1000 15/1000 15/800 19/1000'],
    ['vitamin-k', '2*/ND 55*/ND 90*/ND 120*/ND 75*/ND 90*/ND'],
    ['thiamin', '0.2*/ND 0.6/ND 1.1/ND 1.2/ND 1.4/ND 1.4/ND'],
    ['riboflavin', '0.3*/ND 0.6/ND 1.1/ND 1.3/ND 1.4/ND 1.6/ND'],
    ['niacin', '2*/ND 8/15 14/35 16/35 18/30 17/35'],
    ['pantothenic-acid', '1.7*/ND 3*/ND 5*/ND 5*/ND 6*/ND 7*/ND'],
    ['vitamin-b6', '0.1*/ND 0.6/40 1.3/100 1.7/100 1.9/80 2/100'],
    ['biotin', '5*/ND 12*/ND 30*/ND 30*/ND 30*/ND 35*/ND'],
    ['folate', '65*/ND 200/400 400/1000 400/1000 600/800 500/1000'],
    ['vitamin-b12', '0.4*/ND 1.2/ND 2.4/ND 2.4/ND 2.6/ND 2.8/ND'],
    ['calcium', '200*/1000 1000/2500 1000/2500 1200/2000 1300/3000 1000/2500'],
    ['chloride', '180*/ND 1900*/2900 2300*/3600 1800*/3600 2300*/3600 2300*/3600'],
    ['chromium', '0.2*/ND 15*/ND 25*/ND 30*/ND 29*/ND 45*/ND'],
    ['copper', '200*/ND 440/3000 900/10000 900/10000 1000/8000 1300/10000'],
    ['fluoride', '0.01*/0.7 1*/2.2 3*/10 4*/10 3*/10 3*/10'],
    ['iodine', '110*/ND 90/300 150/1100 150/1100 220/900 290/1100'],
    ['iron', '0.27*/40 10/40 18/45 8/45 27/45 9/45'],
    ['magnesium', '30*/ND 130/110 310/350 420/350 400/350 320/350'],
    ['manganese', '0.003*/ND 1.5*/3 1.8*/11 2.3*/11 2*/9 2.6*/11'],
    ['molybdenum', '2*/ND 22/600 45/2000 45/2000 50/1700 50/2000'],
    ['phosphorus', '100*/ND 500/3000 700/4000 700/3000 1250/3500 700/4000'],
    ['potassium', '400*/ND 2300*/ND 2600*/ND 3400*/ND 2600*/ND 2800*/ND'],
    ['selenium', '15*/45 30/150 55/400 55/400 60/400 70/400'],
    ['zinc', '2*/4 5/12 8/40 11/40 12/34 12/40'],
  ])('%s is %s', (nutrientId, expected) => {
    const rows = COLUMNS.map((demographics) =>
      getDriRow(nutrientId, getDriGroup(demographics, VIEWED_DAY)),
    );
    expect(rows.map(formatCell).join(' ')).toBe(expected);
  });
});

describe('table structure', () => {
  const ROWS = DRI_GROUPS.flatMap((group) => NUTRIENTS.map(({ id }) => getDriRow(id, group)));

  test('has 702 rows', () => {
    expect(ROWS).toHaveLength(702);
  });

  test('each row has either an RDA or an AI', () => {
    expect(ROWS.filter(({ rda, ai }) => (rda === null) === (ai === null))).toEqual([]);
  });

  test('only magnesium has a recommendation above its limit', () => {
    const rows = ROWS.filter(({ rda, ai, ul }) => ul !== null && (rda ?? ai) > ul);
    expect(new Set(rows.map(({ nutrientId }) => nutrientId))).toEqual(new Set(['magnesium']));
  });

  test.each([
    ['female', 'standard', 0, 1500],
    ['male', 'standard', 0, 1500],
    ['female', 'pregnancy', 168, 611],
    ['female', 'lactation', 168, 611],
  ])(
    '%s %s bands have no gap or overlap in months %d–%d',
    (sex, lifeStage, minMonths, maxMonths) => {
      const groups = listDriGroups(sex, lifeStage);
      for (let months = minMonths; months <= maxMonths; months += 1) {
        const age = toAgeYears(months);
        const matches = groups.filter(
          (group) => group.ageMinYears <= age && age <= group.ageMaxYears,
        );
        expect(matches).toHaveLength(1);
      }
    },
  );
});

describe('getDriGroup', () => {
  test.each([
    ['infants aged 0–5 months', '1950-03-15', '1950-09-14'],
    ['infants aged 6–11 months', '1950-09-15', '1951-03-14'],
    ['children aged 1–3', '1951-03-15', '1954-03-14'],
    ['children aged 4–8', '1954-03-15', '1959-03-14'],
    ['boys aged 9–13', '1959-03-15', '1964-03-14'],
    ['boys aged 14–18', '1964-03-15', '1969-03-14'],
    ['men aged 19–30', '1969-03-15', '1981-03-14'],
    ['men aged 31–50', '1981-03-15', '2001-03-14'],
    ['men aged 51–70', '2001-03-15', '2021-03-14'],
    ['men over 70', '2021-03-15', '2080-01-01'],
  ])('selects %s from %s through %s', (expected, firstDay, lastDay) => {
    const demographics = { birthDate: '1950-03-15', sex: 'male', lifeStage: 'standard' };
    expect(formatGroupName(getDriGroup(demographics, firstDay))).toBe(expected);
    expect(formatGroupName(getDriGroup(demographics, lastDay))).toBe(expected);
  });

  test('selects the youngest group for a day before birth', () => {
    const group = getDriGroup(createDemographics('female', 0), '2026-12-28');
    expect(formatGroupName(group)).toBe('infants aged 0–5 months');
  });

  test.each([
    ['female', 30, 'standard', 'women aged 19–30'],
    ['female', 13, 'pregnancy', 'girls aged 9–13'],
    ['female', 14, 'pregnancy', 'pregnant teens aged 14–18'],
    ['female', 19, 'lactation', 'breastfeeding women aged 19–30'],
    ['female', 50, 'pregnancy', 'pregnant women aged 31–50'],
    ['female', 51, 'pregnancy', 'pregnant women aged 31–50'],
    ['female', 52, 'lactation', 'breastfeeding women aged 31–50'],
    ['male', 30, 'pregnancy', 'men aged 19–30'],
  ])('%s, %d, %s selects %s', (sex, ageYears, lifeStage, expected) => {
    const group = getDriGroup(createDemographics(sex, ageYears, lifeStage), VIEWED_DAY);
    expect(formatGroupName(group)).toBe(expected);
  });
});
