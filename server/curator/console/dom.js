/** Strings among `children` become text nodes, so nothing that anyone typed is ever read as markup. */
export function element(name, properties, ...children) {
  const node = Object.assign(document.createElement(name), properties);
  node.append(...children.filter(Boolean));
  return node;
}

export const tag = (text) => element("span", { className: "tag" }, text);

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

/** A section's status line and its "Try again" button. `load(request)` gives the reply, or null if it failed or is stale. */
export function statusOf(section, retry) {
  const button = section.querySelector(".retry");
  const say = (text) => (section.querySelector("[role=status]").textContent = text);
  button.addEventListener("click", retry);
  let latest;

  async function load(request) {
    latest = request;
    button.hidden = true;
    say("Loading…");
    const reply = await request;
    if (latest !== request) return null;
    if (!reply.error) return reply;
    say(reply.error.message);
    button.hidden = false;
    return null;
  }
  return { say, load };
}
