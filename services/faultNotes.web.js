const KEY = "goal-diary:failed-reads";

export const readNote = () => sessionStorage[KEY] ?? "";
export const writeNote = (text) => void (sessionStorage[KEY] = text);
