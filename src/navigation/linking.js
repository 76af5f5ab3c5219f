import { TABS } from './screens';

const tabPaths = Object.fromEntries(TABS.map(({ name }) => [name, name.toLowerCase()]));

/** Only tabs have addresses. A sheet keeps that of the tab beneath it, and so do its params. */
export const linking = {
  prefixes: ['familycommandcenter://'],
  config: { screens: { Tabs: { screens: tabPaths } } },
  getPathFromState({ routes: [{ name, state }] }) {
    if (name !== 'Tabs') return '/';
    return `/${tabPaths[state?.routes[state.index ?? 0].name ?? TABS[0].name]}`;
  },
};
