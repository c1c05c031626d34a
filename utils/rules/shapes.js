// What a well-formed change looks like. Each is checked alone, so a bad one never holds back its batch.

import { NOTIFICATIONS_SHOWN } from "../../constants/limits.js";
import { FREQUENCIES } from "../../constants/reminders.js";
import { ACCENT_NAMES, CATEGORIES, THEME_MODES } from "../../constants/settings.js";
import { isDate } from "../dates.js";
import { timeProblem } from "../fields.js";
import { isZone } from "../zones.js";

const LAST_INSTANT = Date.UTC(8999, 0, 1);

export const isId = (value) => typeof value === "string" && /^[\w:-]{1,80}$/.test(value);
const isText = (value) => typeof value === "string";
const isFlag = (value) => typeof value === "boolean";
const isTime = (value) => isText(value) && !timeProblem(value);
const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);
const upTo = (most) => (value) => Number.isInteger(value) && value >= 0 && value <= most;
const keyOf = (options) => (value) => isText(value) && Object.hasOwn(options, value);
const optional = (check) => (value) => value === undefined || value === null || check(value);
const listOf = (check, most) => (value) =>
  Array.isArray(value) && value.length > 0 && value.length <= most && value.every(check);

const SETTINGS = {
  onboarded: isFlag,
  categories: listOf(keyOf(CATEGORIES), Object.keys(CATEGORIES).length),
  theme: keyOf(THEME_MODES),
  accent: upTo(ACCENT_NAMES.length - 1),
  highContrast: isFlag,
  largeFont: isFlag,
  adsOptIn: isFlag,
  frequency: keyOf(FREQUENCIES),
  lastFrequency: keyOf(FREQUENCIES),
  quietStart: isTime,
  quietEnd: isTime,
  remindersReadThrough: upTo(LAST_INSTANT),
};

const areSettings = (values) =>
  isObject(values) &&
  Object.entries(values).every(([field, value]) => keyOf(SETTINGS)(field) && SETTINGS[field](value));

const FIELDS_BY_TYPE = {
  log: { actId: isId, note: optional(isText), endsPauseId: optional(isId) },
  undo: { completionId: isId },
  repair: { date: isDate },
  pause: { start: isDate, end: isDate },
  endPause: { pauseId: isId },
  zone: { timezone: isZone },
  settings: { values: areSettings },
  read: { notificationIds: listOf(isId, NOTIFICATIONS_SHOWN) },
};

const COMMON_FIELDS = { id: isId, type: keyOf(FIELDS_BY_TYPE), at: upTo(LAST_INSTANT), madeOn: isDate };

const fits = (change, fields) => Object.keys(fields).every((field) => fields[field](change[field]));

export const isWellFormed = (change) =>
  isObject(change) && fits(change, COMMON_FIELDS) && fits(change, FIELDS_BY_TYPE[change.type]);
