import { useOnboarding } from "../../hooks/useOnboarding";
import { CategoryChoice, FrequencyChoice, ThemeChoice } from "../settings/choices";
import { Button, Page, Part } from "../ui";

export function Onboarding() {
  const { categories, setCategories, frequency, setFrequency, finish } = useOnboarding();
  return (
    <Page eyebrow="Welcome" title="Make it yours" subtitle="You can change all of this later.">
      <Part caption="Suggest acts for">
        <CategoryChoice value={categories} onChange={setCategories} />
      </Part>
      <Part caption="Remind me">
        <FrequencyChoice value={frequency} onChange={setFrequency} />
      </Part>
      <Part caption="Theme">
        <ThemeChoice />
      </Part>
      <Button label="Start" onPress={finish} />
    </Page>
  );
}
