import { EXPORT_FILE_NAME } from "../constants/app";

export async function shareText(message) {
  await navigator.clipboard.writeText(message);
  return "Invitation copied. Paste it to a friend.";
}

let exportUrl;

export function discardExport() {
  URL.revokeObjectURL(exportUrl);
}

export async function saveExport(text) {
  discardExport();
  exportUrl = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href: exportUrl, download: EXPORT_FILE_NAME }).click();
}
