// A walk through every screen and dialog of the sample family. A stop is `[name, ...steps]`, and a
// step opens a tab, presses the button with a name, or is a function of the page.
const { button, expect, fadesEnded, openApp, openTab } = require('./app');
const { download, upload } = require('./files');

const tab = (name) => (page) => openTab(page, name);
const choose = (name) => (page) => page.getByRole('radio', { name, exact: true }).tap();
const fill = (label, text) => (page) => page.getByLabel(label, { exact: true }).last().fill(text);

async function restoreOwnCopy(page) {
  const { text } = await download(button(page, 'Keep it and go on'));
  await upload(button(page, 'Restore a copy'), text);
}

const TOURS = {
  week: [
    ['Today'],
    ['Week', tab('Week')],
    ['planner', 'Show as a planner'],
    ['month grid', 'Show as a grid', /choose a week$/],
    ['months', /choose a month$/],
    ['found events', fill('Find an event', 'school')],
    ['conflicts', 'Close', /^\d+ conflicts?$/],
    ['event editor', /^Dentist/],
    ['delete dialog', 'Delete event'],
    ['summary', 'Cancel', 'Close', 'Close', 'This week'],
    ['faulty event', 'Close', 'Add event', 'Save'],
    ['repeat row', /^Repeat,/, choose('Weekly'), choose('Until a date')],
    ['series dialog', 'Close', 'Discard', 'Show as a planner', /^Piano lesson/, 'Delete event'],
  ],
  kitchen: [
    ['Shopping', tab('Shopping')],
    ['item editor', /^Edit .*[Mm]ilk/],
    ['paste note', 'Close', 'Paste note', fill('Note', 'rice, 2 pears')],
    ['lists', 'Close', 'Discard', 'Lists'],
    ['list editor', /^Rename or delete Groceries/],
    ['Meals', 'Close', 'Close', tab('Meals')],
    ['meal editor', /^Dinner/],
    ['recipes', 'Close', 'Recipes'],
    ['recipe', /^Pancakes/],
    ['recipe editor', 'Edit'],
  ],
  family: [
    ['Routines', tab('Routines')],
    ['routines being edited', 'Edit'],
    ['task editor', /^Add task/],
    ['starter checklist', 'Close', /starter checklist/i],
    ['Settings', 'Close', tab('Settings')],
    ['make room', 'Make room'],
    ['keeping the sample', 'Close', 'Save a copy'],
    ['restore', restoreOwnCopy],
    ['calendars', 'Close', /^Calendars/],
    ['calendar editor', /^Rename or delete Sample/],
    ['family', 'Close', 'Close', /^Family/],
    ['member editor', /^Zoe/],
    ['discard dialog', fill('Name', 'Zoë'), 'Close'],
  ],
};

async function openSample(page) {
  await openApp(page, '/', { stored: null });
  await button(page, 'Try a sample family').tap();
  await expect(page.getByText('The Parkers', { exact: true })).toBeVisible();
}

async function take(page, step) {
  if (typeof step === 'function') return step(page);
  return page.getByRole('button', { name: step, exact: true }).first().tap();
}

/** Calls `visit(name)` at each of the stops. */
async function walk(page, stops, visit) {
  for (const [name, ...steps] of stops) {
    for (const step of steps) {
      await take(page, step);
      await fadesEnded(page);
    }
    await visit(name);
  }
}

module.exports = { TOURS, openSample, walk };
