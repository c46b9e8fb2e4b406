import { meanwhile, renderApp } from '@/test/support/render-app';

it('passes the chosen look on to the phone', async () => {
  const { services, standIns } = await renderApp();

  await meanwhile(() => services.appearance.setMode('dark'));

  expect(standIns.system.state.appearance).toBe('dark');
});
