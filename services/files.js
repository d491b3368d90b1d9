import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files = {
  /** Resolves with the size in bytes, and does so too when the user closes the sheet. */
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

  /** Any type can be picked, since Android may label a .json file as octet-stream. */
  async pick() {
    const { canceled, assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    return {
      size: copy.size,
      bytes: () => copy.bytes(),
      release: () => copy.exists && copy.delete(),
    };
  },
};
