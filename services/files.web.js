import { getDocumentAsync } from "expo-document-picker";

const DOWNLOAD_GRACE_MS = 60_000;

export const files = {
  async share(name, text) {
    const blob = new Blob([text], { type: "application/json" });
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement("a"), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return blob.size;
  },

  async pick() {
    // With base64 left on, the picker reads the whole file before its size can be checked.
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
