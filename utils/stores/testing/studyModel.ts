/** What a pupil expects of the stores, as plain lists, newest first. It shares no code with them. */
export function studyModel() {
  let state,
    removed,
    run,
    places = 0;
  const clear = () => {
    state = { favourites: [], reads: [], visits: [], decisions: [], log: [], graph: undefined, queries: [] };
    [removed, run] = [new Map(), new Set()];
  };
  clear();
  const find = (key) => state.favourites.find((row) => row.key === key);
  const toFront = (list, entry) => [entry, ...list.filter((other) => other !== entry)];
  const unique = (list) => [...new Set(list)];
  const byPlace = (rows) => [...rows].sort((a, b) => b.place - a.place);
  const today = () => new Date().toDateString();
  const joined = (first, second) => {
    if (!second) return first;
    const name = first.name || second.name;
    const note = unique([first.note, second.note, second.name === name ? '' : second.name]);
    return { ...first, name, note: note.filter(Boolean).join('\n') };
  };
  const put = (row) => {
    state.favourites = byPlace([
      ...state.favourites.filter(({ key }) => key !== row.key),
      joined(row, find(row.key)),
    ]);
    removed.delete(row.key);
  };
  const record = (id, deed) => {
    state.log.unshift({ id, deed, day: today(), place: ++places });
    return state.log[0];
  };
  const isMastered = (id) => state.decisions.find((row) => row.id === id)?.deed === 'mastered';
  const decide = (id, entry) => {
    state.decisions = byPlace([...state.decisions.filter((row) => row.id !== id), ...(entry ? [entry] : [])]);
  };

  const model = {
    add(key) {
      if (find(key)) return;
      const earlier = removed.get(key);
      put(run.has(key) && earlier ? earlier : { key, name: '', note: '', ...earlier, place: ++places });
    },
    remove(key) {
      if (!find(key)) return;
      removed.set(key, { ...joined(find(key), removed.get(key)), removedAt: Date.now() });
      run.add(key);
      state.favourites = state.favourites.filter((row) => row.key !== key);
    },
    flip: (key) => (find(key) ? model.remove(key) : model.add(key)),
    restore: (key) => removed.has(key) && put(removed.get(key)),
    undo: () => run.forEach(model.restore),
    edit: (key, texts) => void Object.assign(find(key) ?? {}, texts),
    read(id) {
      if (!state.reads.includes(id)) state.reads.unshift(record(id, 'read').id);
      else if (!state.log.some((entry) => entry.id === id && entry.day === today())) record(id, 'reread');
      state.visits = toFront(state.visits, id);
    },
    master(id, mastered) {
      if (isMastered(id) === mastered) return;
      const [last, ...earlier] = state.log.filter((entry) => entry.id === id);
      const before = earlier.find(({ deed }) => !['again', 'remembered'].includes(deed));
      const isSlip = last?.day === today() && last.deed === (mastered ? 'unmastered' : 'mastered');
      if (isSlip && (before?.deed === 'mastered') === mastered) {
        state.log = state.log.filter((entry) => entry !== last);
        decide(id, before?.deed !== 'reset' && before);
      } else decide(id, record(id, mastered ? 'mastered' : 'unmastered'));
    },
    answer(id, deed) {
      if (isMastered(id) !== ['remembered', 'forgot'].includes(deed)) return;
      const entry = record(id, deed);
      if (['mastered', 'forgot'].includes(deed)) decide(id, entry);
    },
    unmaster(ids) {
      for (const id of unique(ids)) {
        if (state.decisions.some((row) => row.id === id)) record(id, 'reset');
        decide(id);
      }
    },
    plot: (graph) => void (state.graph = graph),
    search: (query) => void (state.queries = toFront(state.queries, query).slice(0, 10)),
    forgetQueries: () => void (state.queries = []),
    reset: clear,
    wait: () => run.clear(),
    relaunch() {
      run.clear();
      // The clock moves by seconds or by years.
      for (const [key, { removedAt }] of removed)
        if (Date.now() - removedAt > 100 * 86_400_000) removed.delete(key);
    },
    /** Every item numbered `from` becomes the one numbered `to`, or goes if there is none. */
    retire(from, to) {
      const moved = (id) => (new RegExp(`^(\\w+:)?[pfm]${from}$`).test(id) ? to && id.replace(from, to) : id);
      const movedAll = (ids) => ids.map(moved).filter(Boolean);
      const merged = (rows) =>
        unique(movedAll(rows.map(({ key }) => key))).map((key) => ({
          ...joined(...byPlace(rows).filter((row) => moved(row.key) === key)),
          key,
        }));
      state.reads = unique(movedAll(state.reads).reverse()).reverse();
      state.visits = unique(movedAll(state.visits));
      state.decisions = unique(movedAll(state.decisions.map(({ id }) => id))).map((id) => ({
        ...state.decisions.find((row) => moved(row.id) === id),
        id,
      }));
      state.log = state.log.map((entry) => ({ ...entry, id: moved(entry.id) })).filter(({ id }) => id);
      const orphans = [
        ...removed.values(),
        ...state.favourites.map((row) => ({ ...row, removedAt: Date.now() })),
      ]
        .filter(({ key }) => !moved(key))
        .filter(({ note }) => note);
      const notes = unique(orphans.map(({ key }) => key)).map((key) =>
        joined(...byPlace(orphans).filter((row) => row.key === key)),
      );
      removed = new Map([...merged([...removed.values()]), ...notes].map((row) => [row.key, row]));
      state.favourites = merged(state.favourites);
    },
    shown: () => ({
      favourites: state.favourites.map(({ key, name, note }) => ({ key, name, note })),
      removed: Object.fromEntries([...removed].map(([key, { name, note }]) => [key, { name, note }])),
      reads: state.reads,
      lastPointId: state.visits[0] ?? null,
      decisions: state.decisions.map(({ id, deed }) => ({ id, mastered: deed === 'mastered' })),
      log: state.log.map(({ id, deed }) => `${id} ${deed}`),
      misses: state.log
        .filter(({ deed }) => ['again', 'forgot'].includes(deed))
        .map(({ id }) => id)
        .sort(),
      graph: state.graph,
      queries: state.queries,
    }),
  };
  return model;
}
