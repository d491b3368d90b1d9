import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { MAX_BACKUP_MB } from "../constants/limits";

export const files = {
  /** The largest file that Restore takes. */
  maxMegabytes: MAX_BACKUP_MB,

  /** Resolves with the file's size in bytes, whether the user shares the file or closes the sheet. */
  async share(name, text) {
    // The receiving app may read the file after the sheet closes, so it stays until the next backup.
    const folder = new Directory(Paths.cache, "backup");
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: "application/json",
      UTI: "public.json",
    });
    return file.size;
  },

  /**
   * Any type can be picked, since Android may label a .json file as octet-stream. iOS hands
   * over a copy. Expo Go on Android may not read the picker's copy, so there the file is read
   * where it is, and must never be deleted: it is the user's own.
   */
  async pick() {
    const isCopy = Platform.OS === "ios";
    const { canceled, assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: isCopy,
    });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return {
      size: file.size,
      bytes: () => file.bytes(),
      release() {
        if (isCopy && file.exists) file.delete();
      },
    };
  },
};
