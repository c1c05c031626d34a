import { useRef, useState } from "react";

/**
 * Runs `task`, which resolves to an API result, never twice at once. A call made meanwhile is dropped, as a double tap
 * should be, or with `again` runs afterwards, as a refresh should.
 * Returns `{ run, busy, problem }`, where `problem` is that of the last run.
 */
export function useTask(task, { again = false } = {}) {
  const [status, setStatus] = useState({ busy: false, problem: null });
  const underWay = useRef(null);

  async function run(...values) {
    if (underWay.current) {
      underWay.current.repeat = again;
      return;
    }
    setStatus((before) => ({ busy: true, problem: again ? before.problem : null }));
    let problem;
    do {
      underWay.current = { repeat: false };
      problem = await task(...values).then(
        (result) => result?.problem ?? null,
        () => ({ message: "That didn't work. Try again." }),
      );
    } while (underWay.current.repeat);
    underWay.current = null;
    setStatus({ busy: false, problem });
  }

  return { ...status, run };
}
