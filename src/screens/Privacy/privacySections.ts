import type { LucideIcon } from 'lucide-react-native';
import Bug from 'lucide-react-native/icons/bug';
import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';

interface PrivacySection {
  icon: LucideIcon;
  title: string;
  paragraphs: string[];
}

/** A test keeps docs/privacy.md equal to this text. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    icon: Database,
    title: 'What Steplark keeps',
    paragraphs: [
      "Each caregiver's name, e-mail address, teams and roles, and the addresses that they invite.",
      "Each person's name, age group, time zone, settings and list, when they finished each item, and how often they replayed a prompt.",
      'The tasks, pictures, recordings, videos, messages, contacts and documents that a team adds.',
      'The kind of phone that a person uses, when it last synced, and whether it has a problem with alerts or storage.',
    ],
  },
  {
    icon: EyeOff,
    title: "What it doesn't collect",
    paragraphs: [
      "There are no ads or trackers. Steplark doesn't read your location or address book, and it removes the location from the pictures, videos and recordings that you add. Documents are kept as they are.",
      'The camera and microphone are on only while someone takes a picture or records.',
    ],
  },
  {
    icon: Users,
    title: 'Who can see it',
    paragraphs: [
      "A team's members see that team's data. A paired phone sees only its own person's.",
      "The organization that runs your Steplark server stores the data, and its mail service delivers the e-mails. A missed-item e-mail has the person's name and the task's title.",
    ],
  },
  {
    icon: Lock,
    title: 'How it is protected',
    paragraphs: [
      'Data is encrypted on its way between the phone and the server. PINs and sign-in codes are stored only in scrambled form.',
      'The phone keeps a copy so that it works offline. Signing out or disconnecting the phone removes that copy.',
    ],
  },
  {
    icon: Bug,
    title: 'Crash reports',
    paragraphs: [
      "If your copy of Steplark has crash reports on, Bugsnag is told when the app starts and where its code fails, with the phone's model and system, the app's version and a random ID. A report has no names, task text, pictures, recordings or videos.",
    ],
  },
  {
    icon: Trash,
    title: 'Deleting your data',
    paragraphs: [
      '"Delete account" in Settings ends access at once. Your profile, the teams that you own and their files are erased within 30 days, usually within minutes. Each phone removes its copy when it next connects.',
      "In other people's teams, your name, address and messages are erased. Tasks that you made stay with the team.",
      "To have a supported person's data erased, ask their team's owner.",
    ],
  },
];
