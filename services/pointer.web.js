/** Resolves when nothing on the page is being pressed. */
export const untilReleased = async () => {
  while (document.querySelector(":active"))
    await new Promise((resolve) => setTimeout(resolve, 50));
};
