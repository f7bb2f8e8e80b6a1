import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';

const DAY = 86_400_000;
const scheduler = fsrs({ enable_short_term: false, maximum_interval: 365 });

/** By the calendar of the time zone that the process is in now. */
export function dayNumber(time) {
  const date = new Date(time);
  return Math.floor((time - date.getTimezoneOffset() * 60_000) / DAY);
}

/**
 * A pupil's revision as one list of events, from which every answer is worked out afresh. It shares no code with
 * the app. Items are named by their ids: p… for points, f… for formulas and m… for mistakes.
 */
export function revisionModel() {
  const events = [];
  let setBack;
  const today = () => dayNumber(Date.now());
  const of = (id, ...deeds) => events.filter((event) => event.id === id && deeds.includes(event.deed));
  const ids = () => [...new Set(events.map(({ id }) => id))];

  /** The event from which an item is kept up, if it is. */
  function start(id) {
    const last =
      id[0] === 'm' ? of(id, 'mastered', 'unmastered', 'forgot').at(-1) : of(id, 'star', 'unstar').at(-1);
    return ['mastered', 'star'].includes(last?.deed) ? last : undefined;
  }

  function schedule(id) {
    let last = start(id);
    let { card } = scheduler.next(createEmptyCard(0), 0, Rating.Good);
    for (const check of of(id, 'remembered', 'forgot').filter(({ place }) => place > start(id).place)) {
      const gap = card.scheduled_days;
      const days = check.waited < 0 ? gap : Math.min(check.waited, gap + 30);
      const rating = check.deed === 'forgot' ? Rating.Again : Rating.Good;
      card = scheduler.next(card, card.last_review.getTime() + days * DAY, rating).card;
      last = check;
    }
    return { id, last, gap: card.scheduled_days };
  }
  const schedules = () => ids().filter(start).map(schedule);

  const model = {
    events,
    isKeptUp: (id) => start(id) !== undefined,
    add(id, deed) {
      const waited = start(id) && today() - dayNumber(schedule(id).last.time);
      events.push({ id, deed, waited, time: Date.now(), place: (events.at(-1)?.place ?? 0) + 1 });
    },
    read(id) {
      const readings = of(id, 'read', 'reread');
      if (!readings.some(({ time }) => dayNumber(time) === today()))
        model.add(id, readings[0] ? 'reread' : 'read');
    },
    lookAtClock() {
      const ahead = schedules().filter(({ last }) => dayNumber(last.time) > today());
      const place = Math.max(...ahead.map(({ last }) => last.place));
      if (ahead.length === 0) setBack = undefined;
      else if (!setBack || setBack.day > today() || setBack.place < place) setBack = { day: today(), place };
    },
    due() {
      const checkedToday = ids().filter(
        (id) => dayNumber(of(id, 'remembered', 'forgot').at(-1)?.time) === today(),
      );
      const dueDay = ({ last, gap }) =>
        (dayNumber(last.time) > today() ? setBack.day : dayNumber(last.time)) + gap;
      return schedules()
        .filter((item) => dueDay(item) <= today())
        .sort((a, b) => dueDay(a) - dueDay(b) || a.last.place - b.last.place)
        .map(({ id }) => id)
        .filter((_, index) => index + checkedToday.length < 20);
    },
    mastered: () => ids().filter((id) => id[0] === 'm' && start(id)),
    missed: () =>
      ids()
        .filter((id) => (id[0] === 'm' || start(id)) && of(id, 'again', 'forgot', 'remembered').length > 0)
        .map((id) => ({
          id,
          count: of(id, 'again', 'forgot').length,
          last: of(id, 'again', 'forgot', 'remembered').at(-1),
        }))
        .filter(({ last }) => last.deed !== 'remembered')
        .sort((a, b) => b.count - a.count || b.last.place - a.last.place)
        .map(({ id, count }) => [id, count]),
    countsOn(day) {
      const count = (...deeds) =>
        events.filter(({ deed, time }) => deeds.includes(deed) && dayNumber(time) === day).length;
      return {
        day,
        read: count('read'),
        mastered: count('mastered'),
        revised: count('reread', 'again', 'remembered', 'forgot'),
      };
    },
    history: () =>
      events
        .filter(({ deed }) => !['star', 'unstar', 'unmastered'].includes(deed))
        .map(({ id, deed }) => `${id} ${deed}`)
        .reverse(),
  };
  return model;
}
