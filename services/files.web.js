import { getDocumentAsync } from "expo-document-picker";

const DOWNLOAD_GRACE_MS = 60_000;

export const files = {
  /** The largest file that Restore takes. A browser stores about 5 million characters, which is at most 16 MB. */
  maxMegabytes: 32,

  async share(name, text) {
    const blob = new Blob([text], { type: "application/json" });
    const href = URL.createObjectURL(blob);
    const link = document.createElement("a");
    link.href = href;
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return blob.size;
  },

  async pick() {
    // With `base64` on, the picker would read the whole file before its size can be checked.
    const { canceled, assets } = await getDocumentAsync({
      type: "*/*",
      base64: false,
    });
    if (canceled) return null;
    const [{ file, uri }] = assets;
    return {
      size: file.size,
      bytes: () => file.arrayBuffer(),
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
