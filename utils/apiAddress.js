const SAFE_ADDRESS = /^(https:\/\/[^\s/]+|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?)(\/\S*)?$/i;

export class UnsafeAddressError extends Error {}

/** A release sends passwords and notes only over HTTPS, or to the machine that it runs on. */
export function checkedApiAddress(address, { release }) {
  const tidy = address.trim().replace(/\/+$/, "");
  if (release && !SAFE_ADDRESS.test(tidy)) {
    throw new UnsafeAddressError(`The server's address must start with https://, and it is "${tidy}".`);
  }
  return tidy;
}
