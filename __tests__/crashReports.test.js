import { waitFor } from "@testing-library/react-native";
import { openAndJoin, signOut } from "./support/phone";

const reports = () => fetch.mock.calls.filter(([url]) => url.includes("/envelope/")).map(([, { body }]) => body);

function crash() {
  const error = new TypeError("A note by m4rk3r");
  error.stack = `${error}\n    at m4rk3r (address at index.android.bundle:1:4280)`;
  return ErrorUtils.getGlobalHandler()(error, true);
}

test("privacy 5: a fatal error on a phone is reported by its place alone, and only while signed in", async () => {
  const systemHandler = jest.fn();
  ErrorUtils.setGlobalHandler(systemHandler);
  await openAndJoin();
  await waitFor(() => expect(ErrorUtils.getGlobalHandler()).not.toBe(systemHandler));

  await crash();
  await waitFor(() => expect(reports()).toHaveLength(1));
  expect(reports()[0]).not.toContain("m4rk3r");
  expect(JSON.parse(reports()[0].split("\n")[2]).exception.values).toEqual([
    {
      type: "TypeError",
      stacktrace: { frames: [{ filename: "app:///index.android.bundle", lineno: 1, colno: 4280 }] },
    },
  ]);

  await signOut();
  await crash();
  await waitFor(() => expect(systemHandler).toHaveBeenCalledTimes(2));
  expect(reports()).toHaveLength(1);
});
