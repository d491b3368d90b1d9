import { composeAsync, isAvailableAsync } from "expo-mail-composer";

/** Resolves with `opened: false` when there is no mail app to hand over to. */
export const composeMail = async ({ to, subject, body }) => {
  try {
    if (!(await isAvailableAsync())) return { opened: false };
    await composeAsync({ recipients: [to], subject, body, isHtml: false });
    return { opened: true };
  } catch {
    return { opened: false };
  }
};
