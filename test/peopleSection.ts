import { buildMembership } from './factories';
import { pressControl, renderCaregiverApp } from './renderApp';

export const DANA = buildMembership({
  profile_id: 'dana',
  display_name: 'Dana',
  email: 'dana@example.com',
  role: 'coach',
});

export async function openPeopleSection() {
  await pressControl('tab', 'Team');
  await pressControl('radio', 'People');
}

export async function renderPeopleSection(role = 'owner', rows = {}) {
  const app = await renderCaregiverApp({
    memberships: [buildMembership({ role }), DANA],
    ...rows,
  });
  await openPeopleSection();
  return app;
}
