import { getStateFromLink } from './deferredLink';
import { STACK_ROUTES } from './stackRoutes';
import { TAB_ROUTES } from './tabRoutes';

function getLinksByName(routes) {
  return Object.fromEntries(
    routes.filter(({ link }) => link).map(({ name, link }) => [name, link]),
  );
}

export const LINKING = {
  prefixes: ['rehal://'],
  getStateFromPath: getStateFromLink,
  config: {
    // A linked screen opens on top of Home, so that Back has somewhere to go.
    initialRouteName: 'Home',
    screens: { Home: { screens: getLinksByName(TAB_ROUTES) }, ...getLinksByName(STACK_ROUTES) },
  },
};
