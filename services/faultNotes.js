// The note of failed reads is a file, because nothing may be written to the store after such a read.
import { File, Paths } from "expo-file-system";

const file = () => new File(Paths.cache, "failed-reads");

export const readNote = () => (file().exists ? file().textSync() : "");
export const writeNote = (text) => file().write(text);
