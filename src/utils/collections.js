/** Returns a Map from each record's `id` to the record. */
export const indexById = records => {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
};

/** Returns a Map from each value of `fieldName` to the records that have it. */
export const groupByField = (records, fieldName) => {
  const groups = new Map();
  records.forEach(record => {
    const group = groups.get(record[fieldName]);
    if (group) {
      group.push(record);
    } else {
      groups.set(record[fieldName], [record]);
    }
  });
  return groups;
};

/** Compares by code unit, which orders ids and ISO timestamps correctly. */
export const compareStrings = (left, right) => {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
};

/** Returns a copy of `values` with `value` added if absent, removed if present. */
export const toggleSetValue = (values, value) => {
  const nextValues = new Set(values);
  if (!nextValues.delete(value)) {
    nextValues.add(value);
  }
  return nextValues;
};
