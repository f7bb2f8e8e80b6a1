/** What a pupil expects of the stores, as plain lists, newest first. It shares no code with them. */
export function studyModel() {
  let state,
    removed,
    run,
    stars = 0;
  const forget = () => ([removed, run] = [new Map(), new Set()]);
  const clear = () => {
    state = { favourites: [], reads: [], visits: [], decisions: [], slope: undefined, queries: [] };
    forget();
  };
  clear();
  const find = (key) => state.favourites.find((row) => row.key === key);
  const toFront = (list, entry) => [entry, ...list.filter((other) => other !== entry)];
  const put = (row) => {
    state.favourites = [...state.favourites, row].sort((a, b) => b.place - a.place);
    removed.delete(row.key);
    run.delete(row.key);
  };
  const unique = (list) => [...new Set(list)];

  const model = {
    add(key) {
      if (find(key)) return;
      put(run.has(key) ? removed.get(key) : { key, name: '', note: '', ...removed.get(key), place: ++stars });
    },
    remove(key) {
      if (!find(key)) return;
      removed.set(key, find(key));
      run.add(key);
      state.favourites = state.favourites.filter((row) => row.key !== key);
    },
    flip: (key) => (find(key) ? model.remove(key) : model.add(key)),
    undo: () => [...run].forEach((key) => put(removed.get(key))),
    edit: (key, texts) => void Object.assign(find(key) ?? {}, texts),
    read(id) {
      if (!state.reads.includes(id)) state.reads.unshift(id);
      state.visits = toFront(state.visits, id);
    },
    master(id, mastered) {
      if ((state.decisions.find((row) => row.id === id)?.mastered ?? false) === mastered) return;
      state.decisions = [{ id, mastered }, ...state.decisions.filter((row) => row.id !== id)];
    },
    unmaster: (ids) => void (state.decisions = state.decisions.filter(({ id }) => !ids.includes(id))),
    plot: (k) => void (state.slope = k),
    search: (query) => void (state.queries = toFront(state.queries, query).slice(0, 10)),
    forgetQueries: () => void (state.queries = []),
    reset: clear,
    wait: () => run.clear(),
    relaunch: () => run.clear(),
    /** Every item numbered `from` becomes the one numbered `to`, or goes if there is none. */
    retire(from, to) {
      const moved = (id) => (new RegExp(`^(\\w+:)?[pfm]${from}$`).test(id) ? to && id.replace(from, to) : id);
      const movedAll = (ids) => ids.map(moved).filter(Boolean);
      state.reads = unique(movedAll(state.reads).reverse()).reverse();
      state.visits = unique(movedAll(state.visits));
      state.decisions = unique(movedAll(state.decisions.map(({ id }) => id))).map((id) => ({
        ...state.decisions.find((row) => moved(row.id) === id),
        id,
      }));
      state.favourites = unique(movedAll(state.favourites.map(({ key }) => key))).map((key) => {
        const [newer, older] = state.favourites.filter((row) => moved(row.key) === key);
        if (!older) return { ...newer, key };
        const name = newer.name || older.name;
        const note = unique([newer.note, older.note, older.name === name ? '' : older.name]);
        return { key, place: newer.place, name, note: note.filter(Boolean).join('\n') };
      });
    },
    shown: () => ({
      favourites: state.favourites.map(({ key, name, note }) => ({ key, name, note })),
      reads: state.reads,
      lastPointId: state.visits[0] ?? null,
      decisions: state.decisions,
      slope: state.slope,
      queries: state.queries,
    }),
  };
  return model;
}
