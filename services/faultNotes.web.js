// The note of failed reads lasts through a reload of this tab.
const KEY = "goal-diary:failed-reads";

export const readNote = () => sessionStorage[KEY] ?? "";
export const writeNote = (text) => {
  sessionStorage[KEY] = text;
};
