import { useClient } from "../context/client";
import { ask, toast } from "../context/messages";
import { addPasskey } from "../platform/passkeys";
import { saveExport } from "../platform/sharing";
import { failure } from "../sync/api";
import { FORMS } from "../utils/fields";
import { countOf } from "../utils/wording";
import { useForm } from "./useForm";
import { useServerPage } from "./useServerPage";
import { useTask } from "./useTask";

const needingConnection = (result, what) =>
  result.problem?.code === "unreachable"
    ? failure({ ...result.problem, message: `${what} needs a connection. Reconnect and try again.` })
    : result;

export function useSignOut() {
  const client = useClient();
  const waiting = () => client.state.getState().pending.length;
  return useTask(async () => {
    if (waiting() > 0) await client.sync();
    const agreed =
      waiting() === 0 ||
      (await ask({
        title: `${countOf(waiting(), "change")} would be lost`,
        body: "The server hasn't received everything from this phone yet. Signing out erases what it doesn't have.",
        yes: "Sign out anyway",
        no: "Stay signed in",
        danger: true,
      }));
    if (agreed && client.state.getState().session) await client.signOut();
  });
}

export function useAccount() {
  const client = useClient();
  const remote = useServerPage("/account");

  async function announcing(message, request) {
    const result = await request;
    if (result.ok) {
      toast(message);
      remote.reload();
    }
    return result;
  }

  const password = useForm(
    FORMS.changePassword,
    (values) =>
      announcing(
        "Password changed. Your other devices are signed out.",
        client.call("PUT", "/account/password", values),
      ),
    { clearOnSuccess: true },
  );
  const passkeys = useTask(async (removeId) => {
    if (!removeId) return announcing("Passkey added.", addPasskey(client));
    const agreed = await ask({
      title: "Remove this passkey?",
      body: "It will no longer sign you in.",
      yes: "Remove it",
      danger: true,
    });
    return agreed ? announcing("Passkey removed.", client.call("DELETE", `/passkeys/${removeId}`)) : null;
  });
  const others = useTask(() =>
    announcing("Your other devices are signed out.", client.call("DELETE", "/account/other-sessions")),
  );
  return { remote, password, passkeys, others };
}

export function useDataDownload() {
  const client = useClient();
  return useTask(async () => {
    await client.sync();
    const result = await client.call("GET", "/account/export");
    if (result.ok) await saveExport(JSON.stringify(result.body.data, null, 2));
    return needingConnection(result, "Downloading your data");
  });
}

export function useDeletion() {
  const client = useClient();
  return useForm(FORMS.deletion, async ({ confirmation }) =>
    needingConnection(await client.deleteAccount(confirmation), "Deletion"),
  );
}
