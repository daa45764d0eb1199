import type { AlertGroup } from '../model/alert';
import { createFakeServices } from './fakes/createFakeServices';
import { renderApp } from './renderApp';

/** Opens a group's screen against an API that stores the group's updates. */
export async function renderAlert(
  group: AlertGroup,
  services = createFakeServices(),
) {
  let storedGroup = group;
  services.api.respond('get', '/alert-groups/{id}', () => storedGroup);
  services.api.respond('patch', '/alert-groups/{id}', ({ body }) => {
    storedGroup = { ...storedGroup, ...body };
    return storedGroup;
  });
  const user = await renderApp(services, `alert-groups/${group.id}`);
  return { services, api: services.api, user };
}
