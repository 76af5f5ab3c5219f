// Tests of a stored value, from which the record types declare their fields.

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
export const text = (value) => typeof value === 'string';
export const flag = (value) => typeof value === 'boolean';
export const number = Number.isFinite;
export const matching = (pattern) => (value) => text(value) && pattern.test(value);
export const oneOf = (values) => (value) => values.includes(value);
export const orNull = (check) => (value) => value === null || check(value);
export const optional = (check) => (value) => value === undefined || check(value);
export const listOf = (check) => (value) => Array.isArray(value) && value.every(check);
export const mapOf = (check) => (value) => isObject(value) && Object.values(value).every(check);
export const within = (range) => (value) =>
  number(value) && value >= range.min && value <= range.max;
export const instant = (value) => text(value) && !Number.isNaN(Date.parse(value));
export const day = (value) => matching(/^\d{4}-\d\d-\d\d$/)(value) && instant(value);
export const clockText = matching(/^([01]\d|2[0-3]):[0-5]\d$/);
export const whole = (min, max) => (value) =>
  Number.isInteger(value) && within({ min, max })(value);
export const having = (checks) => (value) =>
  isObject(value) && Object.entries(checks).every(([name, check]) => check(value[name]));
export const ifGiven = (check) => optional(orNull(check));
