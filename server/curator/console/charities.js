import { call } from "./api.js";
import { countOf, element, statusOf, tag } from "./dom.js";
import { fill, isEdited, mayDiscard, onSubmit } from "./forms.js";

const monthName = new Intl.DateTimeFormat("en", { month: "long", year: "numeric", timeZone: "UTC" }).format;
const percent = new Intl.NumberFormat("en", { style: "percent", maximumFractionDigits: 1 }).format;

const shareRow = ({ name, example, share }) =>
  element("tr", {}, element("td", {}, name, example && tag("Example")), element("td", {}, percent(share)));

export function charitiesSection(section) {
  const [heading, columns, form, shares] = ["h2", ".columns", "form", "tbody"].map((selector) =>
    section.querySelector(selector),
  );
  const status = statusOf(section, show);
  /** An instant in the month on show. */
  let shown;
  const path = () => `/curator/charities/${shown.toISOString().slice(0, 7)}`;

  function render({ members, charities }, news = "") {
    const names = charities.filter(({ example }) => !example).map(({ name }) => name);
    fill(form, { names: names.join("\n") });
    shares.replaceChildren(...charities.map(shareRow));
    status.say(`${news}${countOf(members, "member")} had Ads for Charity on in this month.`);
    columns.hidden = false;
  }

  async function show() {
    if (isEdited(form)) return;
    columns.hidden = true;
    if (!shown) {
      const health = await status.load(call("GET", "/health"));
      if (!health) return;
      shown = new Date(health.serverTime);
    }
    heading.textContent = monthName(shown);
    const split = await status.load(call("GET", path()));
    if (split) render(split);
  }

  function move(months) {
    if (!shown || form.ariaBusy || !mayDiscard(form)) return;
    shown.setUTCMonth(shown.getUTCMonth() + months, 1);
    fill(form, {});
    show();
  }

  onSubmit(form, async (values) => {
    const reply = await call("PUT", path(), values);
    if (!reply.error) render(reply, "Saved. ");
    return reply.error;
  });
  section.querySelector(".earlier").addEventListener("click", () => move(-1));
  section.querySelector(".later").addEventListener("click", () => move(1));
  return show;
}
