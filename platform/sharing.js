import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { EXPORT_FILE_NAME } from "../constants/app";

const exportFile = () => new File(Paths.cache, EXPORT_FILE_NAME);

/** Resolves to a message for the member, or null when the system's sheet has said it all. */
export async function shareText(message) {
  await Share.share({ message });
  return null;
}

export async function saveExport(text) {
  const file = exportFile();
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** The app that received the file may read it after the sheet closes, so it stays until sign-out. */
export function discardExport() {
  const file = exportFile();
  if (file.exists) file.delete();
}
