import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

describe('PlanScreen', () => {
  it.each([
    ['trial', 'Trial'],
    ['active', 'Active'],
    ['past_due', 'Payment past due'],
    ['canceled', 'Canceled'],
    ['none', 'No active plan'],
  ] as const)(
    'offers deletion with status %s',
    async (planStatus, expectedLabel) => {
      const services = createFakeServices();
      services.plan.planStatus = planStatus;

      await renderApp(services, 'plan');

      expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
      expect(
        screen.getByRole('button', { name: 'Delete my account' }),
      ).toBeEnabled();
    },
  );

  it("opens the website's plan page", async () => {
    const services = createFakeServices();
    services.api.respond('post', '/web-links', {
      url: 'https://api.example.test/web/enter',
    });
    await renderApp(services, 'plan');

    await pressButton('Manage on website');

    expect(services.api.getRequests('post', '/web-links')).toMatchObject([
      { body: { page: 'plan' } },
    ]);
  });
});
