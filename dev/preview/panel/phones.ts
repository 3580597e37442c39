import type { PhoneControls } from '../phoneControls';

export const PHONES = [
  { name: 'caregiver', label: "Caregiver's phone" },
  { name: 'person', label: "Person's phone" },
] as const;

export type Phone = (typeof PHONES)[number];

export const BACKEND_URLS = { apiUrl: '/api', inboxUrl: '/inbox' };

export function getPhoneControls(name: Phone['name']): PhoneControls {
  const controls = document.querySelector<HTMLIFrameElement>(
    `iframe[name=${name}]`,
  )?.contentWindow?.phone;
  if (!controls) {
    throw new Error(`phone ${name} has not loaded`);
  }
  return controls;
}
