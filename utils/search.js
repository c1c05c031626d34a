const fold = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'‘’`´]/g, "")
    .toLowerCase();

/** The active acts in title order, each with the text that a search looks through. */
export const indexActs = (acts) =>
  [...acts.values()]
    .filter((act) => act.active)
    .map((act) => ({ act, title: fold(act.title), text: fold(`${act.title} ${act.description} ${act.category}`) }))
    .sort((a, b) => (a.title < b.title ? -1 : 1));

/** Acts that hold every word of `query`, whatever the case and accents. Matches in the title come first. */
export function searchActs(index, { query, category }) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const holdsAll = (text) => words.every((word) => text.includes(word));
  const found = index.filter(({ act, text }) => (!category || act.category === category) && holdsAll(text));
  return [...found.filter(({ title }) => holdsAll(title)), ...found.filter(({ title }) => !holdsAll(title))].map(
    ({ act }) => act,
  );
}
