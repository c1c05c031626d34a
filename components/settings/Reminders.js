import { useState } from "react";
import { Linking } from "react-native";
import { toast } from "../../context/messages";
import { useForm } from "../../hooks/useForm";
import { useReminders } from "../../hooks/useReminders";
import { FORMS, readFields } from "../../utils/fields";
import { allSilenced } from "../../utils/reminders";
import { Button, Column, Field, Line, Notice, Page, Part, Words, goBack } from "../ui";
import { FrequencyChoice } from "./choices";

export function Reminders() {
  const { settings, permission, trouble, askPermission, save } = useReminders();
  const [frequency, setFrequency] = useState(settings.frequency);

  async function saveChanged(quietHours) {
    // Fields merge one by one across devices, so only those that were changed here are sent.
    const changed = Object.entries({ ...quietHours, frequency }).filter(([field, value]) => settings[field] !== value);
    if (changed.length > 0 && !(await save(Object.fromEntries(changed)))) return;
    toast("Reminders saved.");
    goBack();
  }

  const form = useForm(FORMS.quietHours, saveChanged, { initial: settings });
  const [start, end] = [form.field("quietStart"), form.field("quietEnd")];
  const quiet = readFields(FORMS.quietHours, { quietStart: start.value, quietEnd: end.value });
  const silenced = Object.keys(quiet.problems).length === 0 && allSilenced({ ...quiet.values, frequency });
  const remedies = {
    denied: { label: "Open settings", onPress: () => Linking.openSettings() },
    undetermined: { label: "Allow", onPress: askPermission },
  };

  return (
    <Page back title="Reminders" subtitle="None comes on a day that's done or paused.">
      {trouble && <Notice icon="bell" text={trouble} action={remedies[permission]} />}
      <FrequencyChoice value={frequency} onChange={setFrequency} />
      <Part caption="Quiet hours">
        <Line style={{ alignItems: "flex-start" }}>
          <Column grow>
            <Field label="From" kind="time" {...start} />
          </Column>
          <Column grow>
            <Field label="Until" kind="time" {...end} />
          </Column>
        </Line>
        <Words kind="small" tone="muted">
          24-hour time, or add am or pm. The same time twice means no quiet hours.
        </Words>
      </Part>
      {silenced && <Notice icon="alert" text="These quiet hours would silence every reminder." />}
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </Page>
  );
}
