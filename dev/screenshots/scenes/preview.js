import { ports } from '../../../e2e/support/ports.js';

export const scenes = {
  async twoPhonesInCall({ openWebsite, capture }) {
    const tab = await openWebsite({ isLaunched: false });
    await tab.page.goto(`http://localhost:${ports.preview}/`);
    const [caller, callee] = ['Phone A', 'Phone B'].map((title) =>
      tab.page.frameLocator(`iframe[title="${title}"]`),
    );
    const tapButton = (phone, name) => phone.getByRole('button', { name, exact: true }).click();
    const sizes = [{ width: 1440, height: 980 }];
    await tab.page.setViewportSize(sizes[0]);
    const number = await callee.getByText(/^\d{5}$/).innerText();
    await caller.getByText(/^\d{5}$/).waitFor();
    await capture(tab, 'two-phones', { sizes });

    for (const name of ['Dial pad', ...number, 'Call']) await tapButton(caller, name);
    await tapButton(callee, 'Accept');
    await caller.getByText('Connected').first().waitFor();
    await capture(tab, 'two-phones-in-call', { sizes });
  },
};
