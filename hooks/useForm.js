import { useState } from "react";
import { readFields } from "../utils/fields";
import { useTask } from "./useTask";

/**
 * A form whose `rules` are one of FORMS. `send(values)` gets the cleaned values and resolves to an API result.
 * A refusal never clears what was typed. `problem` is a message that belongs to no one field.
 */
export function useForm(rules, send, { initial = {}, clearOnSuccess = false } = {}) {
  const [typed, setTyped] = useState(initial);
  const [problems, setProblems] = useState({});

  const task = useTask(async () => {
    const read = readFields(rules, typed);
    setProblems(read.problems);
    if (Object.keys(read.problems).length > 0) return null;
    const result = await send(read.values);
    if (result?.ok && clearOnSuccess) setTyped(initial);
    const { field, message } = result?.problem ?? {};
    if (!rules[field]) return result;
    setProblems({ [field]: message });
    return null;
  });

  return {
    submit: () => task.run(),
    busy: task.busy,
    problem: task.problem?.message,
    clearProblems: () => setProblems({}),
    field: (name) => ({
      value: typed[name] ?? "",
      problem: problems[name],
      onSubmitEditing: () => task.run(),
      onChangeText(text) {
        setTyped((before) => ({ ...before, [name]: text }));
        setProblems((before) => ({ ...before, [name]: undefined }));
      },
    }),
  };
}
