import { useMomentWords } from "../../hooks/useSync";
import { Blank, Notice, Waiting } from "../ui";

/** The loading, failed and offline states of a page from useServerPage. `name` is what the page holds. */
export function ServerPageStatus({ remote: { page, problem, loading, reload }, name }) {
  const inWords = useMomentWords();
  const retry = { label: "Try again", onPress: reload, busy: loading };
  if (!problem) return page ? null : <Waiting label={`Loading ${name}`} />;
  if (!page) return <Blank icon="offline" title={`Can't load ${name}`} text={problem.message} action={retry} />;
  const cause = problem.code === "unreachable" ? "You're offline." : problem.message;
  return <Notice icon="offline" text={`${cause} Last updated ${inWords(page.fetchedAt)}.`} />;
}
