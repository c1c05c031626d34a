import { useState } from "react";
import { useClient, useClientState } from "../context/client";
import { toast } from "../context/messages";
import { addPasskey, signInWithPasskey } from "../platform/passkeys";
import { FORMS } from "../utils/fields";
import { useForm } from "./useForm";
import { useTask } from "./useTask";

export function usePasskeySignIn() {
  const client = useClient();
  return useTask(() => signInWithPasskey(client));
}

export function useSignIn() {
  const client = useClient();
  const [creating, setCreating] = useState(true);
  const [withPasskey, setWithPasskey] = useState(false);

  async function create(values) {
    const result = await client.signUp(values);
    if (result.ok && withPasskey) {
      const added = await addPasskey(client);
      toast(added.ok ? "Passkey added." : `${added.problem.message} You can add one in Settings.`);
    }
    return result;
  }

  const form = useForm(creating ? FORMS.signUp : FORMS.signIn, creating ? create : client.signIn);
  return {
    creating,
    switchTo(mode) {
      form.clearProblems();
      setCreating(mode === "create");
    },
    withPasskey,
    setWithPasskey,
    form,
    deleted: useClientState((state) => state.farewell === "deleted"),
  };
}

/** For a session that has ended while this phone still holds the member's data. */
export function useSignInAgain(email) {
  const client = useClient();
  return useForm(FORMS.signIn, client.signIn, { initial: { email } });
}

export function usePasswordReset(ticket, onDone) {
  const client = useClient();
  return useForm(FORMS.resetPassword, async (values) => {
    const result = await client.enter("/account/password-reset", { ...values, ticket });
    if (result.ok) onDone();
    return result;
  });
}
