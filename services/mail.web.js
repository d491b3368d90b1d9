/**
 * A browser cannot tell whether a mail app exists, and expo-mail-composer writes
 * spaces as "+" there. So the user gets the address and a link.
 */
export const composeMail = async ({ to, subject, body }) => {
  const encodedSubject = encodeURIComponent(subject);
  const encodedBody = encodeURIComponent(body.replaceAll("\n", "\r\n"));
  return {
    opened: false,
    link: `mailto:${to}?subject=${encodedSubject}&body=${encodedBody}`,
  };
};
