import { addMember } from '../../dev/demo/members';
import { getFixturePath } from '../../test/media';
import { openTab, pressButton } from './actions';
import { environment } from './environment';
import { chooseFile } from './media';
import { generateEmail } from './teams';

export const PICTURE_PLAN = {
  kind: 'picture',
  name: 'Garden.jpg',
  filePath: getFixturePath('photo.jpg'),
};
export const VIDEO_PLAN = {
  kind: 'video',
  name: 'Making tea.mp4',
  filePath: getFixturePath('landscape.mp4'),
  durationSeconds: 2,
};

export async function createNamedMember(
  team,
  display_name,
  role = 'caregiver',
) {
  const email = generateEmail();
  const member = await addMember(environment, team.owner, team.id, {
    email,
    role,
  });
  const profile = await member.sendRequest('patch', '/account', {
    body: { display_name },
  });
  return { ...member, email, profileId: profile.id };
}

export function setMemberRole(team, member, role) {
  return team.owner.sendRequest(
    'patch',
    '/teams/{team_id}/members/{profile_id}',
    {
      path: { team_id: team.id, profile_id: member.profileId },
      body: { role },
    },
  );
}

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page, text) {
  await getMessageInput(page).fill(text);
  await pressButton(page, 'Send');
}

export async function openResources(page) {
  await openTab(page, 'Team');
  await page.getByRole('radio', { name: 'Resources' }).click();
}

export async function attachFile(page, sourceName, filePath) {
  await pressButton(page, 'Attach a file');
  await chooseFile(page, filePath, () => pressButton(page, sourceName));
}
