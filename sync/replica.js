import { REPAIR_WINDOW_DAYS } from "../constants/streak.js";
import { earlierOf, shiftDate, utcDate } from "../utils/dates.js";
import { applyChanges } from "../utils/rules/changes.js";
import { oldestOpenDate } from "../utils/rules/clocks.js";
import { oldestFirst } from "../utils/rules/completions.js";
import { LEDGER_TABLES, copyLedger, emptyTables, lastWrites, putRow } from "../utils/rules/draft.js";
import { isWellFormed } from "../utils/rules/shapes.js";

const NO_CONTACT = { cursor: 0, contentVersion: 0, epoch: null, serverTime: 0, syncedAt: null, crashDsn: null };

const NOTHING_SAVED = { state: {}, outbox: [] };

const recentFrom = (instant) => shiftDate(utcDate(instant), -REPAIR_WINDOW_DAYS - 1);

const byId = (rows = []) => new Map(rows.map((row) => [row.id, row]));

/** `rows` after the writes to `table`, or the same Map when there are none, so that screens need not draw again. */
function afterWrites(rows, table, writes) {
  const own = writes.filter((write) => write.table === table);
  if (own.length === 0) return rows;
  const next = new Map(rows);
  for (const { key, row } of own) {
    if (row) next.set(key, row);
    else next.delete(key);
  }
  return next;
}

/**
 * The device's copy of one member's data: what the server confirmed, and the outbox on top of it. Memory changes only
 * after the disk has. Calls must not overlap; the client runs them through one queue.
 */
export function createReplica({ store, clock, state }) {
  let confirmed = null;
  let outbox = [];
  /** Completions from this date on are in memory. Older ones are read when the calendar asks. */
  let since;

  function show(values = {}) {
    const pending = outbox.map(({ change }) => change);
    state.setState({ ...values, pending, ledger: confirmed && applyChanges(confirmed, pending).ledger });
  }

  /** Rules need every completion of a date before they judge an undo made on it. */
  async function reachBackTo(date) {
    if (date >= since) return;
    const completions = new Map([...byId(await store.completionsBetween(date, since)), ...confirmed.completions]);
    confirmed = { ...confirmed, completions };
    since = date;
    show();
  }

  /** Replaces memory with what the store holds. */
  function take(saved) {
    const { member, contact = NO_CONTACT, ...kept } = saved.state;
    outbox = saved.outbox;
    confirmed = member
      ? { ...member, ...Object.fromEntries(LEDGER_TABLES.map((table) => [table, byId(saved[table])])) }
      : null;
    show({ contact, kept, acts: byId(saved.acts), quotes: byId(saved.quotes), rollbacks: byId(saved.rollbacks) });
  }

  async function load() {
    since = recentFrom(clock.now());
    take(await store.load(since));
    if (!confirmed) return;
    const { contact } = state.getState();
    const undos = outbox.map(({ change }) => change).filter((change) => isWellFormed(change) && change.type === "undo");
    await reachBackTo(undos.map((undo) => undo.madeOn).reduce(earlierOf, oldestOpenDate(contact.serverTime)));
  }

  return {
    load,
    reachBackTo,

    /** Judges a new change and queues it, with `kept` values in the same transaction. Returns the refusal, or null. */
    async commit(change, kept = {}) {
      const before = state.getState();
      const clocks = { notBefore: before.contact.serverTime };
      const { ledger, outcomes } = applyChanges(before.ledger, [change], { clocks });
      if (outcomes[0].refusal) return outcomes[0].refusal;
      const entry = { position: (outbox.at(-1)?.position ?? 0) + 1, change };
      await store.save({ queue: entry, state: kept });
      outbox = [...outbox, entry];
      state.setState({ ledger, pending: [...before.pending, change], kept: { ...before.kept, ...kept } });
      return null;
    },

    /** Saves values that belong to this device alone. */
    async keep(values) {
      await store.save({ state: values });
      state.setState(({ kept }) => ({ kept: { ...kept, ...values } }));
    },

    /** Takes the reply to the first `reply.answers.length` pending changes. Returns the rollbacks among them. */
    async absorb(reply) {
      const before = state.getState();
      const answered = outbox.slice(0, reply.answers.length);
      const rollbacks = answered.flatMap(({ position, change }, index) => {
        const code = reply.answers[index].refusal;
        return code ? [{ id: `${reply.serverTime}-${position}`, change, code, createdAt: reply.serverTime }] : [];
      });
      const writes = lastWrites([
        ...reply.writes,
        ...rollbacks.map((row) => ({ table: "rollbacks", key: row.id, row })),
      ]);
      const base = reply.restart ? { profile: null, years: {}, ...emptyTables() } : confirmed;
      const member = reply.profile && { profile: reply.profile, years: { ...base.years, ...reply.years } };
      const { cursor, contentVersion, epoch, serverTime, crashDsn = null } = reply;
      const contact = { cursor, contentVersion, epoch, serverTime, crashDsn, syncedAt: clock.now() };

      await store.save({
        answeredThrough: answered.at(-1)?.position,
        dropConfirmed: reply.restart,
        writes,
        state: { contact, ...(member && { member }) },
      });

      if (!member && answered.length + writes.length === 0) {
        state.setState({ contact });
        return [];
      }
      // Until its first reply, a device has had only its own clock to say which dates are recent.
      if (reply.restart) since = earlierOf(since, recentFrom(serverTime));
      outbox = outbox.slice(answered.length);
      confirmed = copyLedger({ ...base, ...member });
      for (const write of writes) {
        if (write.table !== "completions" || !write.row || write.row.date >= since) putRow(confirmed, write);
      }
      show({
        contact,
        acts: afterWrites(reply.restart ? new Map() : before.acts, "acts", writes),
        quotes: afterWrites(reply.restart ? new Map() : before.quotes, "quotes", writes),
        rollbacks: afterWrites(before.rollbacks, "rollbacks", writes),
      });
      return rollbacks;
    },

    async dismissRollback(id) {
      const writes = [{ table: "rollbacks", key: id, row: null }];
      await store.save({ writes });
      state.setState(({ rollbacks }) => ({ rollbacks: afterWrites(rollbacks, "rollbacks", writes) }));
    },

    /** The completions of any stretch of dates, as the device shows them, oldest first. */
    async completionsBetween(first, last) {
      const stored = first < since ? await store.completionsBetween(first, earlierOf(last, shiftDate(since, -1))) : [];
      const shown = state.getState().ledger?.completions ?? [];
      return [...new Map([...byId(stored), ...shown]).values()]
        .filter(({ date }) => first <= date && date <= last)
        .sort(oldestFirst);
    },

    async wipe() {
      await store.wipe();
      take(NOTHING_SAVED);
    },
  };
}
