import { captureScreen } from './support/captureScreen';
import { failRequests, stallRequests } from './support/responses';
import {
  createContentStates,
  createFallbackStates,
  pressControl,
  signInAsLabel,
  visitPath,
} from './support/steps';

const openDashboards = visitPath('/tools/dashboards');
const websiteSteps = [
  signInAsLabel,
  visitPath('/plan'),
  pressControl('Manage on website'),
];

captureScreen('dashboards', {
  ...createContentStates({
    steps: [openDashboards],
    text: 'Spotify for Artists',
  }),
  ...createFallbackStates('/platforms*', [openDashboards]),
});

captureScreen('browser', {
  content: {
    steps: [
      signInAsLabel,
      openDashboards,
      pressControl('Spotify for Artists', 'link'),
    ],
    text: 'Open in a new tab',
  },
  loading: {
    steps: [stallRequests('/web-links'), ...websiteSteps],
    text: 'Loading page',
  },
  error: {
    steps: [failRequests('/web-links'), ...websiteSteps],
    text: "Couldn't load this page",
  },
});
