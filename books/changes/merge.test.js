import {diffFields, getConflictResolutions, mergeEdit} from './merge.js';

const TOLL = {id: 'toll', amount: 100, note: null};
const FUEL = {id: 'fuel', amount: 200, note: null};
const PARKING = {id: 'parking', amount: 300, note: null};

const toCostsEdit = ({base, current, edited}) => ({
  current: {costs: current},
  fields: {costs: edited},
  base: {costs: base},
  lineField: 'costs',
});

describe('diffFields', () => {
  test('it returns the changed fields with their original values', () => {
    expect(
      diffFields({title: 'A', termDays: 30}, {title: 'B', termDays: 30}),
    ).toEqual({fields: {title: 'B'}, base: {title: 'A'}});
  });

  test('an absent value, null and an empty string are equal', () => {
    expect(diffFields({note: null}, {note: '', phone: null}).fields).toEqual(
      {},
    );
  });

  test('zero differs from null', () => {
    expect(diffFields({amount: null}, {amount: 0}).fields).toEqual({amount: 0});
  });
});

describe('mergeEdit on fields', () => {
  const edit = {fields: {title: 'Local'}, base: {title: 'Original'}};

  test.each([
    ['another field changed', {title: 'Original', termDays: 45}, []],
    ['the field changed to the same value', {title: 'Local'}, []],
    ['the field changed to another value', {title: 'Remote'}, ['title']],
    ['the field was cleared', {title: null}, ['title']],
  ])('it lists the conflicts when %s', (name, current, conflicts) => {
    expect(mergeEdit({...edit, current})).toEqual({
      fields: edit.fields,
      conflicts,
    });
  });

  test('an edit without a base never conflicts', () => {
    expect(
      mergeEdit({fields: edit.fields, current: {title: 'Remote'}}).conflicts,
    ).toEqual([]);
  });
});

describe('mergeEdit on lines', () => {
  const localToll = {...TOLL, amount: 111};
  const remoteToll = {...TOLL, amount: 122};
  const notedToll = {...TOLL, note: 'Bridge'};

  test.each([
    {
      name: 'additions on both sides',
      current: [TOLL, FUEL],
      edited: [TOLL, PARKING],
      expected: [TOLL, FUEL, PARKING],
    },
    {
      name: 'different fields of one line',
      current: [notedToll],
      edited: [localToll],
      expected: [{...notedToll, amount: 111}],
    },
    {
      name: 'a local removal and a remote addition',
      current: [TOLL, FUEL],
      edited: [],
      expected: [FUEL],
    },
    {
      name: 'a remote removal of an unedited line',
      current: [],
      edited: [TOLL, FUEL],
      expected: [FUEL],
    },
    {
      name: 'the same removal on both sides',
      current: [],
      edited: [],
      expected: [],
    },
    {
      name: 'a new line without an id',
      current: [TOLL],
      edited: [TOLL, {amount: 1}],
      expected: [TOLL, {amount: 1}],
    },
  ])('it merges $name', ({current, edited, expected}) => {
    expect(mergeEdit(toCostsEdit({base: [TOLL], current, edited}))).toEqual({
      fields: {costs: expected},
      conflicts: [],
    });
  });

  test.each([
    {
      name: 'two amounts for one line',
      current: [remoteToll],
      edited: [localToll],
    },
    {name: 'an edit of a removed line', current: [], edited: [localToll]},
    {name: 'a removal of an edited line', current: [remoteToll], edited: []},
  ])('it reports a conflict for $name', ({current, edited}) => {
    expect(
      mergeEdit(toCostsEdit({base: [TOLL], current, edited})).conflicts,
    ).toEqual(['costs']);
  });

  test('lines without a base replace the current ones', () => {
    expect(
      mergeEdit(toCostsEdit({current: [TOLL], edited: [FUEL]})).fields,
    ).toEqual({costs: [FUEL]});
  });

  test('both resolutions of a line conflict keep the lines that each side added', () => {
    const {local, remote} = getConflictResolutions(
      toCostsEdit({
        base: [TOLL],
        current: [remoteToll, FUEL],
        edited: [localToll, PARKING],
      }),
    );

    expect(local.fields.costs).toEqual([localToll, FUEL, PARKING]);
    expect(remote.fields.costs).toEqual([remoteToll, PARKING, FUEL]);
  });
});

test('both resolutions of a field conflict keep the other edited fields', () => {
  const resolutions = getConflictResolutions({
    current: {title: 'Remote', termDays: 30},
    fields: {title: 'Local', termDays: 45},
    base: {title: 'Original', termDays: 30},
  });

  expect(resolutions).toEqual({
    local: {
      fields: {title: 'Local', termDays: 45},
      base: {title: 'Remote', termDays: 30},
    },
    remote: {fields: {termDays: 45}, base: {termDays: 30}},
  });
});
