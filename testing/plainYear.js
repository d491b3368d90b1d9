// A plain recount of the calendar, for redux/completion.test.js. `model` maps each
// goal's id to { year, color, days: a Set, milestones: days, doneOn }.

const starsOf = ({ milestones, doneOn }) => [
  ...milestones,
  ...(doneOn ? [doneOn] : []),
];

export const recount = (model, period, chosen) => {
  const isIn = (day) => day.startsWith(period);
  const markers = {};
  const at = (day) =>
    (markers[day] ??= { dots: [], stars: 0, isFinish: false, pen: false });
  const legend = [];
  const totals = { checkIns: 0, completed: 0, goals: 0, bestStreak: 0 };

  for (const [id, goal] of model) {
    const [days, stars] = [
      [...goal.days].filter(isIn).sort(),
      starsOf(goal).filter(isIn),
    ];
    const isListed = days.length + stars.length > 0 || id === chosen;
    if (isListed) legend.push([id, days.length]);
    if (chosen && id !== chosen) continue;

    let run = 0;
    days.forEach((day, index) => {
      at(day).dots.push(goal.color);
      run =
        Date.parse(day) - Date.parse(days[index - 1]) === 864e5 ? run + 1 : 1;
      totals.bestStreak = Math.max(totals.bestStreak, run);
    });
    for (const day of stars) at(day).stars += 1;
    if (goal.doneOn && isIn(goal.doneOn)) {
      at(goal.doneOn).isFinish = true;
      totals.completed += 1;
    }
    totals.checkIns += days.length;
    totals.goals += Number(isListed || String(goal.year) === period);
  }
  return { markers, legend, totals };
};
