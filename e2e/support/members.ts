import { findLink } from '../../dev/demo/inboxClient';
import { openTab } from './actions';

export async function openPeopleSection(page) {
  await openTab(page, 'Team');
  await page.getByRole('radio', { name: 'People' }).click();
}

export function openMessageLink(page, message) {
  return page.evaluate(url => window.phone.openLink(url), findLink(message));
}
